import { addDays, addMonths } from '@lindero/domain/calendar-dates';
import { NUMBER_WORDS_SOURCE, parseNumber } from './number-words.js';
import { findMatches } from './phrases.js';

const COUNT = String.raw`(?<![\d/.,-])\d{1,4}|${NUMBER_WORDS_SOURCE}`;
const REPEATED_COUNT = String.raw`(?:\s?\((?:\d{1,4}|${NUMBER_WORDS_SOURCE})\)|(?<=\d)\s?${NUMBER_WORDS_SOURCE})?`;
const DURATION_PATTERN = new RegExp(
  String.raw`(?<count>${COUNT})${REPEATED_COUNT}\s?(?<unit>anos?|mes(?:es)?|dias(?!\s?del\s?mes)|semanas)` +
    String.raw`(?<business>\s?(?:habiles|laborables))?` +
    String.raw`(?:,?\s?(?:y|con)?\s?(?<extraMonthCount>${COUNT})${REPEATED_COUNT}\s?mes(?:es)?|\s?y\s?(?<half>medio))?`,
  'g',
);

// Without a first day, "vigencia anual" can also mean the calendar year.
const ANNUAL_PATTERN = /\b(?<twice>bi)?anual(?=,? ?(?:contad[oa] ?)?(?:a ?partir|desde))/g;

/** Returns `{ start, end, monthCount, dayCount, isExact }` for each duration in `foldedText`. */
export function findDurations(foldedText) {
  const annualDurations = findMatches(foldedText, ANNUAL_PATTERN).map((span) => ({
    ...span,
    groups: { count: span.groups.twice ? '2' : '1', unit: 'ano' },
  }));
  return [...findMatches(foldedText, DURATION_PATTERN), ...annualDurations].map(
    ({ start, end, groups }) => {
      const count = parseNumber(groups.count);
      const isInYears = groups.unit.startsWith('ano');
      let monthCount = groups.extraMonthCount ? parseNumber(groups.extraMonthCount) : 0;
      if (isInYears) monthCount += count * 12 + (groups.half ? 6 : 0);
      if (groups.unit.startsWith('mes')) monthCount += count;
      const dayCount = count * ({ dias: 1, semanas: 7 }[groups.unit] ?? 0);
      // Business days depend on each office's holidays, and half a month has no fixed length.
      const isExact = !groups.business && (isInYears || !groups.half);
      return { start, end, monthCount, dayCount, isExact };
    },
  );
}

/** 15 March 2026 plus one year is 15 March 2027. */
export function addDuration(date, { monthCount, dayCount }) {
  return addDays(addMonths(date, monthCount), dayCount);
}
