import { findNeighbors, getRight, isSameRow } from './geometry.js';
import { repairOcrText } from './ocr-repair.js';
import { cleanText, foldText } from './text-folding.js';

// Finding neighbours is quadratic in the lines of a page.
const MAX_LINE_COUNT = 1000;
const MAX_LINE_LENGTH = 500;
// A page of fine print has about 10,000 characters.
const MAX_PAGE_LENGTH = 15_000;
const MAX_WORD_GAP_IN_HEIGHTS = 0.55;
const MAX_WORD_OVERLAP_IN_HEIGHTS = 2;
const MIN_JUSTIFIED_WORD_COUNT = 4;
const MIN_JUSTIFIED_WORD_SHARE = 0.6;
const MIN_WATERMARK_HEIGHT_RATIO = 3;
const MIN_HIGHLIGHT_SIZE = 1.25;
const MIN_SIGNATURE_LENGTH = 45;
const LOWER_CASE_WORD_PATTERN = /^\p{Ll}+[,.;]?$/u;
const DATE_PART_CAPTION_PATTERN = /^(?:(?:dia|dd|mes|mm|a.{0,2}o|aaaa)[ :/]*){1,9}$/;
const JOINED_DATE_PATTERN = /^[\do]{1,2}\/(?:[\do]{1,2}|[a-z]{3,10})\/(?:[\do]{2}){1,2}$/i;

/**
 * Returns the lines of `page` in reading order. Each has its cleaned `text`, its `folded` text,
 * its `size` relative to the page's body text, and its `left`, `right`, `above` and `below` lines.
 */
export function buildPageLines(page) {
  const runs = listRuns(page);
  const bodyHeight = getMedian(runs.map((run) => run.height));
  const bodyCharacterWidth = getMedian(runs.map(getCharacterWidth));
  // The box of a diagonal watermark covers many rows, so it belongs to none.
  const isWatermark = (run) =>
    run.height > MIN_WATERMARK_HEIGHT_RATIO * Math.max(bodyHeight, getCharacterWidth(run));

  const describeLine = (run) => {
    const { x, y, width, height, confidence } = run;
    const text = page.source === 'ocr' ? repairOcrText(run.text) : run.text;
    const size = (height / bodyHeight + getCharacterWidth(run) / bodyCharacterWidth) / 2;
    return { x, y, width, height, confidence, text, folded: foldText(text), size, page };
  };
  const rows = groupIntoRows(runs.filter((run) => !isWatermark(run))).map(joinAdjacentRuns);
  const lineRows = joinDateCells(rows).map((row) => row.map(describeLine));
  const lines = lineRows.flat();
  for (const line of lines) Object.assign(line, findNeighbors(line, lines));
  lineRows.slice(1).forEach((row, index) => alignColumns(lineRows[index], row));
  return [...lines, ...runs.filter(isWatermark).map(describeLine)];
}

/** Returns the runs of `page` that are within the limits, with their text cleaned. */
function listRuns(page) {
  const runs = [];
  let pageLength = 0;
  for (const line of page.lines.slice(0, MAX_LINE_COUNT)) {
    // Cleaning can lengthen a text, because it expands ligatures.
    const text = cleanText(line.text.slice(0, MAX_LINE_LENGTH)).slice(0, MAX_LINE_LENGTH);
    if (line.width <= 0 || line.height <= 0 || isNoise(text)) continue;
    pageLength += text.length;
    if (pageLength > MAX_PAGE_LENGTH) break;
    runs.push({ ...line, text });
  }
  return runs;
}

function getMedian(numbers) {
  return numbers.toSorted((first, second) => first - second)[Math.floor((numbers.length - 1) / 2)];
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

export function getCharacterWidth(run) {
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

/** Joins the pieces of one printed line. */
function joinAdjacentRuns(row) {
  if (isJustifiedLine(row)) return [joinRuns(row, row.map(({ text }) => text).join(' '))];

  const joinedRuns = [row[0]];
  for (const run of row.slice(1)) {
    const previous = joinedRuns.pop();
    const gap = (run.x - getRight(previous)) / Math.min(run.height, previous.height);
    if (gap > MAX_WORD_GAP_IN_HEIGHTS || gap < -MAX_WORD_OVERLAP_IN_HEIGHTS) {
      joinedRuns.push(previous, run);
    } else {
      const text =
        gap < 0 ? joinOverlappingTexts(previous.text, run.text) : `${previous.text} ${run.text}`;
      joinedRuns.push(joinRuns([previous, run], text));
    }
  }
  return joinedRuns;
}

/** The wide spaces of a justified line split it into words, which are not cells. */
function isJustifiedLine(row) {
  const wordCount = row.filter(({ text }) => LOWER_CASE_WORD_PATTERN.test(text)).length;
  if (row.every(({ text }) => !text.includes(' '))) return wordCount >= MIN_JUSTIFIED_WORD_COUNT;
  return (
    row.length >= MIN_JUSTIFIED_WORD_COUNT && wordCount >= MIN_JUSTIFIED_WORD_SHARE * row.length
  );
}

/** OCR reads a letter twice where two pieces overlap: "vigencia" and "a de un año". */
function joinOverlappingTexts(first, second) {
  const repeatsLetter = first.at(-1).toLowerCase() === second[0].toLowerCase();
  if (repeatsLetter && /^\p{L} /u.test(second)) return first + second.slice(1);
  if (repeatsLetter && /[ :]\p{L}$/u.test(first)) return first.slice(0, -1) + second;
  return `${first} ${second}`;
}

function joinRuns(runs, text) {
  const width = Math.max(...runs.map(getRight)) - runs[0].x;
  const longestRun = runs.toSorted((first, second) => second.width - first.width)[0];
  return { ...longestRun, x: runs[0].x, text, width };
}

/** Turns the cells "12", "06" and "2025" into one date, and drops their DÍA, MES and AÑO captions. */
function joinDateCells(rows) {
  const isCaption = (run) => DATE_PART_CAPTION_PATTERN.test(foldText(run.text));
  const hasDayCaption = rows.flat().some((run) => isCaption(run) && /^d/i.test(run.text));
  if (!hasDayCaption) return rows;
  return rows.map((row) => {
    const cells = row.filter((run) => !isCaption(run));
    for (let index = 0; index + 2 < cells.length; index += 1) {
      const parts = cells.slice(index, index + 3);
      const text = parts.map((part) => part.text).join('/');
      if (JOINED_DATE_PATTERN.test(text)) cells.splice(index, 3, joinRuns(parts, text));
    }
    return cells;
  });
}
