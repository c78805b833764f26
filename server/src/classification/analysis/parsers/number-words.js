import { findMatches } from './phrases.js';

const UNIT_WORDS =
  `uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince
  dieciseis diecisiete dieciocho diecinueve veinte veintiuno veintidos veintitres veinticuatro
  veinticinco veintiseis veintisiete veintiocho veintinueve`.split(/\s+/);
const TEN_WORDS = 'treinta cuarenta cincuenta sesenta setenta ochenta noventa'.split(' ');
const HUNDRED_WORDS =
  `ciento doscientos trescientos cuatrocientos quinientos seiscientos setecientos
  ochocientos novecientos`.split(/\s+/);

const VALUES_BY_WORD = new Map([
  ...UNIT_WORDS.map((word, index) => [word, index + 1]),
  ...TEN_WORDS.map((word, index) => [word, (index + 3) * 10]),
  ...HUNDRED_WORDS.map((word, index) => [word, (index + 1) * 100]),
  ...Object.entries({ un: 1, veintiun: 21, cien: 100, mil: 1e3, millon: 1e6, millones: 1e6 }),
]);

const WORD_SOURCE = [...VALUES_BY_WORD.keys()]
  .sort((first, second) => second.length - first.length)
  .join('|');
const WORD_PATTERN = new RegExp(WORD_SOURCE, 'g');

/** RegExp source for a cardinal number in folded words, with or without spaces between them. */
export const NUMBER_WORDS_SOURCE = String.raw`(?:${WORD_SOURCE})(?:\s?(?:y\s?)?(?:${WORD_SOURCE})){0,14}`;

/** The same, as a phrase. */
export const NUMBER_WORDS = new RegExp(NUMBER_WORDS_SOURCE);

/** Returns the value of `text`, which is digits or a match of NUMBER_WORDS_SOURCE. */
export function parseNumber(text) {
  if (/^\d/.test(text)) return Number(text.replace(/\D/g, ''));
  let millions = 0;
  let thousands = 0;
  let units = 0;
  for (const word of findMatches(text, WORD_PATTERN)) {
    const value = VALUES_BY_WORD.get(word.text);
    if (value === 1e6) {
      millions = (thousands + units || 1) * value;
      thousands = 0;
      units = 0;
    } else if (value === 1e3) {
      thousands = (units || 1) * value;
      units = 0;
    } else {
      units += value;
    }
  }
  return millions + thousands + units;
}
