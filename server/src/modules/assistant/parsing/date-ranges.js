/**
 * A period is `{ future, past }`: the date range that it means in each tense. "En marzo" differs
 * between "vencen" and "vencieron". A range is `{ from, to }`, inclusive; a missing end is open.
 */
import {
  addDays,
  addMonths,
  isCalendarDate,
  splitCalendarDate,
} from '@lindero/domain/calendar-dates';
import { selectTerms } from './terms.js';

export const DAYS_PER_UNIT = {
  dia: 1,
  semana: 7,
  quincena: 15,
  mes: 30,
  bimestre: 60,
  trimestre: 90,
  semestre: 180,
  ano: 365,
};
const MONTHS_PER_UNIT = { mes: 1, bimestre: 2, trimestre: 3, semestre: 6, ano: 12 };

export function isInDateRange(date, { from = date, to = date }) {
  return from <= date && date <= to;
}

/** Returns the range of the clause's period, in the tense of its verb, or undefined. */
export function readDateRange(terms, { isPast, today }) {
  const ranges = selectTerms(terms, 'period').map((term) => term.value[isPast ? 'past' : 'future']);
  if (ranges.length === 0) return undefined;
  const { from, to } = ranges[0];
  // What "vence este año" has not expired yet, but "los últimos 7 días" are past in any tense.
  const endsToday = from !== undefined && from < today && to === today;
  const startsToday = !isPast && !endsToday && isInDateRange(today, { from, to });
  return { from: startsToday ? today : from, to };
}

export function createFixedPeriod(range) {
  return { future: range, past: range };
}

/** Returns null for an impossible `date`. */
export function createDayPeriod(date) {
  return isCalendarDate(date) ? createFixedPeriod({ from: date, to: date }) : null;
}

/** The days from `nearDayCount` to `farDayCount` away from today, in either direction. */
export function createTensePeriod(nearDayCount, farDayCount, today) {
  const getFarDate = (sign) =>
    farDayCount === undefined ? undefined : addDays(today, sign * farDayCount);
  return {
    future: { from: addDays(today, nearDayCount), to: getFarDate(1) },
    past: { from: getFarDate(-1), to: addDays(today, -nearDayCount) },
  };
}

/** The calendar `unit` that is `offset` units after the one that contains `date`. */
export function createUnitPeriod(unit, offset, date) {
  const monthCount = MONTHS_PER_UNIT[unit];
  if (!monthCount) {
    const daysSinceMonday = unit === 'semana' ? (new Date(date).getUTCDay() + 6) % 7 : 0;
    const from = addDays(date, offset * DAYS_PER_UNIT[unit] - daysSinceMonday);
    return createFixedPeriod({ from, to: addDays(from, DAYS_PER_UNIT[unit] - 1) });
  }
  const { year, month } = splitCalendarDate(date);
  const unitIndex = Math.floor((month - 1) / monthCount) + offset;
  const from = addMonths(`${year}-01-01`, unitIndex * monthCount);
  return createFixedPeriod({ from, to: addDays(addMonths(from, monthCount), -1) });
}
