import { compilePhrases, findMatches, hasMatch } from '../parsers/phrases.js';
import { getBlockSpan, getLineAt } from './build-layout.js';

const MAX_SENTENCE_LENGTH = 400;
const MAX_CLAUSE_CAPTION_LENGTH = 32;
const CLAUSE_NUMBER_LENGTH = 3;
// A period after a short word is usually an abbreviation's: "Av.", "No.", "S.A. de C.V."
const SENTENCE_END_PATTERN =
  /(?<=[a-z]{5}|\d|\)|\bano|\banos|\bdias|\bmes|\bpago|\bobra|\biva)(?<!fracc|depto)\.\s(?="?[a-z])/g;
const NOT_A_CAPTION_PATTERN = /[\d:]| \p{Ll}{3}/u;
const CONDITION_BEFORE_PATTERN = compilePhrases(
  /\b(si|cuando|en (su )?caso|de no|de lo contrario|salvo|mientras|una vez (pagad[oa]|que))\b/,
  /\b(podran?|pueden?|causas?|causales|no (existe|presenta|hay|se observa))\b/,
  /\b(sin|una vez) $|\bsin (el|su|sello|riesgo)\b/,
);
const CONDITION_AFTER_PATTERN = compilePhrases(
  /^.{0,45}\b(si\b|cuando|en caso|mientras|salvo (que|en|cuando)|a menos|sin (el|la|sello|firma|certif))/,
);

export function getFoldedText(layout, { start, end }) {
  return layout.folded.slice(start, end);
}

/** Returns up to `length` characters of folded text before `span`, whatever their sentence. */
export function getPrecedingText(layout, span, length) {
  return layout.folded.slice(Math.max(0, span.start - length), span.start);
}

/** Returns up to `length` characters of folded text after `span`, whatever their sentence. */
export function getFollowingText(layout, span, length) {
  return layout.folded.slice(span.end, span.end + length);
}

/** Returns the span from the start of the sentence to `span`. */
export function getSentenceBefore(layout, span) {
  const block = getBlockSpan(getLineAt(layout, span.start));
  const start = Math.max(block.start, span.start - MAX_SENTENCE_LENGTH);
  const text = layout.folded.slice(start, span.start + 1);
  const sentenceStart = start + (findMatches(text, SENTENCE_END_PATTERN).at(-1)?.end ?? 0);
  const hasCaption =
    start === block.start && isClauseCaption(layout.text.slice(start, sentenceStart));
  return { start: hasCaption ? start : sentenceStart, end: span.start };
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

/** Returns the folded text of `getSentenceBefore`. */
export function getSentenceTextBefore(layout, span) {
  return getFoldedText(layout, getSentenceBefore(layout, span));
}

/** Returns the folded text of `getSentenceAfter`. */
export function getSentenceTextAfter(layout, span) {
  return getFoldedText(layout, getSentenceAfter(layout, span));
}

/** Whether the sentence of `span` states a condition or a possibility instead of a fact. */
export function isConditional(layout, span) {
  return (
    hasMatch(getSentenceTextBefore(layout, span), CONDITION_BEFORE_PATTERN) ||
    hasMatch(getSentenceTextAfter(layout, span), CONDITION_AFTER_PATTERN)
  );
}

/** Whether `pattern` occurs in a sentence that is not conditional. */
export function hasStatement(layout, pattern) {
  return findMatches(layout.folded, pattern).some((span) => !isConditional(layout, span));
}

/** "3. DURACIÓN." belongs to the sentence that follows it. */
function isClauseCaption(text) {
  return (
    text.length <= MAX_CLAUSE_CAPTION_LENGTH &&
    !NOT_A_CAPTION_PATTERN.test(text.slice(CLAUSE_NUMBER_LENGTH))
  );
}
