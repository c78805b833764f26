import { findNeighbors, getMedian, getRight, isSameRow } from './geometry.js';
import { repairOcrText } from './ocr-repair.js';
import { cleanText, foldText } from './text-folding.js';

// Finding neighbours is quadratic in the lines of a page.
const MAX_LINE_COUNT = 1000;
const MAX_LINE_LENGTH = 500;
const MAX_WORD_GAP_IN_HEIGHTS = 0.55;
const MIN_JUSTIFIED_WORD_COUNT = 4;
const MIN_HIGHLIGHT_SIZE = 1.25;
const MIN_SIGNATURE_LENGTH = 45;

/**
 * Returns the lines of `page` in reading order. Each has its cleaned `text`, its `folded` text,
 * its `size` relative to the page's body text, and its `left`, `right`, `above` and `below` lines.
 */
export function buildPageLines(page) {
  const runs = page.lines
    .slice(0, MAX_LINE_COUNT)
    .map((run) => ({ ...run, text: cleanText(run.text.slice(0, MAX_LINE_LENGTH)) }))
    .filter((run) => run.width > 0 && run.height > 0 && !isNoise(run.text));
  const bodyHeight = getMedian(runs.map((run) => run.height));
  const bodyCharacterWidth = getMedian(runs.map(getCharacterWidth));
  // The box of a diagonal watermark covers many rows, so it belongs to none.
  const isWatermark = (run) =>
    run.height > 3 * bodyHeight && run.height > 3 * getCharacterWidth(run);

  const describeLine = (run) => {
    const text = page.source === 'ocr' ? repairOcrText(run.text) : run.text;
    const size = (run.height / bodyHeight + getCharacterWidth(run) / bodyCharacterWidth) / 2;
    return { ...run, text, folded: foldText(text), size, page };
  };
  const rows = groupIntoRows(runs.filter((run) => !isWatermark(run))).map(joinAdjacentRuns);
  const lineRows = joinDateCells(rows).map((row) => row.map(describeLine));
  const lines = lineRows.flat();
  for (const line of lines) Object.assign(line, findNeighbors(line, lines));
  lineRows.slice(1).forEach((row, index) => alignColumns(lineRows[index], row));
  return [...lines, ...runs.filter(isWatermark).map(describeLine)];
}

/** A right-aligned or centred value may not lie under its left-aligned header. */
function alignColumns(upperRow, row) {
  const isInColumn = (cell, index) =>
    cell.y > upperRow[index].y &&
    cell.x < (upperRow[index + 1]?.x ?? Infinity) &&
    getRight(cell) > upperRow[index].x;
  const isTabular = row.length > 1 || row[0]?.size >= MIN_HIGHLIGHT_SIZE;
  if (!isTabular || row.length !== upperRow.length || !row.every(isInColumn)) return;
  row.forEach((cell, index) => {
    cell.above = upperRow[index];
    upperRow[index].below = cell;
  });
}

/** Bare punctuation, or the Base64 of a digital signature. */
function isNoise(text) {
  const isSignature = (word) => word.length >= MIN_SIGNATURE_LENGTH && /[\d+/=]/.test(word);
  return !/[\p{L}\d]/u.test(text) || text.split(/[^\w+/=]/).some(isSignature);
}

function getCharacterWidth(run) {
  return run.width / run.text.length;
}

function groupIntoRows(runs) {
  const getMiddle = (run) => run.y + run.height / 2;
  const rows = [];
  for (const run of runs.toSorted((first, second) => getMiddle(first) - getMiddle(second))) {
    const row = rows.at(-1);
    if (row?.every((other) => isSameRow(run, other))) row.push(run);
    else rows.push([run]);
  }
  return rows.map((row) => row.sort((first, second) => first.x - second.x));
}

/** Joins the pieces of one printed line. OCR reads a letter twice where two pieces overlap. */
function joinAdjacentRuns(row) {
  const isWord = ({ text }) => /^\p{Ll}+[,.;]?$/u.test(text);
  const isJustified =
    row.length >= MIN_JUSTIFIED_WORD_COUNT &&
    row.filter(isWord).length >=
      (row.some(({ text }) => text.includes(' ')) ? 0.6 * row.length : MIN_JUSTIFIED_WORD_COUNT);
  if (isJustified) return [joinRuns(row, row.map(({ text }) => text).join(' '))];

  const joinedRuns = [];
  for (const run of row) {
    const previous = joinedRuns.at(-1);
    const gap = previous ? (run.x - getRight(previous)) / Math.min(run.height, previous.height) : 1;
    if (gap > MAX_WORD_GAP_IN_HEIGHTS || gap < -2) {
      joinedRuns.push(run);
      continue;
    }
    let text = `${previous.text} ${run.text}`;
    if (gap < 0 && previous.text.at(-1).toLowerCase() === run.text[0].toLowerCase()) {
      if (/^\p{L} /u.test(run.text)) text = previous.text + run.text.slice(1);
      else if (/[ :]\p{L}$/u.test(previous.text)) text = previous.text.slice(0, -1) + run.text;
    }
    joinedRuns[joinedRuns.length - 1] = joinRuns([previous, run], text);
  }
  return joinedRuns;
}

function joinRuns(runs, text) {
  const width = Math.max(...runs.map(getRight)) - runs[0].x;
  const longestRun = runs.toSorted((first, second) => second.width - first.width)[0];
  return { ...longestRun, x: runs[0].x, text, width };
}

/** Turns the cells "12", "06" and "2025" into one date, and drops their DÍA, MES and AÑO captions. */
function joinDateCells(rows) {
  const isCaption = (run) =>
    /^(?:(?:dia|dd|mes|mm|a.{0,2}o|aaaa)[ :/]*)+$/.test(foldText(run.text));
  if (!rows.flat().some((run) => isCaption(run) && /^d/i.test(run.text))) return rows;
  return rows.map((row) => {
    const cells = row.filter((run) => !isCaption(run));
    for (let index = 0; index + 2 < cells.length; index += 1) {
      const parts = cells.slice(index, index + 3);
      const text = parts.map((part) => part.text).join('/');
      if (/^[\do]{1,2}\/(?:[\do]{1,2}|[a-z]{3,10})\/(?:[\do]{2}){1,2}$/i.test(text))
        cells.splice(index, 3, joinRuns(parts, text));
    }
    return cells;
  });
}
