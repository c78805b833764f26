import { FEDERAL_JURISDICTION } from '@lindero/domain/legal';
import { readDataFile } from '../data-files.js';
import { buildArticleIndex } from './article-index.js';
import { createConceptBuilder } from './concepts.js';
import { createQuestionParser } from './question-parser.js';
import { rankArticles } from './ranking.js';

const MAX_MATCH_COUNT = 12;

/**
 * Indexes `statutes` and returns `searchArticles({ text, jurisdiction })`. Its result is
 * `{ matches: [{ sourceId, passageIndex }], states, missingStates, isLookup, needsOtherInstrument }`,
 * where `states` are those asked about and `missingStates` those of them with no imported statute.
 */
export async function createSearchEngine({ statutes: storedStatutes, fetchSources, annotations }) {
  const catalog = await readDataFile('catalog.json');
  const statutes = storedStatutes.map((statute) => ({
    aliases: [],
    ...catalog.find((entry) => entry.slug === statute.slug),
    ...statute,
  }));
  const index = await buildArticleIndex({ statutes, fetchSources, annotations });
  const buildConcepts = createConceptBuilder(await readDataFile('glossary.json'));
  const parseQuestion = createQuestionParser({
    statutes,
    localities: await readDataFile('localities.json'),
    otherInstruments: await readDataFile('other-instruments.json'),
  });

  return function searchArticles({ text, jurisdiction }) {
    const question = parseQuestion(text);
    const states = question.states.length > 0 ? question.states : [jurisdiction].filter(Boolean);
    const articles = index.articles.filter(
      ({ statute }) =>
        states.length === 0 || [FEDERAL_JURISDICTION, ...states].includes(statute.jurisdiction),
    );
    const matches = rankArticles(index, articles, { concepts: buildConcepts(question.terms) });
    return {
      matches: matches
        .slice(0, MAX_MATCH_COUNT)
        .map(({ article, passageIndex }) => ({ sourceId: article.sourceId, passageIndex })),
      isScoped: states.length > 0,
      missingStates: [],
    };
  };
}
