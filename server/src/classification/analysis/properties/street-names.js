import { groupRows } from '@lindero/domain/collections';
import { isConnector, isMisspelling, isNumber, NO_NUMBER } from './address-tokens.js';
import { STREET_TYPES } from './street-address.js';

const MAX_NAME_WORD_COUNT = 7;
const AFFIX_LENGTH = 3;
const NUMBER_INTRODUCERS = new Set(['numero', 'n', 'kilometro', 'lote', NO_NUMBER]);
// OCR joins a name to its neighbours: "AVDELOSLAMINADORESNO".
const JOINED_AFFIX_PATTERN =
  /^(?:calle|avenida|av|blvd|calz|paseo)?(?:del?)?(?:l[ao]s?)?|(?:no|num|numero)$/g;

/**
 * Finds the Set of compact street `names` in a document's `tokens`. Returns a Map from a name to
 * its `{ name, firstIndex, lastIndex, isExact }` occurrences. An inexact one has an OCR error.
 */
export function findStreetNames(tokens, names) {
  const findSimilarNames = createSimilarNameFinder(names);
  const occurrences = [];
  for (const { text, firstIndex, lastIndex } of generateWordRuns(tokens)) {
    const isExact = names.has(text);
    const next = tokens[lastIndex + 1];
    if (!isExact && !isNumber(next) && !NUMBER_INTRODUCERS.has(next?.text)) continue;
    if (STREET_TYPES.has(tokens[firstIndex].text) || tokens[lastIndex].text === 'numero') continue;
    for (const name of isExact ? [text] : findSimilarNames(text))
      occurrences.push({ name, firstIndex, lastIndex, isExact });
  }
  const exactFirst = occurrences.toSorted((first, second) => second.isExact - first.isExact);
  return groupRows(exactFirst, ({ name }) => name);
}

/** Yields the compact text of every short run of tokens that starts and ends with a full word. */
function* generateWordRuns(tokens) {
  for (let firstIndex = 0; firstIndex < tokens.length; firstIndex += 1) {
    if (isConnector(tokens[firstIndex])) continue;
    const endIndex = Math.min(firstIndex + MAX_NAME_WORD_COUNT, tokens.length);
    let text = '';
    for (let lastIndex = firstIndex; lastIndex < endIndex; lastIndex += 1) {
      if (isConnector(tokens[lastIndex])) continue;
      text += tokens[lastIndex].text;
      yield { text, firstIndex, lastIndex };
    }
  }
}

function createSimilarNameFinder(names) {
  // One edit leaves either the first or the last letters of a name intact.
  const namesByPrefix = groupRows(names, (name) => name.slice(0, AFFIX_LENGTH));
  const namesBySuffix = groupRows(names, (name) => name.slice(-AFFIX_LENGTH));
  return (text) => {
    const bareText = text.replace(JOINED_AFFIX_PATTERN, '');
    if (names.has(bareText)) return [bareText];
    const candidates = [
      ...(namesByPrefix.get(text.slice(0, AFFIX_LENGTH)) ?? []),
      ...(namesBySuffix.get(text.slice(-AFFIX_LENGTH)) ?? []),
    ];
    return new Set(candidates.filter((name) => isMisspelling(text, name)));
  };
}
