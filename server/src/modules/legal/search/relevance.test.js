import { expect, test } from 'vitest';
import { buildArticleIndex } from './article-index.js';
import { createConceptBuilder } from './concepts.js';
import { computeEmbedding } from './embedding.js';
import { findRelevantArticles } from './relevance.js';
import { extractTerms } from './terms.js';

const TEXTS_BY_SLUG = {
  annotated: 'El arrendatario responde del incendio de la finca, salvo caso fortuito.',
  similar: 'El arrendatario responde del incendio de la finca, salvo caso fortuito probado.',
  unrelated: 'El arrendatario pagará la renta por meses vencidos.',
};

const index = await buildArticleIndex({
  statutes: Object.keys(TEXTS_BY_SLUG).map((slug) => ({ slug, title: 'Código' })),
  fetchSources(slug) {
    const text = TEXTS_BY_SLUG[slug];
    return [
      {
        id: slug,
        statuteSlug: slug,
        article: '1',
        headings: [],
        text,
        chunkEmbedding: computeEmbedding(text),
      },
    ];
  },
  annotations: new Map([['annotated/1', { summary: '', questions: ['Se quemó el local'] }]]),
});
const buildConcepts = createConceptBuilder([], {
  correctSpelling: (term) => term,
  getTermWeight: () => 1,
});

function getCoverages(question) {
  const matches = findRelevantArticles(index, buildConcepts(extractTerms(question)));
  return Object.fromEntries(matches.map(({ article, coverage }) => [article.sourceId, coverage]));
}

test('an annotation retrieves an article that shares no word with the question', () => {
  expect(getCoverages('local quemado')).toEqual({ annotated: 1 });
});

test('an annotation also counts for a near-identical article of another statute', () => {
  expect(getCoverages('el arrendatario lo quemó')).toEqual({
    annotated: 1,
    similar: 1,
    unrelated: 0.5,
  });
});
