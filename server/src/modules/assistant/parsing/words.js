import { normalizeText } from '@lindero/domain/text';
import { LRUCache } from 'lru-cache';
import {
  CONNECTOR_WORDS,
  FULL_WORDS_BY_ABBREVIATION,
  MULTIPLIERS_BY_WORD,
  NUMBERS_BY_WORD,
  SHORTHANDS,
} from '../lexicon/word-forms.js';

/** The word that stands for any punctuation between clauses. */
export const SEPARATOR = ',';

const MAX_CACHED_NAME_COUNT = 50_000;
const WORDS_FOR_ONE = ['un', 'uno', 'una'];
// These are numbers only before a multiplier: "medio millón".
const FACTORS_BY_WORD = new Map(Object.entries({ un: 1, medio: 0.5 }));

const DATE = String.raw`\d{1,2}/\d{1,2}/\d{2,4}`;
const NUMBER = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?`;
// The period of an abbreviation ("suc. polanco") separates nothing.
const PUNCTUATION = String.raw`[,;:?¿!¡]|(?<=\p{L}{6})\.(?= )`;
const WORD_PATTERN = new RegExp(String.raw`${DATE}|${NUMBER}|\p{L}+|[$%<>]|(${PUNCTUATION})`, 'gu');

/** Returns the words of `text` without case or accents, and with abbreviations written out. */
export function splitWords(text) {
  const normalizedText = SHORTHANDS.reduce(
    (result, [pattern, word]) => result.replace(pattern, ` ${word} `),
    normalizeText(text),
  );
  return Array.from(normalizedText.matchAll(WORD_PATTERN), ([word, punctuation]) =>
    punctuation ? SEPARATOR : (FULL_WORDS_BY_ABBREVIATION.get(word) ?? word.replaceAll(',', '')),
  );
}

// Each change to a portfolio rebuilds its vocabulary, and almost every name is then the same.
const wordsByName = new LRUCache({
  max: MAX_CACHED_NAME_COUNT,
  memoMethod: (name) =>
    combineNumbers(splitWords(name)).filter(
      (word) => word !== SEPARATOR && !CONNECTOR_WORDS.has(word),
    ),
});

/** Returns the words by which a question can mention `name`. Callers must not mutate them. */
export function splitNameWords(name) {
  return wordsByName.memo(name);
}

export function isNumber(word) {
  return /^\d+(\.\d+)?$/.test(word);
}

/** Replaces each number ("cuarenta y cinco", "1.5 millones", "50 k") with one word of digits. */
export function combineNumbers(words) {
  const combinedWords = [];
  let index = 0;
  while (index < words.length) {
    const { value, endIndex } = readNumber(words, index);
    combinedWords.push(endIndex > index ? String(value) : words[index]);
    index = Math.max(endIndex, index + 1);
  }
  return combinedWords;
}

function readNumber(words, startIndex) {
  let value = 0;
  let endIndex = startIndex;
  let previousMultiplier = Infinity;
  while (previousMultiplier > 1) {
    const group = readDigitGroup(words, endIndex);
    const multiplier = MULTIPLIERS_BY_WORD.get(words[group.endIndex]) ?? 1;
    if (multiplier === 1 || multiplier >= previousMultiplier) {
      return { value: value + group.value, endIndex: group.endIndex };
    }
    value += Math.round((group.value || 1) * multiplier);
    endIndex = group.endIndex + 1;
    previousMultiplier = multiplier;
  }
  return { value, endIndex };
}

/** Reads digits, or a number below 1,000 in words. */
function readDigitGroup(words, startIndex) {
  const firstWord = words[startIndex];
  if (isNumber(firstWord)) return { value: Number(firstWord), endIndex: startIndex + 1 };
  const precedesMultiplier = MULTIPLIERS_BY_WORD.has(words[startIndex + 1]);
  if (precedesMultiplier && FACTORS_BY_WORD.has(firstWord)) {
    return { value: FACTORS_BY_WORD.get(firstWord), endIndex: startIndex + 1 };
  }

  const getNumber = (index) => NUMBERS_BY_WORD.get(words[index]) ?? 0;
  const hundreds = getNumber(startIndex) >= 100 ? getNumber(startIndex) : 0;
  const tensIndex = hundreds > 0 ? startIndex + 1 : startIndex;
  const tens = getNumber(tensIndex);
  if (tens === 0 || tens >= 100) return { value: hundreds, endIndex: tensIndex };

  // "Treinta y cinco" is one number, and "treinta y sesenta" two.
  const units = WORDS_FOR_ONE.includes(words[tensIndex + 2]) ? 1 : getNumber(tensIndex + 2);
  const hasUnits = tens >= 20 && words[tensIndex + 1] === 'y' && units > 0 && units < 10;
  return hasUnits
    ? { value: hundreds + tens + units, endIndex: tensIndex + 3 }
    : { value: hundreds + tens, endIndex: tensIndex + 1 };
}
