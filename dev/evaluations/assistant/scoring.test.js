import { expect, test } from 'vitest';
import { scoreAnswer } from './scoring.js';

const REFUSAL = { text: 'No encontré información en tu portafolio', propertyKeys: [] };
const ANY_ANSWER = { propertyKeys: null, textIncludes: [], noData: false };

test.each([
  ['Hay 3 inmuebles.', 'correct'],
  ['Son 3.', 'correct'],
  ['Hay 13 inmuebles.', 'wrong'],
  ['Suman $3,290.00.', 'wrong'],
])('scores "%s" as %s when the text must include the number 3', (text, expectedVerdict) => {
  expect(scoreAnswer({ text, propertyKeys: [] }, { ...ANY_ANSWER, textIncludes: ['3'] })).toBe(
    expectedVerdict,
  );
});

test('scores an answer with an extra chip as wrong', () => {
  const answer = { text: 'Hay 2 inmuebles.', propertyKeys: ['niza', 'paz'] };

  expect(scoreAnswer(answer, { ...ANY_ANSWER, propertyKeys: ['niza'] })).toBe('wrong');
});

test('scores the refusal of an answerable question as refused', () => {
  expect(scoreAnswer(REFUSAL, ANY_ANSWER)).toBe('refused');
});

test('scores an answer to an unanswerable question as wrong', () => {
  expect(
    scoreAnswer({ text: 'Hay 2 inmuebles.', propertyKeys: [] }, { ...ANY_ANSWER, noData: true }),
  ).toBe('wrong');
});
