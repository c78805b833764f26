import { addDays } from '@lindero/domain/calendar-dates';
import { MONTH_NAMES } from '@lindero/domain/date-formatting';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findPeriod } from './periods.js';

const TODAY = '2027-01-08';
const anyDate = fc.nat(3000).map((dayCount) => addDays(TODAY, dayCount));

function readPeriod(text, today = TODAY) {
  return findPeriod(text.split(' '), 0, today).value[0].value;
}

test.each([
  ['proximas 2 semanas', 'future', TODAY, '2027-01-22'],
  ['mes y medio', 'future', TODAY, '2027-02-22'],
  ['en el proximo mes', 'future', TODAY, '2027-02-07'],
  ['mes que entra', 'future', '2027-02-01', '2027-02-28'],
  ['este ano', 'future', '2027-01-01', '2027-12-31'],
  ['antes del 15 de marzo', 'future', undefined, '2027-03-14'],
  ['marzo y abril', 'future', '2027-03-01', '2027-04-30'],
  ['mas de 90 dias', 'past', undefined, '2026-10-09'],
  ['semana pasada', 'past', '2026-12-28', '2027-01-03'],
])('reads "%s" in the %s as %s to %s', (text, tense, from, to) => {
  expect(readPeriod(text)[tense]).toEqual({ from, to });
});

test('"próximos N días" runs from today through N days later', () => {
  fc.assert(
    fc.property(anyDate, fc.nat(999), (today, dayCount) => {
      expect(readPeriod(`proximos ${dayCount} dias`, today).future).toEqual({
        from: today,
        to: addDays(today, dayCount),
      });
    }),
  );
});

test('a month without a year has not ended in the future tense, and has begun in the past', () => {
  fc.assert(
    fc.property(anyDate, fc.constantFrom(...MONTH_NAMES), (today, monthName) => {
      const { future, past } = readPeriod(monthName, today);
      expect([future.to >= today, past.from <= today]).toEqual([true, true]);
    }),
  );
});
