import { expect, test } from 'vitest';
import {
  computeFingerprint,
  findSummary,
  getAnnotationKey,
  readAnnotations,
} from './annotations.js';
import { readDataFile } from './data-files.js';

const source = { statuteSlug: 'codigo', article: '5', text: 'La renta sube hasta 1.5% al año.' };
const annotations = new Map([
  [getAnnotationKey(source), { summary: 'Resumen', fingerprint: computeFingerprint(source.text) }],
]);

test('shows a summary for the same wording in another layout', () => {
  const text = 'La  renta sube\nhasta 1.5 % al año';

  expect(findSummary(annotations, { ...source, text })).toBe('Resumen');
});

test('hides a summary once the wording changes', () => {
  const text = 'La renta sube hasta 15% al año.';

  expect(findSummary(annotations, { ...source, text })).toBeNull();
});

test('hides a summary from an identical article of another statute', () => {
  expect(findSummary(annotations, { ...source, statuteSlug: 'otro-codigo' })).toBeNull();
});

test('every shipped annotation has a fingerprint and a statute in the catalog', async () => {
  const slugs = (await readDataFile('catalog.json')).map((statute) => statute.slug);

  const incompleteKeys = [...(await readAnnotations()).values()]
    .filter(({ fingerprint, statuteSlug }) => !fingerprint || !slugs.includes(statuteSlug))
    .map(getAnnotationKey);

  expect(incompleteKeys).toEqual([]);
});
