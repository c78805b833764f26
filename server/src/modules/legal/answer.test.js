import { expect, test } from 'vitest';
import { composeAnswer } from './answer.js';

function composeText({ source, summary = null, isScoped = true }) {
  return composeAnswer({
    citations: [
      { label: 'Ley, artículo 7', publishedOn: '2020-03-01', excerpt: 'Texto.', summary },
    ],
    sources: [{ article: '7', headings: [], jurisdiction: 'federal', ...source }],
    result: { isScoped, isLookup: false, missingStates: [] },
  }).text;
}

test('a summary is marked as automatic, above the passage', () => {
  expect(composeText({ summary: 'En breve.' })).toContain(
    'Resumen automático: En breve.\n«Texto.»',
  );
});

test('an answer warns of text that a court invalidated', () => {
  expect(composeText({ source: { hasVoidedText: true } })).toContain(
    'La Suprema Corte invalidó parte del artículo 7',
  );
});

test("an answer with one state's law asks for the state when none was given", () => {
  expect(composeText({ source: { jurisdiction: 'Jalisco' }, isScoped: false })).toContain(
    'Cada estado tiene sus propias reglas',
  );
});
