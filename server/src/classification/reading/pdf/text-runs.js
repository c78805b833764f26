import { createUprightFrame } from '../geometry.js';
import { isSameRow, sortLines } from '../reading-order.js';

// Both are fractions of the line height. Justified text stretches a space to less than one height.
const MAX_GAP_IN_RUN = 1;
const MAX_OVERLAP_IN_RUN = 1;
const QUARTER_TURN_COUNTS = [0, 1, 2, 3];

/**
 * Groups the `characters` of a page of `size` into text runs, and turns the page so that most of
 * them are upright. Returns `{ width, height, rotationDegrees, lines }`.
 */
export function buildTextRuns(characters, size) {
  const glyphs = markSpaces(characters);
  const directions = QUARTER_TURN_COUNTS.map((quarterTurnCount) => ({
    frame: createUprightFrame(size, (quarterTurnCount * Math.PI) / 2),
    glyphs: glyphs.filter((glyph) => glyph.quarterTurnCount === quarterTurnCount),
  })).toSorted((first, second) => second.glyphs.length - first.glyphs.length);

  const { convertPoint, ...page } = directions[0].frame;
  const lines = directions.flatMap(splitRuns).map((run) => ({
    text: joinGlyphs(run),
    ...getBounds(run.flatMap((glyph) => glyph.corners).map(convertPoint)),
    confidence: 1,
  }));
  return { ...page, lines: sortLines(lines) };
}

/** Replaces whitespace, whose position PDFium does not always know, with `hasLeadingSpace`. */
function markSpaces(characters) {
  const isSpace = (character) => /\s/.test(character.text);
  return characters
    .map((character, index) => ({
      ...character,
      hasLeadingSpace: index > 0 && isSpace(characters[index - 1]),
    }))
    .filter((character) => !isSpace(character));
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

function joinGlyphs(run) {
  return run
    .map((glyph) => (glyph.hasLeadingSpace ? ` ${glyph.text}` : glyph.text))
    .join('')
    .trimStart()
    .toWellFormed()
    .normalize();
}

function getBounds(points) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  const { left, top, right, bottom } = bounds;
  return { x: left, y: top, width: right - left, height: bottom - top };
}
