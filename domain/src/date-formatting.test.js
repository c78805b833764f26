import { expect, test } from 'vitest';
import {
  formatDateTime,
  formatElapsedTime,
  formatExpiry,
  formatLongDate,
} from './date-formatting.js';

test('formatLongDate spells the month', () => {
  expect(formatLongDate('2027-09-01')).toBe('1 de septiembre de 2027');
});

test('formatDateTime uses the time of Mexico City', () => {
  expect(formatDateTime('2027-01-09T02:05:00Z')).toBe('8 ene 2027, 20:05');
});

test.each([
  [null, 'No vence'],
  ['2027-01-08', 'Vence hoy'],
  ['2027-01-09', 'Vence mañana'],
  ['2027-01-28', 'Vence en 20 días'],
  ['2027-01-07', 'Venció ayer'],
  ['2026-12-27', 'Venció hace 12 días'],
])('formatExpiry(%s) is "%s"', (expiresOn, expected) => {
  expect(formatExpiry(expiresOn, '2027-01-08')).toBe(expected);
});

test.each([
  ['2027-01-08T17:59:30Z', 'ahora'],
  ['2027-01-08T17:55:00Z', 'hace 5 min'],
  ['2027-01-08T15:30:00Z', 'hace 2 h'],
  ['2027-01-08T03:00:00Z', 'ayer'],
  ['2026-12-20T18:00:00Z', '20 dic 2026'],
])('formatElapsedTime(%s) is "%s"', (instant, expected) => {
  expect(formatElapsedTime(instant, '2027-01-08T18:00:00Z')).toBe(expected);
});
