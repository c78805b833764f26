import fc from 'fast-check';
import { expect, test } from 'vitest';
import { correctText } from './correct-text.js';

test.each([
  ['$3,275,OOO.oo', '$3,275,000.00'],
  ['O1/1O/2O26', '01/10/2026'],
  ['Pis0 8', 'Piso 8'],
  ['FOLI0 12', 'FOLIO 12'],
  ['dep6sito', 'depósito'],
  ['UBICACI6N', 'UBICACIÓN'],
  ['LlCENCIA', 'LICENCIA'],
])('corrects %s to %s', (text, expectedText) => {
  expect(correctText(text)).toBe(expectedText);
});

test.each([
  '1o. de marzo',
  '1o/03/2026',
  'O-1050',
  'O1050',
  '3 o 4',
  'NO-26-7715',
  'No.20',
  'PCN071102H51',
  'LMF-ABC0-26',
  'local6',
  'el6de marzo',
  'Total0.00',
  'DEClARA',
  'CALlE',
])('leaves %s unchanged', (text) => {
  expect(correctText(text)).toBe(text);
});

test('changes only the characters that the model confuses', () => {
  const maskConfusions = (text) => text.replace(/[0Oo6óÓIl]/g, '?');

  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0Oo61lINCais .,/') }), (text) => {
      expect(maskConfusions(correctText(text))).toBe(maskConfusions(text));
    }),
  );
});
