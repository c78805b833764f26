import { formatInteger } from '@lindero/domain/text';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { combineNumbers, splitWords } from './words.js';

const readWords = (text) => combineNumbers(splitWords(text)).join(' ');

test.each([
  ['cuarenta y cinco días', '45 dias'],
  ['ciento veinte mil quinientos', '120500'],
  ['1.5 millones', '1500000'],
  ['medio millón', '500000'],
  ['50k', '50000'],
  ['entre treinta y sesenta', 'entre 30 y 60'],
])('reads "%s" as "%s"', (text, expectedWords) => {
  expect(readWords(text)).toBe(expectedWords);
});

test('writes out an abbreviation and ignores its period', () => {
  expect(readWords('docs de la Suc. Niza')).toBe('documentos de la sucursal niza');
});

test('reads any integer with thousands separators as one number', () => {
  fc.assert(
    fc.property(fc.nat(), (integer) => {
      expect(readWords(formatInteger(integer))).toBe(String(integer));
    }),
  );
});
