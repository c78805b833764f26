import { LRUCache } from 'lru-cache';

// Bounded, because organizations add phrases through their own types and keywords.
const patternsBySource = new LRUCache({ max: 2000 });

// Has no literal space, so a compiled pattern is itself a valid phrase.
const WORD_GAP = String.raw`[\x20.,:°#"'()/-]{0,4}`;

/**
 * Returns one global RegExp that matches any of `phrases` in folded text (see `foldText`).
 * A space in a phrase matches punctuation or nothing, because OCR drops spaces; `\s` matches a
 * required space. With no phrases, the result never matches.
 */
export function compilePhrases(...phrases) {
  const source = phrases.map((phrase) => phrase.source).join('|') || '^(?!)';
  if (!patternsBySource.has(source))
    patternsBySource.set(source, new RegExp(source.replaceAll(' ', WORD_GAP), 'g'));
  return patternsBySource.get(source);
}

/** Template tag that compiles a phrase with other phrases inside it, each as a group. */
export function buildPhrase(strings, ...innerPhrases) {
  const groups = innerPhrases.map(({ source }) => `(?:${source})`);
  return compilePhrases({ source: String.raw(strings, ...groups) });
}

/** Returns a phrase that matches any entry of the comma-separated `list`. */
export function listWords(list) {
  const entries = list.split(',').map((entry) => entry.trim().replace(/\s+/g, ' '));
  return compilePhrases({
    source: entries.sort((first, second) => second.length - first.length).join('|'),
  });
}

/** Unlike `RegExp.test`, ignores the `lastIndex` of a global `pattern`. */
export function hasMatch(text, pattern) {
  return text.search(pattern) >= 0;
}

/** Returns the span `{ start, end, text, groups }` of each match of the global `pattern`. */
export function findMatches(text, pattern) {
  const spans = [];
  pattern.lastIndex = 0;
  // `matchAll` copies the pattern on every call, which costs more than searching a short label.
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const { index: start, groups } = match;
    spans.push({ start, end: start + match[0].length, text: match[0], groups });
    if (match[0] === '') pattern.lastIndex += 1;
  }
  return spans;
}
