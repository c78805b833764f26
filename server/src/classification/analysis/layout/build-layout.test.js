import { expect, test } from 'vitest';
import { buildLayout } from './build-layout.js';

function buildPageText(runs) {
  const lines = runs.map((run) => ({
    ...run,
    width: 5 * run.text.length,
    height: 12,
    confidence: 1,
  }));
  return buildLayout([{ width: 612, height: 792, source: 'text', lines }]).text;
}

test('joins a short caption that wraps beside its value', () => {
  const text = buildPageText([
    { text: 'Ubicación', x: 0, y: 0 },
    { text: 'Calle Roble 88', x: 100, y: 7 },
    { text: 'asegurada', x: 0, y: 14 },
  ]);

  expect(text).toBe('Ubicación asegurada\nCalle Roble 88');
});

test('ignores the text of a page beyond its length limit', () => {
  const runs = Array.from({ length: 40 }, (_, index) => ({
    text: 'texto '.repeat(80),
    x: 0,
    y: 14 * index,
  }));

  expect(buildPageText([...runs, { text: 'Final', x: 0, y: 600 }])).not.toContain('Final');
});
