import { buildCalendarDate } from '@lindero/domain/calendar-dates';
import { findNumberedPeriods } from '../parsers/periods.js';
import { findMatches } from '../parsers/phrases.js';
import { isInCell } from './period-labels.js';

const BIMESTERS_PER_YEAR = 6;
const QUARTERS_PER_YEAR = 4;
const PERIOD_UNITS = [
  { monthCount: 1, pattern: /\bmes(?:es)?\b|mensual/g },
  { monthCount: 2, pattern: /\bbim|20\d\d-b\d/g },
  { monthCount: 3, pattern: /\btrim/g },
  { monthCount: 6, pattern: /semestr/g },
];

/**
 * Finds periods such as "06/2026", which is a bimester, a month or a quarter by the unit that the
 * receipt names. Each has its `lastMonth`, which is a guess when it `isAmbiguous`.
 */
export function findUnitlessPeriods(layout, foldedText, { issueDate, definition }) {
  const namedUnits = PERIOD_UNITS.filter(({ pattern }) =>
    findMatches(foldedText, pattern).some((span) => isInCell(layout, span)),
  );
  const receipt = {
    namedMonthCount: namedUnits[0]?.monthCount,
    mentionsAnnualPayment: foldedText.includes('anual'),
    issueDate,
  };
  const inferMonthCount = (period) => {
    if (period.index > BIMESTERS_PER_YEAR) return 1;
    if (namedUnits.length > 1) return undefined;
    return definition.isAnnualByDefault
      ? inferTaxMonthCount(period, receipt)
      : inferWaterMonthCount(period, receipt);
  };
  const usualMonthCount = definition.isAnnualByDefault ? 2 : 1;
  return findNumberedPeriods(foldedText).map((period) => {
    const monthCount = inferMonthCount(period);
    const lastMonth = period.index * (monthCount ?? usualMonthCount);
    return { ...period, lastMonth, isUnitless: true, isAmbiguous: monthCount === undefined };
  });
}

function inferTaxMonthCount({ index }, { namedMonthCount }) {
  // A fifth or sixth period cannot be a quarter.
  if (!namedMonthCount) return index > QUARTERS_PER_YEAR ? 2 : undefined;
  // A tax receipt also counts its surcharges in months.
  return namedMonthCount > 1 && namedMonthCount * index <= 12 ? namedMonthCount : undefined;
}

/** Water is billed by month or bimester, and a bimester cannot lie in the future. */
function inferWaterMonthCount(
  { year, index },
  { namedMonthCount, mentionsAnnualPayment, issueDate },
) {
  if ([1, 2].includes(namedMonthCount)) return namedMonthCount;
  if (!issueDate || mentionsAnnualPayment) return undefined;
  return buildCalendarDate({ year, month: 2 * index - 1, day: 1 }) > issueDate.date ? 1 : undefined;
}
