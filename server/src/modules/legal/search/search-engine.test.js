import { STATE_NAMES } from '@lindero/domain/mexican-states';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildArticleIndex } from './article-index.js';
import { computeEmbedding } from './embedding.js';
import { createSearchEngine } from './search-engine.js';

const ARTICLE_TEXT = 'El banco informará la tasa del crédito hipotecario antes de cancelarlo.';

const searchArticles = await createSearchEngine(
  await buildArticleIndex({
    statutes: [{ slug: 'ley', title: 'Ley de Préstamos', jurisdiction: 'federal', aliases: [] }],
    fetchSources: () => [
      {
        id: 'source',
        article: '1',
        headings: [],
        text: ARTICLE_TEXT,
        chunkEmbedding: computeEmbedding(ARTICLE_TEXT),
      },
    ],
    annotations: new Map(),
  }),
);

test('a request for advice does not match an article that shares its words', () => {
  const { matches } = searchArticles({
    text: '¿Qué banco informa la mejor tasa de crédito hipotecario?',
  });

  expect(matches).toEqual([]);
});

test('the same words match the article when they ask for no advice', () => {
  const { matches } = searchArticles({
    text: '¿Qué banco informa la tasa de crédito hipotecario?',
  });

  expect(matches).toMatchObject([{ sourceId: 'source' }]);
});

test('malformed text does not throw, in any jurisdiction', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'art.',
      'el',
      'bis',
      '-',
      'de la',
      'reglamento',
      'ley de préstamos',
      'tasa',
      'D.F.',
    ),
    fc.nat(3),
    fc.string({ unit: 'grapheme' }),
  );
  const anyJurisdiction = fc.option(fc.constantFrom('federal', ...STATE_NAMES));
  fc.assert(
    fc.property(fc.array(fragment), anyJurisdiction, (fragments, jurisdiction) => {
      expect(() => searchArticles({ text: fragments.join(' '), jurisdiction })).not.toThrow();
    }),
    { numRuns: 300 },
  );
});
