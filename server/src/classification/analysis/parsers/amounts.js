import { parseAmount } from '@lindero/domain/money';
import { NUMBER_WORDS_SOURCE, parseNumber } from './number-words.js';
import { findMatches } from './phrases.js';
import { removeOverlaps } from './spans.js';

// OCR confuses commas and periods, so the length of a group decides what its separator means.
const INTEGER = String.raw`(?<![\d/]|\d[.,-])(?<integer>\d{1,3}(?:[,.'] ?\d{3}){1,3}|\d{1,10})`;
const CENTS = String.raw`(?:\. ?|,)(?<cents>\d\d)`;
const MEASURE = String.raw` ?(?:%|m[23]|m\b(?!\.? ?n)|mts|metros)`;
const SYMBOL = String.raw`(?<symbol>\$[ *]{0,8}|mxn ?)`;
const CURRENCY = String.raw`(?<currency> ?(?:mxn|m\.? ?n\b|pesos))`;
const DIGITS_PATTERN = new RegExp(
  String.raw`${SYMBOL}?${INTEGER}(?:${CENTS})?(?![\d/]|[.,-]\d|${MEASURE})${CURRENCY}?`,
  'g',
);
const SPELLED_CENTS = String.raw`(?<cents>\d\d)\s?/\s?100|(?<centWords>${NUMBER_WORDS_SOURCE})\s?centavos`;
const WORDS_PATTERN = new RegExp(
  String.raw`(?<integer>${NUMBER_WORDS_SOURCE})\s?(?:de\s?)?pesos(?:,?\s?(?:con\s?)?(?:${SPELLED_CENTS}))?`,
  'g',
);
const CURRENCY_REACH = 100;
const FOREIGN_PREFIX_PATTERN = /\busd? ?$/;
const FOREIGN_SUFFIX_PATTERN = /^ ?(?:usd|dls|dlls|us\b|udis|\(?[a-z ]{0,90}dolares)/;

/** Returns `{ start, end, amount }` for each amount in pesos, in digits or in words. */
export function findAmounts(foldedText) {
  const digitMatches = findMatches(foldedText, DIGITS_PATTERN).filter(
    (match) => hasMoneyNotation(match) && !isForeignCurrency(foldedText, match),
  );
  const spans = [...digitMatches, ...findMatches(foldedText, WORDS_PATTERN)].map(
    ({ start, end, groups }) => {
      const cents = String(parseNumber(groups.cents ?? groups.centWords ?? '0')).padStart(2, '0');
      return { start, end, amount: parseAmount(`${parseNumber(groups.integer)}.${cents}`) };
    },
  );
  return removeOverlaps(spans.filter(({ amount }) => amount !== null));
}

function hasMoneyNotation({ groups }) {
  return Boolean(groups.symbol ?? groups.cents ?? groups.currency);
}

function isForeignCurrency(foldedText, { start, end }) {
  return (
    FOREIGN_PREFIX_PATTERN.test(foldedText.slice(Math.max(0, start - CURRENCY_REACH), start)) ||
    FOREIGN_SUFFIX_PATTERN.test(foldedText.slice(end, end + CURRENCY_REACH))
  );
}
