import { addDays, addMonths } from '@lindero/domain/calendar-dates';
import { NUMBER_WORDS_SOURCE, parseNumber } from './number-words.js';
import { findMatches } from './phrases.js';

// A term in words has no other bound, and must not overflow a calendar date.
const MAX_MONTH_COUNT = 100 * 12;
const MAX_DAY_COUNT = 100 * 365;
const UNITS = [
  { stem: 'dia', monthCount: 0, dayCount: 1 },
  { stem: 'semana', monthCount: 0, dayCount: 7 },
  { stem: 'mes', monthCount: 1, dayCount: 0 },
  { stem: 'bimestre', monthCount: 2, dayCount: 0 },
  { stem: 'trimestre', monthCount: 3, dayCount: 0 },
  { stem: 'semestre', monthCount: 6, dayCount: 0 },
  { stem: 'ano', monthCount: 12, dayCount: 0 },
  { stem: 'bienio', monthCount: 24, dayCount: 0 },
  { stem: 'trienio', monthCount: 36, dayCount: 0 },
];
const COUNT = String.raw`(?<![\d/.,-])\d{1,4}|${NUMBER_WORDS_SOURCE}`;
// "90 (noventa)", "noventa (90)" or "90 noventa"
const REPEATED_COUNT = String.raw`(?: ?\(|(?<=\d) ?)(?<repeatedCount>${COUNT})`;
const UNIT = 'anos?|mes(?:es)?|dias(?! ?del ?mes)|semanas|(?:bi|tri|se)mestres?|(?:bi|tri)enio';
// "y seis meses" or "y medio"
const REMAINDER = String.raw`,? ?(?:y|con)? ?(?<extraMonthCount>${COUNT})(?: ?\(\w+\))? ?mes(?:es)?| ?y ?(?<half>medio)`;
const DURATION_PATTERN = new RegExp(
  String.raw`(?<count>${COUNT})(?:${REPEATED_COUNT})?\)? ?(?<unit>${UNIT})(?<business> ?(?:habiles|laborables))?(?:${REMAINDER})?`,
  'g',
);
// Without a first day, "vigencia anual" can also mean the calendar year.
const ANNUAL_PATTERN =
  /\b(?<twice>bi)?anual(?=,? ?(?:contad[oa] ?)?(?:a ?partir|desde))|(?<=\bal )ano(?= de (?:su|la fecha|emitid|expedid|otorgad))/g;

/**
 * Returns `{ start, end, monthCount, dayCount, isExact }` for each duration in `foldedText`.
 * Business days, half a month, and digits that disagree with their words are not exact.
 */
export function findDurations(foldedText) {
  const annualMatches = findMatches(foldedText, ANNUAL_PATTERN).map((span) => ({
    ...span,
    groups: { count: span.groups.twice ? '2' : '1', unit: 'ano' },
  }));
  return [...findMatches(foldedText, DURATION_PATTERN), ...annualMatches]
    .map(parseDuration)
    .filter(
      ({ monthCount, dayCount }) => monthCount <= MAX_MONTH_COUNT && dayCount <= MAX_DAY_COUNT,
    );
}

/** 15 March 2026 plus one year is 15 March 2027. */
export function addDuration(date, { monthCount, dayCount }) {
  return addDays(addMonths(date, monthCount), dayCount);
}

function parseDuration({ start, end, groups }) {
  const count = parseNumber(groups.count);
  const unit = UNITS.find(({ stem }) => groups.unit.startsWith(stem));
  const hasHalfYear = Boolean(groups.half) && unit.stem === 'ano';
  const extraMonthCount = hasHalfYear ? 6 : parseNumber(groups.extraMonthCount ?? '0');
  const isConsistent = parseNumber(groups.repeatedCount ?? groups.count) === count;
  return {
    start,
    end,
    monthCount: count * unit.monthCount + extraMonthCount,
    dayCount: count * unit.dayCount,
    isExact: isConsistent && !groups.business && (hasHalfYear || !groups.half),
  };
}
