import { countQuarterTurns, createUprightFrame, getBounds, QUARTER_TURN } from '../geometry.js';
import { isSameRow, sortLines } from '../reading-order.js';

// Both are fractions of the line height. Justified text stretches a space to less than one height.
const MAX_GAP_IN_RUN = 1;
const MAX_OVERLAP_IN_RUN = 1;
const ANGLE_TOLERANCE_RADIANS = 0.02;
const QUARTER_TURN_COUNTS = [0, 1, 2, 3];

/**
 * Groups the `characters` of a page of `size` into text runs, and turns the page so that most of
 * them are upright. Returns `{ width, height, rotationDegrees, lines }`.
 */
export function buildTextRuns(characters, size) {
  const glyphs = attachSpaces(characters);
  const directions = QUARTER_TURN_COUNTS.map((quarterTurnCount) => ({
    frame: createUprightFrame(size, quarterTurnCount * QUARTER_TURN),
    glyphs: glyphs.filter((glyph) => glyph.turnCount === quarterTurnCount),
  })).toSorted((first, second) => second.glyphs.length - first.glyphs.length);

  const { convertPoint, ...page } = directions[0].frame;
  const lines = directions
    .flatMap(splitRuns)
    .filter((run) => !isSealFragment(run))
    .map((run) => ({
      text: joinGlyphs(run),
      ...getBounds(run.flatMap((glyph) => glyph.corners).map(convertPoint)),
      confidence: 1,
    }));
  return { ...page, lines: sortLines(lines) };
}

/** Moves each space, whose position PDFium does not always know, into the next glyph's `text`. */
function attachSpaces(characters) {
  const glyphs = [];
  let prefix = '';
  for (const { text, corners, angle } of characters) {
    const isSpace = text.trim() === '';
    if (!isSpace)
      glyphs.push({ text: prefix + text, corners, angle, turnCount: countQuarterTurns(angle) });
    prefix = isSpace ? ' ' : '';
  }
  return glyphs;
}

function splitRuns({ glyphs, frame }) {
  const runs = [];
  let previousBounds = null;
  for (const glyph of glyphs) {
    const bounds = getBounds(glyph.corners.map(frame.convertPoint));
    if (previousBounds && isAdjacent(previousBounds, bounds)) runs.at(-1).push(glyph);
    else runs.push([glyph]);
    previousBounds = bounds;
  }
  return runs;
}

function isAdjacent(previous, next) {
  const gap = (next.x - previous.x - previous.width) / Math.max(previous.height, next.height);
  return isSameRow(previous, next) && gap < MAX_GAP_IN_RUN && gap > -MAX_OVERLAP_IN_RUN;
}

/** The circular text of a seal breaks into single letters, each at an angle of its own. */
function isSealFragment(run) {
  const slant = run[0].angle - Math.round(run[0].angle / QUARTER_TURN) * QUARTER_TURN;
  return run.length === 1 && Math.abs(slant) > ANGLE_TOLERANCE_RADIANS;
}

function joinGlyphs(run) {
  return run
    .map((glyph) => glyph.text)
    .join('')
    .trimStart()
    .toWellFormed()
    .normalize();
}
