import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitPassages } from './passages.js';

const articleTexts = fc
  .array(fc.constantFrom('renta', ' ', '. La', '; ', ':\n', '\n'), { maxLength: 1500, size: 'max' })
  .map((parts) => parts.join(''));

const getPassageTexts = (text) =>
  splitPassages(text).map(({ start, end }) => text.slice(start, end));

test('the passages of an article add up to its text', () => {
  fc.assert(
    fc.property(articleTexts, (text) => {
      expect(getPassageTexts(text).join('')).toBe(text);
    }),
  );
});

test('no passage exceeds 900 characters', () => {
  fc.assert(
    fc.property(articleTexts, (text) => {
      for (const passage of getPassageTexts(text)) expect(passage.length).toBeLessThanOrEqual(900);
    }),
  );
});

test('a passage ends with a paragraph when one fits', () => {
  const paragraph = 'La renta se paga. '.repeat(30).trim();

  expect(getPassageTexts(`${paragraph}\n${paragraph}`)[0]).toBe(paragraph);
});
