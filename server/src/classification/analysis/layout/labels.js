/** A span is `{ start, end }`, two offsets in the layout's text. */
import { compilePhrases, findMatches, hasMatch, isOverlapping } from '../parsers/phrases.js';
import { getBlockSpan, getLineAt } from './build-layout.js';
import { getVerticalGap } from './geometry.js';

const MAX_SENTENCE_LENGTH = 400;
const MAX_CLAUSE_CAPTION_LENGTH = 32;
const MAX_CELL_PREFIX_LENGTH = 32;
const MAX_CELL_LABEL_LENGTH = 70;
const MAX_LABEL_GAP_IN_HEIGHTS = 2.5;
const MAX_TABLE_ROW_COUNT = 14;
const MAX_QUOTE_LENGTH = 90;
const WORD_END_PATTERN = /^(?:\p{L}+|[\d,]*\d)?/u;
// A period after a short word is usually an abbreviation's: "Av.", "No.", "S.A. de C.V."
const SENTENCE_END_PATTERN =
  /(?<=[a-z]{5}|\d|\)|\bano|\banos|\bdias|\bmes|\bpago|\bobra|\biva)(?<!fracc|depto)\.\s(?="?[a-z])/g;
const CONDITION_BEFORE_PATTERN = compilePhrases(
  /\b(si|cuando|en (su )?caso|de no|de lo contrario|salvo|mientras|una vez (pagad[oa]|que))\b/,
  /\b(podran?|pueden?|causas?|causales|no (existe|presenta|hay|se observa))\b/,
  /\b(sin|una vez) $|\bsin (el|su|sello|riesgo)\b/,
);
const CONDITION_AFTER_PATTERN = compilePhrases(
  /^.{0,45}\b(si\b|cuando|en caso|mientras|salvo (que|en|cuando)|a menos|sin (el|la|sello|firma|certif))/,
);

export function getFoldedText(layout, { start, end }) {
  return layout.folded.slice(Math.max(start, 0), end);
}

/** Returns the span from the start of the sentence to `span`. */
export function getSentenceBefore(layout, span) {
  const block = getBlockSpan(getLineAt(layout, span.start));
  const start = Math.max(block.start, span.start - MAX_SENTENCE_LENGTH);
  const lastEnd = findMatches(layout.folded.slice(start, span.start + 1), SENTENCE_END_PATTERN).at(
    -1,
  );
  // "DURACIÓN." is the caption of its clause.
  const isCaptionEnd =
    start === block.start &&
    lastEnd?.end <= MAX_CLAUSE_CAPTION_LENGTH &&
    !/[\d:]| \p{Ll}{3}/u.test(layout.text.slice(start + 3, start + lastEnd.end));
  return { start: start + (isCaptionEnd ? 0 : (lastEnd?.end ?? 0)), end: span.start };
}

/** Returns the span from `span` to the end of its sentence. */
export function getSentenceAfter(layout, span) {
  const block = getBlockSpan(getLineAt(layout, span.end - 1));
  const text = layout.folded.slice(span.start, Math.min(block.end, span.end + MAX_SENTENCE_LENGTH));
  const nextEnd = findMatches(text, SENTENCE_END_PATTERN).find(
    ({ start }) => span.start + start >= span.end,
  );
  return { start: span.end, end: span.start + (nextEnd?.start ?? text.length) };
}

/** Whether the sentence of `span` states a condition or a possibility instead of a fact. */
export function isConditional(layout, span) {
  return (
    hasMatch(getFoldedText(layout, getSentenceBefore(layout, span)), CONDITION_BEFORE_PATTERN) ||
    hasMatch(getFoldedText(layout, getSentenceAfter(layout, span)), CONDITION_AFTER_PATTERN)
  );
}

/** Returns the folded text of the cells to the left of `span`. */
export function getRowTextBefore(layout, span) {
  const cells = [];
  for (let cell = getLineAt(layout, span.start).left; cell; cell = cell.left) cells.unshift(cell);
  return cells.map((cell) => cell.folded).join(' ');
}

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
export function findLabel(layout, span, { rules, peers }) {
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
  const text = getFoldedText(layout, span).replace(/[ .:$*(]{1,12}$/, '');
  let lastLabel;
  for (const rule of rules) {
    const match = findMatches(text, rule.pattern).at(-1);
    if (!match || text.length - match.end > rule.reach) continue;
    const label = { rule, start: span.start + match.start, end: span.start + match.end };
    if (!lastLabel || (label.end - lastLabel.end || lastLabel.start - label.start) > 0)
      lastLabel = label;
  }
  return lastLabel;
}

/** Returns the printed words of a label and its value, in curly quotes, for the Review sheet. */
export function quoteSpans({ text }, ...spans) {
  const [first, last = first] = spans.filter(Boolean);
  // A phrase can match a stem, so the quote runs to the end of the word.
  const getWords = (start, end) =>
    text.slice(start, end) + WORD_END_PATTERN.exec(text.slice(end, end + MAX_QUOTE_LENGTH))[0];
  const isContiguous =
    first.start <= last.start && /^.{0,25}$/.test(text.slice(first.end, last.start));
  const words = isContiguous
    ? getWords(first.start, last.end)
    : `${getWords(first.start, first.end)}: ${getWords(last.start, last.end)}`;
  const quote = words.replaceAll('\n', ' ').trim();
  if (quote.length <= MAX_QUOTE_LENGTH) return `“${quote}”`;
  return `“…${quote.slice(-MAX_QUOTE_LENGTH).replace(/^\S* /, '')}”`;
}

/**
 * Returns the spans of the cells that can label the value at `span`, in two groups: the adjacent
 * ones, to its left and above it, then the header at the top of a column of `peers`.
 */
function getLabelCells(layout, span, peers) {
  const valueLine = getLineAt(layout, span.start);
  const hasPeer = (line) => peers.some((peer) => isOverlapping(peer, line));
  const startLines = [...new Set([valueLine, valueLine.block[0]])].filter(
    (line) => span.start - line.start <= MAX_CELL_PREFIX_LENGTH,
  );
  const headers = startLines.map((line) => findColumnHeader(line, hasPeer));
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

/** A line such as "Asunto: solicitud de licencia" has its own value, and heads no column. */
function findColumnHeader(line, hasPeer) {
  let cell = line;
  for (let rowCount = 0; rowCount < MAX_TABLE_ROW_COUNT; rowCount += 1) {
    const { above } = cell;
    if (!above || getVerticalGap(above, cell) > MAX_LABEL_GAP_IN_HEIGHTS) return undefined;
    if (!hasPeer(above)) return /:.{8,}[^:]$|\d{5}$/.test(above.text) ? undefined : above;
    cell = above;
  }
  return undefined;
}
