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
