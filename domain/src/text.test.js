import { expect, test } from 'vitest';
import {
  formatCount,
  formatFileSize,
  formatList,
  getInitials,
  normalizeText,
  uncapitalizeText,
} from './text.js';

test('normalizeText removes case, diacritics and extra spaces', () => {
  expect(normalizeText('  Peña   ÁGUILAS ')).toBe('pena aguilas');
});

test.each([
  [0, '0 días'],
  [1, '1 día'],
  [1200, '1,200 días'],
])('formatCount(%i) is "%s"', (count, expected) => {
  expect(formatCount(count, 'día', 'días')).toBe(expected);
});

test.each([
  [['Ana'], 'Ana'],
  [['Ana', 'Luis', 'Eva'], 'Ana, Luis y Eva'],
  [['Ana', 'Inés'], 'Ana e Inés'],
  [['agua', 'hielo'], 'agua y hielo'],
])('formatList(%j) is "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test.each([
  ['Uso de suelo', 'uso de suelo'],
  ['Área común', 'área común'],
  ['DRO anual', 'DRO anual'],
])('uncapitalizeText("%s") is "%s"', (text, expected) => {
  expect(uncapitalizeText(text)).toBe(expected);
});

test('formatFileSize does not round a size down to a limit', () => {
  expect(formatFileSize(25 * 1024 ** 2 + 1)).toBe('25.1 MB');
});

test('getInitials takes the first two words', () => {
  expect(getInitials('ángel Ríos Vega')).toBe('ÁR');
});
