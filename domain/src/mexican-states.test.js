import { expect, test } from 'vitest';
import { findStateName, STATE_NAMES } from './mexican-states.js';

test('there are 32 states', () => {
  expect(STATE_NAMES).toHaveLength(32);
});

test.each([
  ['N.L.', 'Nuevo León'],
  ['EDO. DE MEX.', 'Estado de México'],
  ['d.f.', 'Ciudad de México'],
  ['queretaro', 'Querétaro'],
  ['Texas', null],
])('findStateName("%s") is %s', (text, expected) => {
  expect(findStateName(text)).toBe(expected);
});
