import { compilePhrases, findMatches } from '../parsers/phrases.js';
import { isOverlapping, overlapsAny } from '../parsers/spans.js';
import { getBlockSpan, getLineAt } from './build-layout.js';
import { getVerticalGap } from './geometry.js';
import { getFoldedText, getSentenceBefore } from './sentences.js';

const MAX_CELL_PREFIX_LENGTH = 32;
const MAX_CELL_LABEL_LENGTH = 70;
const MAX_LABEL_GAP_IN_HEIGHTS = 2.5;
const MAX_TABLE_ROW_COUNT = 14;
const TRAILING_PUNCTUATION_PATTERN = /[ .:$*(]{1,12}$/;
// "Asunto: solicitud de licencia" and "Folio 48215" have their own value, and head no column.
const FILLED_FIELD_PATTERN = /:.{8,}[^:]$|\d{5}$/;

/** Adds to each of `rules` the `pattern` that matches its `phrases`. */
export function compileLabelRules(rules) {
  return rules.map((rule) => ({ ...rule, pattern: compilePhrases(...rule.phrases) }));
}

/**
 * Returns `{ rule, start, end }` for the label of the value at `span`, or undefined. A rule has a
 * `pattern` and a `reach`, the most characters between it and the value. The words before the value
 * decide, back to the previous one of `peers`; without a label there, or with one that
 * `isWeak`, the adjacent cells do.
 */
export function findLabel(layout, span, { rules, peers = [] }) {
  const sentence = getSentenceBefore(layout, span);
  const previousPeer = peers.findLast((peer) => peer.end <= span.start);
  const start = Math.max(sentence.start, previousPeer?.end ?? 0);
  const findInlineLabel = (isWeak) =>
    findLastLabel(
      layout,
      { start, end: span.start },
      rules.filter((rule) => Boolean(rule.isWeak) === isWeak),
    );
  const inlineLabel = findInlineLabel(false);
  if (inlineLabel) return inlineLabel;

  // A neighbouring value can read like a label ("VIGENTE"), so the more specific match wins.
  const [cellLabel] = getLabelCells(layout, span, peers).flatMap((cells) =>
    cells
      .flatMap((cell) => findLastLabel(layout, cell, rules) ?? [])
      .sort((first, second) => getSpecificity(second) - getSpecificity(first)),
  );
  return cellLabel ?? findInlineLabel(true);
}

/** Returns the match of `rules` that ends last in `span`; of two, the longer, then the first rule. */
export function findLastLabel(layout, span, rules) {
  const text = getFoldedText(layout, span).replace(TRAILING_PUNCTUATION_PATTERN, '');
  const labels = rules.flatMap((rule) => {
    const match = findMatches(text, rule.pattern).at(-1);
    if (!match || text.length - match.end > rule.reach) return [];
    return { rule, start: span.start + match.start, end: span.start + match.end };
  });
  return labels.sort((first, second) => second.end - first.end || first.start - second.start)[0];
}

/**
 * Returns the spans of the cells that can label the value at `span`, in two groups: the adjacent
 * ones, to its left and above it, then the header at the top of a column of `peers`.
 */
function getLabelCells(layout, span, peers) {
  const valueLine = getLineAt(layout, span.start);
  const startLines = [...new Set([valueLine, valueLine.block[0]])].filter(
    (line) => span.start - line.start <= MAX_CELL_PREFIX_LENGTH,
  );
  const headers = startLines.map((line) => findColumnHeader(line, peers));
  const isAdjacent = (header) => startLines.some((line) => line.above === header);
  const getTextAfterPeers = (cell) => {
    const { start, end } = getBlockSpan(cell);
    const lastPeer = peers.findLast((peer) => isOverlapping(peer, { start, end }));
    return { start: Math.min(lastPeer?.end ?? start, end), end };
  };
  return [
    [...startLines.map((line) => line.left), ...headers.filter(isAdjacent)],
    headers.filter((header) => !isAdjacent(header)),
  ].map((cells) =>
    cells
      .filter((cell) => cell && cell.block !== valueLine.block)
      .map(getTextAfterPeers)
      .filter(({ start, end }) => end > start && end - start <= MAX_CELL_LABEL_LENGTH),
  );
}

function getSpecificity({ rule, start, end }) {
  return rule.isWeak ? 0 : end - start;
}

function findColumnHeader(line, peers) {
  let cell = line;
  for (let rowCount = 0; rowCount < MAX_TABLE_ROW_COUNT; rowCount += 1) {
    const { above } = cell;
    if (!above || getVerticalGap(above, cell) > MAX_LABEL_GAP_IN_HEIGHTS) return undefined;
    if (!overlapsAny(above, peers))
      return FILLED_FIELD_PATTERN.test(above.text) ? undefined : above;
    cell = above;
  }
  return undefined;
}
