const MAX_PASSAGE_LENGTH = 700;
const MIN_PASSAGE_LENGTH = 200;
// In order of preference: after a paragraph, a sentence, a clause or a word.
const BOUNDARY_PATTERNS = [/(?<!:)\n/g, /(?<=\p{Ll}\.) (?=\p{Lu})/gu, /(?<=[;,]) /g, /\s/g];

/** Splits an article into consecutive `{ start, end }` ranges that are short enough to quote. */
export function splitPassages(text) {
  const passages = [];
  let start = 0;
  while (text.length - start > MAX_PASSAGE_LENGTH + MIN_PASSAGE_LENGTH) {
    const end = findPassageEnd(text, start);
    passages.push({ start, end });
    start = end;
  }
  return [...passages, { start, end: text.length }];
}

function findPassageEnd(text, start) {
  const windowStart = start + MIN_PASSAGE_LENGTH;
  const windowText = text.slice(windowStart, start + MAX_PASSAGE_LENGTH);
  for (const pattern of BOUNDARY_PATTERNS) {
    const boundary = [...windowText.matchAll(pattern)].at(-1);
    if (boundary) return windowStart + boundary.index;
  }
  return start + MAX_PASSAGE_LENGTH;
}
