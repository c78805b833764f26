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
    const multiplier = getMultiplier(words[group.endIndex]);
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
  if (/^(un|medio)$/.test(firstWord) && getMultiplier(words[startIndex + 1]) > 1) {
    return { value: firstWord === 'un' ? 1 : 0.5, endIndex: startIndex + 1 };
  }

  let value = 0;
  let endIndex = startIndex;
  if (NUMBERS_BY_WORD.get(words[endIndex]) >= 100) value += NUMBERS_BY_WORD.get(words[endIndex++]);
  if (NUMBERS_BY_WORD.get(words[endIndex]) < 100) value += NUMBERS_BY_WORD.get(words[endIndex++]);
  const units = /^un[oa]?$/.test(words[endIndex + 1])
    ? 1
    : NUMBERS_BY_WORD.get(words[endIndex + 1]);
  const hasUnits = value % 100 >= 20 && words[endIndex] === 'y' && units < 10;
  return hasUnits ? { value: value + units, endIndex: endIndex + 2 } : { value, endIndex };
}

function getMultiplier(word) {
  return MULTIPLIERS_BY_WORD.get(word) ?? 1;
}
