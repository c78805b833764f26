import { expect, test } from 'vitest';
import { formatExtractedValue, getAmountLabel } from './document-fields.js';

test.each([
  ['amountMxn', '48316.00', '$48,316.00'],
  ['startsOn', '2027-01-06', '6 ene 2027'],
  ['referenceNumber', '48316.00', '48316.00'],
])('formats %s %s as %s', (key, value, expected) => {
  expect(formatExtractedValue(key, value)).toBe(expected);
});

test.each([
  ['deposit', 'dos meses'],
  ['startsOn', 'a la entrega'],
  ['unknownKey', 'texto'],
])('returns free text in %s unchanged', (key, value) => {
  expect(formatExtractedValue(key, value)).toBe(value);
});

test('labels the amount by document type', () => {
  expect(getAmountLabel('contrato_arrendamiento')).toBe('Renta mensual');
  expect(getAmountLabel(null)).toBe('Importe');
});
