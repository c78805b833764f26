const MAX_QUOTE_LENGTH = 90;
const MAX_QUOTED_GAP_LENGTH = 25;
const WORD_END_PATTERN = /^(?:\p{L}+|[\d,]*\d)?/u;

/** Returns the printed words of a label and its value, in curly quotes, for the Review sheet. */
export function quoteSpans({ text }, ...spans) {
  const [first, last = first] = spans.filter(Boolean);
  // A phrase can match a stem, so the quote runs to the end of the word.
  const getWords = (start, end) =>
    text.slice(start, end) + WORD_END_PATTERN.exec(text.slice(end, end + MAX_QUOTE_LENGTH))[0];
  const gap = text.slice(first.end, last.start);
  const isContiguous =
    first.start <= last.start && gap.length <= MAX_QUOTED_GAP_LENGTH && !gap.includes('\n');
  const words = isContiguous
    ? getWords(first.start, last.end)
    : `${getWords(first.start, first.end)}: ${getWords(last.start, last.end)}`;
  const quote = words.replaceAll('\n', ' ').trim();
  if (quote.length <= MAX_QUOTE_LENGTH) return `“${quote}”`;
  return `“…${quote.slice(-MAX_QUOTE_LENGTH).replace(/^\S* /, '')}”`;
}
