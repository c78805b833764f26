import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findSnippet, listCompletions, splitSearchWords } from './text-search.js';

const FILLER = 'texto '.repeat(40);

test.each([
  ['arrendami', 'arrendamiento'],
  ['autorizacion', 'autorizaciones'],
])('"%s" is completed to "%s"', (word, expected) => {
  expect(listCompletions(word)).toContain(expected);
});

test('a snippet quotes the word itself, not a longer one that contains it', () => {
  expect(findSnippet(`paraguas ${FILLER}agua`, ['agua'])).toMatch(/texto agua$/);
});

test('a snippet quotes another word with the same stem', () => {
  expect(findSnippet(`${FILLER}arrendador`, ['arrendamiento'])).toMatch(/texto arrendador$/);
});

test('a snippet is a part of its passage for any text and query', () => {
  const texts = fc.string({
    unit: fc.oneof(fc.constantFrom(...' a(\\['), fc.string({ unit: 'grapheme' })),
  });
  fc.assert(
    fc.property(texts, texts, (passage, query) => {
      const snippet = findSnippet(passage, splitSearchWords(query));

      expect(passage.replace(/\s+/g, ' ')).toContain(snippet.replace(/^…|…$/g, ''));
    }),
  );
});
