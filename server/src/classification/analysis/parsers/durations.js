import { addDays, addMonths } from '@lindero/domain/calendar-dates';
import { NUMBER_WORDS_SOURCE, parseNumber } from './number-words.js';
import { findMatches } from './phrases.js';

const MONTH_COUNTS_BY_UNIT = {
  mes: 1,
  bimestre: 2,
  trimestre: 3,
  semestre: 6,
  bienio: 24,
  trienio: 36,
};
const COUNT = String.raw`(?<![\d/.,-])\d{1,4}|${NUMBER_WORDS_SOURCE}`;
const DURATION_PATTERN = new RegExp(
  String.raw`(?<count>${COUNT})(?:(?: ?\(|(?<=\d) ?)(?<repeatedCount>${COUNT}))?\)? ?` +
    String.raw`(?<unit>anos?|mes(?:es)?|dias(?! ?del ?mes)|semanas|(?:bi|tri|se)mestres?|(?:bi|tri)enio)(?<business> ?(?:habiles|laborables))?` +
    String.raw`(?:,? ?(?:y|con)? ?(?<extraMonthCount>${COUNT})(?: ?\(\w+\))? ?mes(?:es)?| ?y ?(?<half>medio))?`,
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
  return [...findMatches(foldedText, DURATION_PATTERN), ...annualMatches].map(parseDuration);
}

/** 15 March 2026 plus one year is 15 March 2027. */
export function addDuration(date, { monthCount, dayCount }) {
  return addDays(addMonths(date, monthCount), dayCount);
}

function parseDuration({ start, end, groups }) {
  const count = parseNumber(groups.count);
  const isInYears = groups.unit.startsWith('ano');
  let monthCount = groups.extraMonthCount ? parseNumber(groups.extraMonthCount) : 0;
  if (isInYears) monthCount += count * 12 + (groups.half ? 6 : 0);
  else
    monthCount +=
      count * (MONTH_COUNTS_BY_UNIT[groups.unit.replace(/(?<=mes)es$|(?<=tre)s$/, '')] ?? 0);
  const dayCount = count * ({ dias: 1, semanas: 7 }[groups.unit] ?? 0);
  const isConsistent = parseNumber(groups.repeatedCount ?? groups.count) === count;
  const isExact = isConsistent && !groups.business && (isInYears || !groups.half);
  return { start, end, monthCount, dayCount, isExact };
}
