import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getToday,
  isCalendarDate,
} from './calendar-dates.js';

const dayCounts = fc.integer({ min: -20_000, max: 20_000 });
const dates = dayCounts.map((dayCount) => addDays('2027-01-08', dayCount));

test.each([
  ['2027-01-09T05:59:59Z', '2027-01-08'],
  ['2027-01-09T06:00:00Z', '2027-01-09'],
])('today at %s is %s in Mexico City', (instant, expected) => {
  expect(getToday(new Date(instant))).toBe(expected);
});

test.each(['2027-02-29', '2027-13-01', '2027-00-10', '27-01-08', '2027-01-08T00:00'])(
  '%s is not a calendar date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test('addMonths clamps the day to the end of a shorter month', () => {
  expect(addMonths('2027-12-31', 2)).toBe('2028-02-29');
});

test('countDaysBetween undoes addDays', () => {
  fc.assert(
    fc.property(dates, dayCounts, (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

test('addMonths always gives a date that exists', () => {
  fc.assert(
    fc.property(dates, fc.integer({ min: -600, max: 600 }), (date, monthCount) => {
      expect(isCalendarDate(addMonths(date, monthCount))).toBe(true);
    }),
  );
});
