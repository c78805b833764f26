import { MONTH_SOURCE, parseMonth, parseYear } from './dates.js';
import { findMatches } from './phrases.js';
import { removeOverlaps } from './spans.js';

const ORDINAL_STEMS = ['primer', 'segund', 'tercer', 'cuart', 'quint', 'sext'];
const MONTH_COUNTS_BY_UNIT = { bim: 2, tri: 3, cua: 4, sem: 6 };

const GAP = '[ .,:/-]{0,3}';
const YEAR = String.raw`20\d\d(?!\d|[.,]\d)`;
const YEAR_SUFFIX = String.raw`(?:${GAP}\(?(?:del? ?)?(?:ano ?|ejercicio ?(?:fiscal ?)?)?(?:de ?)?${YEAR})`;
const UNIT = String.raw`(?<unit>(?:bi|cuatri|tri|se)mestres?|(?:bim|trim|sem)s?(?![a-z]))`;
// OCR reads the ordinal "3o" as "30".
const INDEX = String.raw`(?:(?<![\d$]|\d\.)(?:0[1-6]|[1-6]0?)(?!\d|[.,]\d\d|%)(?:\.?(?:°|er|ro|do|to|o)(?![a-z]{2}\b))?|(?:${ORDINAL_STEMS.join('|')})o?)`;
const CONNECTOR = String.raw`\.? ?(?:al?|y|hasta(?: ?el)?|[,-]) ?`;
const INDEX_LIST = `${INDEX}(?:${CONNECTOR}${INDEX}){0,5}`;
const DATED_INDEX = String.raw`(?:${YEAR}[ /-]{1,3})?${INDEX}${YEAR_SUFFIX}?`;

const INDEXED_PERIOD_PATTERNS = [
  // "bimestres 1 a 6 de 2026", "bim. 2026/5"
  `${UNIT}${GAP}(?:\\(s\\)${GAP})?(?:(?:pagados?|cubiertos?|final|del?|no|n°)${GAP}){0,2}${DATED_INDEX}(?:${CONNECTOR}${DATED_INDEX}){0,5}`,
  // "del primer al tercer bimestre de 2026"
  `(?:${YEAR}[ /-]{1,3})?${INDEX_LIST}${GAP}${UNIT}${YEAR_SUFFIX}?`,
].map((source) => new RegExp(source, 'g'));
const INDEX_PATTERN = new RegExp(INDEX, 'g');
const YEAR_PATTERN = new RegExp(YEAR, 'g');

const MONTH = `(?:${MONTH_SOURCE})`;
// "diciembre de 2025", "nov-dic 25"
const MONTH_PERIOD_PATTERN = new RegExp(
  String.raw`(?:(?<![a-z])|(?<=de|al?|periodo))(?<firstMonth>${MONTH}(?:${CONNECTOR}|\.? ?/ ?| ))?(?<month>${MONTH})(?:(?<year>${YEAR_SUFFIX})|[ /'-]?(?<shortYear>[23]\d)(?![\d:/]|[.,]\d)|(?![a-z]))`,
  'g',
);
const NUMBERED_PERIOD_PATTERN =
  /(?<![\d/.]|[a-z]-)(?:(?<index>[01]?\d)[/-](?<year>20\d\d)|(?<leadingYear>20\d\d)(?:[/-]b?|(?=\d\d))(?<trailingIndex>[01]?\d))(?![\d/])/g;

/**
 * Returns `{ start, end, year, lastMonth }` for each run of months, bimesters, quarters or
 * semesters in `foldedText`. `year` is that of the last month, or null when it is not printed.
 */
export function findPeriods(foldedText) {
  const indexedPeriods = INDEXED_PERIOD_PATTERNS.flatMap((pattern) =>
    findMatches(foldedText, pattern).map(parseIndexedPeriod),
  );
  const monthPeriods = findMatches(foldedText, MONTH_PERIOD_PATTERN).map(parseMonthPeriod);
  return removeOverlaps([...indexedPeriods, ...monthPeriods]).filter(
    ({ lastMonth }) => lastMonth <= 12,
  );
}

/** Returns `{ start, end, year, index }` for "6/2026", "2026-06" or "202606", which name no unit. */
export function findNumberedPeriods(foldedText) {
  return findMatches(foldedText, NUMBERED_PERIOD_PATTERN)
    .map(({ start, end, groups }) => ({
      start,
      end,
      year: Number(groups.year ?? groups.leadingYear),
      index: Number(groups.index ?? groups.trailingIndex),
    }))
    .filter(({ index }) => index >= 1 && index <= 12);
}

function parseIndexedPeriod({ start, end, text, groups }) {
  const year = findMatches(text, YEAR_PATTERN).at(-1)?.text;
  const lastIndex = findMatches(text.replace(YEAR_PATTERN, ' '), INDEX_PATTERN).at(-1).text;
  const index =
    Number(/[1-6]/.exec(lastIndex)?.[0]) ||
    ORDINAL_STEMS.findIndex((stem) => lastIndex.startsWith(stem)) + 1;
  const lastMonth = index * MONTH_COUNTS_BY_UNIT[groups.unit.slice(0, 3)];
  return { start, end, year: year ? Number(year) : null, lastMonth };
}

function parseMonthPeriod({ start, end, groups }) {
  const year = groups.year?.slice(-4) ?? groups.shortYear;
  return {
    start,
    end,
    year: year ? parseYear(year) : null,
    lastMonth: parseMonth(groups.month),
    isSingleMonth: !groups.firstMonth,
  };
}
