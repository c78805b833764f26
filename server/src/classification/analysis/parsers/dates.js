import { buildCalendarDate, getDaysInMonth, isCalendarDate } from '@lindero/domain/calendar-dates';
import { MONTH_NAMES } from '@lindero/domain/date-formatting';
import { NUMBER_WORDS_SOURCE, parseNumber } from './number-words.js';
import { buildPhrase, compilePhrases, findMatches } from './phrases.js';
import { removeOverlaps } from './spans.js';

const MONTH_ABBREVIATIONS = MONTH_NAMES.map((name) => name.slice(0, 3));
const FIRST_TWO_DIGIT_YEAR = 1970;
const MIN_YEAR = 1900;

export const MAX_YEAR = 2130;
export const MONTH_SOURCE = [...MONTH_NAMES, 'setiembre', 'sept', ...MONTH_ABBREVIATIONS].join('|');

const GAP = String.raw`[\s.,/()-]{0,3}`;
const DAY_WORDS = `primero?|ultimo|${NUMBER_WORDS_SOURCE}`;
// The "seis" that ends a damaged "dieciséis" is not a day.
const WORD_START = '(?<=^|[^a-z]|el|al?|los|hoy|en|de)';
// A notary repeats a number in words: "15 (quince)" or "15 quince".
const DAY = String.raw`(?<day>(?<!\d)\d{1,2}|${WORD_START}(?:${DAY_WORDS}))(?:°|o|ro|ero|\))?(?:\s?\(?(?:${DAY_WORDS})\)?|\s?\(\d{1,2}\))?`;
const MONTH = `(?<month>${MONTH_SOURCE})`;
const YEAR_PREFIX = String.raw`(?:del?${GAP})?(?:a[nfi]{0,2}o${GAP})?(?:de${GAP})?`;
// What follows a year whose last word is damaged: "dos mil veint1seis" is not 2000, and "dos mil
// treinta y circo" is not 2030.
const DAMAGED_YEAR_END = String.raw`[a-z\d]|\s?(?:v.{1,2}nt|.{1,2}einti|diec|[a-z]{3,5}nta\b)|(?<=nta)\s?y\s?[a-z\d]{3,6}\b`;
const YEAR_WORDS = String.raw`(?=dos\s?mil|mil\s?nov)${NUMBER_WORDS_SOURCE}(?!${DAMAGED_YEAR_END})`;
const FULL_YEAR = String.raw`(?:1,?9|2,?[01])\d\d(?!\d)|${YEAR_WORDS}`;
const SHORT_YEAR = String.raw`\d\d(?![\d:]|[.,/]\d|\s?(?:de|h)\b)`;
const DAY_AND_MONTH = String.raw`${DAY}${GAP}(?:dias?${GAP})?(?:del${GAP}mes${GAP})?(?:de${GAP})?${MONTH}${GAP}`;
const YEAR_BEFORE_TIME = String.raw`20\d\d(?=\d\d?:\d\d)`;

const DATE_PATTERNS = [
  // 15 de marzo de 2026; 15/mar/2026; a los quince días del mes de marzo de dos mil veintiséis
  String.raw`${DAY_AND_MONTH}${YEAR_PREFIX}(?<year>${FULL_YEAR}|${YEAR_BEFORE_TIME})`,
  // 2026-03-15
  String.raw`(?<![\d/]|[a-z]-)(?<year>(?:19|20)\d\d)(?<separator>[-/.])(?<month>\d\d|${MONTH_SOURCE})\k<separator>(?<day>\d\d)(?:(?!-?\d)|(?=\d\d:))`,
  // 15/03/2026
  String.raw`(?<!\d|[a-z]{2}-)(?<day>\d{1,2}) ?(?<separator>[-/.]) ?(?<month>\d{1,2}) ?\k<separator> ?(?<year>(?:19|20)\d\d(?!\d)|${YEAR_BEFORE_TIME})`,
  // marzo 15, 2026
  String.raw`(?<![a-z])${MONTH}${GAP}${DAY}[\s,/-]{0,2}${YEAR_PREFIX}(?<!\d)(?<year>${FULL_YEAR})`,
  // 15/03/26
  String.raw`(?<![\d/]|\w-)(?<day>\d{1,2})(?<separator>[-/.])(?<month>\d\d)\k<separator>(?<year>\d\d)(?:(?![-/.]?\d)|(?=\d\d:))`,
  // 15 mar 26
  String.raw`(?<!\d)(?<day>\d{1,2}) ?(?<separator>[-/.]?)${MONTH}\.?\k<separator> ?(?<year>${SHORT_YEAR}|\d\d(?=\d\d:))`,
  // día: 15 mes: 03 año: 2026
  String.raw`dia[:\s]{0,2}(?<day>\d{1,2})\s?mes[:\s]{0,2}(?<month>\d{1,2}|${MONTH_SOURCE})\s?ano[:\s]{0,2}(?<year>\d{4})`,
  // 15 03 2026
  String.raw`(?<![\d-] ?)(?<day>\d\d) (?<month>\d\d) (?<year>20\d\d)(?! ?[\d-])`,
].map((source) => new RegExp(source, 'g'));

const THIS_YEAR = compilePhrases(
  /presente|mismo|est?e (ano|ejercicio|mismo)/,
  /(ano|ejercicio( fiscal)?) (en curso|actual|corriente|que transcurre)/,
  /(ano|ejercicio( fiscal)?) (de (su )?(expedicion|emision)|en que se (expid|emit))/,
);
const CURRENT_YEAR_DATE_PATTERN = buildPhrase`${new RegExp(DAY_AND_MONTH)}del? ${THIS_YEAR}`;

/** Returns `{ start, end, date }` for each complete, real date in `foldedText`. Day comes first. */
export function findDates(foldedText) {
  const matches = DATE_PATTERNS.flatMap((pattern) => findMatches(foldedText, pattern));
  return removeOverlaps(matches.flatMap((match) => buildDateSpans(match, match.groups.year)));
}

/** Finds dates such as "31 de diciembre del presente año", in a document issued in `year`. */
export function findCurrentYearDates(foldedText, year) {
  return findMatches(foldedText, CURRENT_YEAR_DATE_PATTERN).flatMap((match) =>
    buildDateSpans(match, String(year)),
  );
}

/** Returns 1-12 for a match of MONTH_SOURCE, and the value of digits. */
export function parseMonth(text) {
  if (/^\d/.test(text)) return Number(text);
  return MONTH_ABBREVIATIONS.indexOf(text.replace(/^set/, 'sep').slice(0, 3)) + 1;
}

export function parseYear(text) {
  const year = parseNumber(text);
  if (text.length > 2) return year;
  return year + (1900 + year < FIRST_TWO_DIGIT_YEAR ? 2000 : 1900);
}

function buildDateSpans({ start, end, groups }, yearText) {
  const year = parseYear(yearText);
  const month = parseMonth(groups.month);
  const namedDays = { primer: 1, primero: 1, ultimo: getDaysInMonth({ year, month }) };
  const date = buildCalendarDate({
    year,
    month,
    day: namedDays[groups.day] ?? parseNumber(groups.day),
  });
  return year >= MIN_YEAR && year <= MAX_YEAR && isCalendarDate(date) ? [{ start, end, date }] : [];
}
