import { NAME_PARTICLES, STREET_NOUNS } from '../lexicon/places.js';
import { CONNECTOR_WORDS } from '../lexicon/word-forms.js';
import { GENERAL_VOCABULARY } from './general-vocabulary.js';
import { findLongestPhrase } from './phrase-trie.js';
import { getPortfolioVocabulary, getStreetIndex } from './portfolio-vocabulary.js';
import { hasTerm } from './terms.js';
import { isNumber } from './words.js';

const LINKING_WORDS = ['y', 'a', 'en', 'al'];

/**
 * Matches the longest run of words that all belong to one property's name, in any order. The term
 * holds every property that has those words, or only those that have no others.
 */
export function findPropertyName(words, startIndex, portfolio) {
  const firstEntries = getPortfolioVocabulary(portfolio).nameIndex.get(words[startIndex]);
  if (!firstEntries || LINKING_WORDS.includes(words[startIndex])) return undefined;
  const { entries, matchedWords, endIndex } = extendMatch(firstEntries, words, startIndex);
  const exactEntries = entries.filter((entry) => entry.words.length === matchedWords.length);
  const isDistinctive = exactEntries.length > 0 || hasDistinctiveWord(matchedWords, entries);
  if (!isDistinctive) return undefined;
  const term = createPropertyTerm(exactEntries.length > 0 ? exactEntries : entries);
  return { value: [term], endIndex };
}

/** Matches "calle Obsidiana" or "av. Horacio 2147". */
export function findStreet(words, startIndex, portfolio) {
  if (!STREET_NOUNS.includes(words[startIndex])) return undefined;
  const firstWord = words.slice(startIndex + 1).find((word) => !CONNECTOR_WORDS.has(word));
  const firstEntries = getStreetIndex(portfolio).get(normalizeNumeral(firstWord));
  if (!firstEntries) return undefined;
  const { entries, matchedWords, endIndex } = extendMatch(firstEntries, words, startIndex);
  return matchedWords.length > 1 ? { value: [createPropertyTerm(entries)], endIndex } : undefined;
}

function extendMatch(firstEntries, words, startIndex) {
  let match = {
    entries: firstEntries,
    matchedWords: [words[startIndex]],
    endIndex: startIndex + 1,
  };
  for (let index = startIndex + 1; index < words.length; index += 1) {
    const word = normalizeNumeral(words[index]);
    if (CONNECTOR_WORDS.has(word)) continue;
    if (match.matchedWords.includes(word)) break;
    const entries = match.entries.filter((entry) => entry.words.includes(word));
    if (entries.length === 0) break;
    match = { entries, matchedWords: [...match.matchedWords, word], endIndex: index + 1 };
  }
  return match;
}

/** `combineNumbers` leaves "uno" as a word, because outside a name it is a pronoun. */
function normalizeNumeral(word) {
  return word === 'uno' ? '1' : word;
}

function createPropertyTerm(entries) {
  return { tag: 'property', value: entries.map((entry) => entry.property.id) };
}

/** False for the "plaza" or the "san" that many names share, true for "Gran Plaza" or "Las Torres". */
function hasDistinctiveWord(matchedWords, entries) {
  if (matchedWords.length > 1)
    return !NAME_PARTICLES.has(matchedWords.at(-1)) && !matchedWords.every(isPropertyNoun);
  const [word] = matchedWords;
  if (isOrdinal(word) || NAME_PARTICLES.has(word)) return false;
  return !isPropertyNoun(word) || entries.every((entry) => entry.words.at(-1) === word);
}

/** The "2" of "Nave 2", or the "b" of "Local B". */
function isOrdinal(word) {
  return isNumber(word) || word.length === 1;
}

function isPropertyNoun(word) {
  const terms = findLongestPhrase(GENERAL_VOCABULARY.phrases, [word], 0)?.value ?? [];
  return hasTerm(terms, 'propertyNoun');
}
