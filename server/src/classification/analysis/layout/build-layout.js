import { isCaption } from './captions.js';
import { getRight, getVerticalGap } from './geometry.js';
import { buildPageLines, getCharacterWidth } from './page-lines.js';

const LEADING_PAGE_COUNT = 30;
const TRAILING_PAGE_COUNT = 10;
const MAX_FIELD_LABEL_LENGTH = 45;
const MIN_WRAPPED_LINE_LENGTH = 28;
const MIN_UNFINISHED_LINE_LENGTH = 11;
const WORD_MARGIN_LENGTH = 3;
const MAX_HEIGHT_RATIO = 1.5;
// The gaps are in line heights.
const MAX_LINE_GAP = 0.9;
const MAX_UNFINISHED_LINE_GAP = 1.3;
const MIN_GAP_DIFFERENCE = 0.25;
const RANGE_END_CAPTION_PATTERN = /^(?:al?|hasta):?$/;
const UNFINISHED_LINE_PATTERN =
  /(?:,|\S-|\b(?:de|del|la|el|los|las|y|e|en|al|por|para|con|que|su|dia|col\.|no\.))$/;
const DATELINE_PATTERN = /^(?:[a-z .]{3,40},[a-z .,]{0,30})?\d\d? de [a-z]+ del? \d{4}\.?$/;
const STATEMENT_START_PATTERN =
  /^(?:Expedid[oa]|Emitid[oa]|V.lid[oa]|Vigen(?:te|cia)|Vence|Se expide)\b/;
// "Giro autorizado:", or an item of a list: "2. El", "IV.- El", "b) El".
const LABEL_START_PATTERN = /^\p{Lu}[^:,\d]{1,40}:|^(?:\d{1,2}|[IVX]{1,4}|[a-z])[.)]-? \p{Lu}/u;

/**
 * Returns `{ text, folded, lines, isScanned }`. `text` has one block per row of text: a
 * paragraph or a cell, with its wrapped lines joined. Each line has its `start` and `end` offsets
 * in `text` and `folded`, and the lines of its `block`.
 */
export function buildLayout(pages) {
  const blocks = pages
    .filter((_, index) => index < LEADING_PAGE_COUNT || index >= pages.length - TRAILING_PAGE_COUNT)
    .flatMap((page) => groupIntoBlocks(buildPageLines(page)));
  const lines = blocks.flat();
  let offset = 0;
  for (const line of lines) {
    line.start = offset;
    line.end = offset + line.text.length;
    offset = line.end + 1;
  }
  const joinBlocks = (key) =>
    blocks.map((block) => block.map((line) => line[key]).join(' ')).join('\n');
  return {
    text: joinBlocks('text'),
    folded: joinBlocks('folded'),
    lines,
    isScanned: lines[0]?.page.source === 'ocr',
  };
}

export function getLineAt({ lines }, offset) {
  let low = 0;
  let high = lines.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (lines[middle].start <= offset) low = middle;
    else high = middle - 1;
  }
  return lines[low];
}

export function getBlockSpan(line) {
  return { start: line.block[0].start, end: line.block.at(-1).end };
}

export function getBlockLength(line) {
  const { start, end } = getBlockSpan(line);
  return end - start;
}

/** Whether `line` carries on a phrase, as opposed to following another line of its block. */
export function isMidPhrase(line) {
  if (line.block[0] === line) return false;
  return /^\p{Ll}/u.test(line.text) || UNFINISHED_LINE_PATTERN.test(line.above.folded);
}

/** Whether `span` ends a sentence that has no start, because OCR lost the line above it. */
export function isSentenceFragment(layout, span) {
  const line = getLineAt(layout, span.start);
  const hasNoStart = span.start === line.start || /^\p{Ll}/u.test(line.text);
  const endsSentence = span.end === line.end - 1 && line.text.endsWith('.');
  return (
    line.page.source === 'ocr' &&
    line.block.length === 1 &&
    !line.left &&
    hasNoStart &&
    endsSentence
  );
}

function groupIntoBlocks(lines) {
  const blocks = [];
  for (const line of lines) {
    const { above } = line;
    if (above && above.block?.at(-1) === above && isWrappedLine(above, line)) {
      line.block = above.block;
      line.block.push(line);
    } else {
      line.block = [line];
      blocks.push(line.block);
    }
  }
  return blocks;
}

function isWrappedLine(upper, lower) {
  const heightRatio = Math.max(upper.height, lower.height) / Math.min(upper.height, lower.height);
  const isUnfinished = UNFINISHED_LINE_PATTERN.test(upper.folded) || /^\p{Ll}{2}/u.test(lower.text);
  const maxGap = isUnfinished ? MAX_UNFINISHED_LINE_GAP : MAX_LINE_GAP;
  if (heightRatio > MAX_HEIGHT_RATIO || getVerticalGap(upper, lower) > maxGap) return false;
  const isLongEnough = upper.text.length >= MIN_UNFINISHED_LINE_LENGTH;
  const isWrappedCaption =
    isCaption(upper) && upper.right !== undefined && upper.right === lower.right;
  if (isUnfinished && (isLongEnough || isWrappedCaption) && !hasOwnValue(upper, lower)) return true;

  const isStampAfterSentence = /\p{Ll}{4}\.$/u.test(upper.text) && !/\p{Ll}/u.test(lower.text);
  if (isStampAfterSentence || startsField(lower)) return false;
  return upper.text.length >= MIN_WRAPPED_LINE_LENGTH && !hasRoomForFirstWord(upper, lower);
}

/** Whether `lower` is a label with another value beside it than that of `upper`. */
function hasOwnValue(upper, lower) {
  if (!lower.right || !upper.right || lower.right === upper.right) return false;
  const isCapitalized = /^\p{Lu}\p{Ll}/u.test(lower.text);
  return (
    isCaption(lower) ||
    RANGE_END_CAPTION_PATTERN.test(lower.folded) ||
    (isCapitalized && !lower.left && upper.text.length < MIN_WRAPPED_LINE_LENGTH)
  );
}

/** A line that could have held the first word of the next one was not wrapped. */
function hasRoomForFirstWord(upper, lower) {
  const characterCount = lower.text.split(' ')[0].length + WORD_MARGIN_LENGTH;
  return getRight(upper) + getCharacterWidth(lower) * characterCount <= getRight(lower);
}

/** A field starts with a caption, or has a label beside it, or sits closer to its value. */
function startsField(line) {
  const { left, right, above, below } = line;
  const isShort = (cell) => cell !== undefined && cell.text.length < MAX_FIELD_LABEL_LENGTH;
  if (isCaption(line) || LABEL_START_PATTERN.test(line.text)) return true;
  if (STATEMENT_START_PATTERN.test(line.text) || DATELINE_PATTERN.test(line.folded)) return true;
  const hasLabelOnLeft =
    isShort(left) && left.text.length > 2 && left.block?.length === 1 && left !== above.left;
  const hasNumberOnRight =
    isShort(right) && /\d/.test(right.text) && above.right !== undefined && above.right !== right;
  const isCloserToNextLine =
    isShort(line) &&
    below !== undefined &&
    getVerticalGap(line, below) < getVerticalGap(above, line) - MIN_GAP_DIFFERENCE;
  return hasLabelOnLeft || hasNumberOnRight || isCloserToNextLine;
}
