import { groupRows } from '@lindero/domain/collections';

/**
 * `phrases` are `{ tokens, value }`. Returns a function that finds them in an array of tokens, as
 * `{ start, end, values }`, from left to right, longest first and without overlaps.
 */
export function createPhraseMatcher(phrases) {
  const phrasesByKey = groupRows(phrases, (phrase) => phrase.tokens.join(' '));
  const maxLength = Math.max(0, ...phrases.map((phrase) => phrase.tokens.length));

  function findLongestPhrase(tokens, start) {
    for (let end = Math.min(tokens.length, start + maxLength); end > start; end -= 1) {
      const matchingPhrases = phrasesByKey.get(tokens.slice(start, end).join(' '));
      if (matchingPhrases) return { start, end, values: matchingPhrases.map(({ value }) => value) };
    }
    return null;
  }

  return function findPhrases(tokens) {
    const matches = [];
    for (let start = 0; start < tokens.length;) {
      const match = findLongestPhrase(tokens, start);
      if (match) matches.push(match);
      start = match?.end ?? start + 1;
    }
    return matches;
  };
}

export function removeMatches(tokens, matches) {
  return tokens.filter((token, index) =>
    matches.every(({ start, end }) => index < start || index >= end),
  );
}

export function getMatchedValues(matches) {
  return [...new Set(matches.flatMap((match) => match.values))];
}
