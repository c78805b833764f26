import { indexById } from '@lindero/domain/collections';
import { FEDERAL_JURISDICTION } from '@lindero/domain/legal';
import { recordExchange } from '../chat/service.js';
import { findSummary } from './annotations.js';
import { composeAnswer } from './answer.js';
import { buildCitation, selectDistinctSources } from './citations.js';
import { fetchSource, fetchSources, fetchStatutes, findSourceLink } from './repository.js';

export async function answerLegalQuestion(context, actor, question) {
  const result = await context.legalIndex.searchArticles(question);
  const sources = selectDistinctSources(await fetchMatchedSources(context, result?.matches ?? []));
  const answer = composeAnswer({ citations: sources.map(buildCitation), sources, result });
  return recordExchange(context, actor, { channel: 'legal', question: question.text, answer });
}

export async function getSource({ database: { directory }, legalIndex }, sourceId) {
  const source = await fetchSource(directory, sourceId);
  const replacement = source.isReplaced
    ? await findSourceLink(directory, source.statuteSlug, { article: source.article })
    : undefined;
  // The position of a replaced text belongs to an earlier edition.
  const position = source.isReplaced ? replacement?.position : source.position;
  const [previous, next] = await findAdjacentSources(directory, source.statuteSlug, position);
  return {
    ...source,
    summary: findSummary(await legalIndex.getAnnotations(), source),
    previous: previous ?? null,
    next: next ?? null,
    replacement: replacement ?? null,
  };
}

/** Lists the federal statutes and then each state's, by title. */
export async function listStatutes({ database }) {
  const isFederal = (statute) => statute.jurisdiction === FEDERAL_JURISDICTION;
  const statutes = await fetchStatutes(database.directory);
  statutes.sort(
    (first, second) =>
      isFederal(second) - isFederal(first) ||
      first.jurisdiction.localeCompare(second.jurisdiction, 'es') ||
      first.title.localeCompare(second.title, 'es'),
  );
  return { items: statutes, nextCursor: null };
}

async function fetchMatchedSources({ database, legalIndex }, matches) {
  const sourceIds = matches.map((match) => match.sourceId);
  const sourcesById = indexById(await fetchSources(database.directory, sourceIds));
  const annotations = await legalIndex.getAnnotations();
  return matches.map((match) => {
    const source = sourcesById.get(match.sourceId);
    return { ...source, ...match, summary: findSummary(annotations, source) };
  });
}

async function findAdjacentSources(directory, statuteSlug, position) {
  if (position === undefined) return [];
  return Promise.all([
    findSourceLink(directory, statuteSlug, { position: position - 1 }),
    findSourceLink(directory, statuteSlug, { position: position + 1 }),
  ]);
}
