import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMxn, parseAmount, sumAmounts } from './money.js';

const amounts = fc.stringMatching(/^(0|[1-9]\d{0,9})\.\d{2}$/);

test.each([
  ['$12,500.5', '12500.50'],
  [' 12500 ', '12500.00'],
  ['0', '0.00'],
  ['007.', '7.00'],
  ['$ 1,200 MXN', '1200.00'],
])('parseAmount reads "%s" as %s', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each(['', '-5', '12,50', '1.234,50', '1.234', '1e5', '12345678901'])(
  'parseAmount rejects "%s"',
  (text) => {
    expect(parseAmount(text)).toBeNull();
  },
);

test('parseAmount reads back what formatMxn writes', () => {
  fc.assert(
    fc.property(amounts, (amount) => {
      expect(parseAmount(formatMxn(amount))).toBe(amount);
    }),
  );
});

test('parseAmount gives null or a canonical amount for any typed text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789$,. -') }), (text) => {
      expect(String(parseAmount(text))).toMatch(/^(null|(0|[1-9]\d*)\.\d{2})$/);
    }),
  );
});

test('sumAmounts has no floating-point error', () => {
  expect(sumAmounts(['0.10', '0.20', '9999999999.99'])).toBe('10000000000.29');
});
