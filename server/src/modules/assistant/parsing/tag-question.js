import { FUNCTION_WORDS } from '../lexicon/neutral-words.js';
import { findComparison } from './comparisons.js';
import { GENERAL_VOCABULARY } from './general-vocabulary.js';
import { extractIdentifiers } from './identifiers.js';
import { findPeriod } from './periods.js';
import { findLongestPhrase } from './phrase-trie.js';
import { getPortfolioVocabulary } from './portfolio-vocabulary.js';
import { findPropertyName, findStreet } from './property-names.js';
import { findClosestWord } from './spelling.js';
import { findTerm, hasTerm } from './terms.js';
import { combineNumbers, isNumber, SEPARATOR, splitWords } from './words.js';

const MIN_JOINED_WORD_LENGTH = 5;
const WORDS_BEFORE_DATE = ['en', 'el', 'del', 'al'];
const CORRECTABLE_WORD = /^\p{L}{2,}$/u;
const JOINABLE_PREFIX = /^(por|que|del|de|en|sin|los|las|el|la|le|me|no|ya)/;

/**
 * Returns the terms of `question` in order. Neutral words yield none, and a word outside both
 * vocabularies yields an `unknown` term.
 */
export function tagQuestion(question, portfolio) {
  const { text, terms: identifierTerms } = extractIdentifiers(question, portfolio);
  const vocabulary = getPortfolioVocabulary(portfolio);
  const words = combineNumbers(splitWords(text).flatMap((word) => correctWord(word, vocabulary)));

  const terms = [];
  let startIndex = 0;
  let previousEndIndex = 0;
  while (startIndex < words.length) {
    const { value: matchedTerms, endIndex } = findMeaning(words, startIndex, portfolio);
    const position = {
      text: words.slice(startIndex, endIndex).join(' '),
      precedingText: words.slice(previousEndIndex, startIndex).join(' '),
      previousWord: words[startIndex - 1],
      nextWord: words[endIndex],
    };
    terms.push(...matchedTerms.map((term) => ({ ...term, ...position })));
    if (matchedTerms.length > 0) previousEndIndex = endIndex;
    startIndex = endIndex;
  }
  return [...terms, ...identifierTerms];
}

/** Returns the known word that `word` misspells, or two words for a missing space: "porvencer". */
function correctWord(word, vocabulary) {
  const isKnown = (candidate) =>
    vocabulary.words.has(candidate) || GENERAL_VOCABULARY.words.has(candidate);
  if (isKnown(word) || !CORRECTABLE_WORD.test(word)) return word;

  const [prefix = ''] = JOINABLE_PREFIX.exec(word) ?? [];
  const remainder = word.slice(prefix.length);
  if (remainder.length >= MIN_JOINED_WORD_LENGTH && isKnown(remainder)) return [prefix, remainder];
  return findClosestWord(word, [...vocabulary.spellings, ...GENERAL_VOCABULARY.spellings]) ?? word;
}

/** The longest match wins. A tie goes to the earliest of `matches`, unless it yields to a name. */
function findMeaning(words, startIndex, portfolio) {
  const matches = [
    findGeneralPhrase(words, startIndex, portfolio),
    ...findValueMatches(words, startIndex, portfolio),
    findStreet(words, startIndex, portfolio),
  ].filter(Boolean);
  if (matches.length === 0)
    return { value: [createWordTerm(words[startIndex])], endIndex: startIndex + 1 };

  const endIndex = Math.max(...matches.map((match) => match.endIndex));
  const meanings = matches
    .filter((match) => match.endIndex === endIndex)
    .map((match) => match.value);
  const nameTerms = meanings.find((meaning) =>
    hasTerm(meaning, 'property', 'place', 'person', 'documentType'),
  );
  const terms =
    nameTerms && yieldsToName(meanings[0], words[startIndex], words[startIndex - 1])
      ? nameTerms
      : meanings[0];
  // If the same words also name a property, their context decides later which meaning applies.
  const namesakeIds = findTerm(meanings.flat(), 'property')?.value;
  return { value: terms.map((term) => ({ ...term, namesakeIds })), endIndex };
}

/** "Marco", "Luz" and "Julio" are people if the organization has them, except in "en julio". */
function yieldsToName(terms, word, previousWord) {
  if (FUNCTION_WORDS.includes(word)) return false;
  const canBeName = hasTerm(terms, 'period') && !WORDS_BEFORE_DATE.includes(previousWord);
  return terms.length === 0 || canBeName || hasTerm(terms, 'outOfScope', 'circumstance');
}

/** Matches what a filter can take as its value: a period, an amount or one of the data's names. */
function findValueMatches(words, startIndex, portfolio) {
  return [
    findPeriod(words, startIndex, portfolio.today),
    findComparison(words, startIndex),
    findLongestPhrase(getPortfolioVocabulary(portfolio).phrases, words, startIndex),
    findPropertyName(words, startIndex, portfolio),
  ].filter(Boolean);
}

/** A phrase must not end inside a value: "hace más" is not a phrase in "hace más de un mes". */
function findGeneralPhrase(words, startIndex, portfolio) {
  const match = findLongestPhrase(GENERAL_VOCABULARY.phrases, words, startIndex);
  if (!match) return undefined;
  for (let index = startIndex + 1; index < match.endIndex; index += 1) {
    if (
      findValueMatches(words, index, portfolio).some(({ endIndex }) => endIndex > match.endIndex)
    ) {
      return findLongestPhrase(GENERAL_VOCABULARY.phrases, words.slice(0, index), startIndex);
    }
  }
  return match;
}

function createWordTerm(word) {
  if (word === SEPARATOR) return { tag: 'separator' };
  return isNumber(word) ? { tag: 'number', value: Number(word) } : { tag: 'unknown', value: word };
}
