import { randomUUID } from 'node:crypto';
import { groupRows } from '@lindero/domain/collections';
import { fetchCurrentSources } from '../repository.js';
import { computeEmbedding } from '../search/embedding.js';
import { rebuildArticleIndex } from '../search/stored-index.js';
import { findLastAmendmentDate } from './edition-date.js';
import { lockStatutes, markSourcesReplaced, upsertSources, upsertStatute } from './repository.js';
import { parseStatute } from './statute-parser.js';

/**
 * Imports `entries` (see statute-files.js) and returns `{ statutes, failures }`. A statute that
 * cannot be read keeps its stored edition and does not stop the others.
 */
export async function importStatutes(context, entries) {
  const statutes = [];
  const failures = [];
  for (const entry of entries) {
    try {
      if (statutes.some(({ slug }) => slug === entry.slug)) throw new Error('Duplicate slug');
      statutes.push(await readStatute(entry));
    } catch (error) {
      failures.push({ slug: entry.slug, reason: error.message });
    }
  }
  if (statutes.length > 0) await saveStatutes(context, statutes);
  return { statutes, failures };
}

export async function readStatute({ readText, publishedOn, lastAmendedOn, ...entry }) {
  const text = await readText();
  const { articles, repealedCount } = parseStatute(text);
  if (articles.length === 0) {
    throw new Error('No article in force found; expected lines that start like "Artículo 1."');
  }
  const dates = [publishedOn, lastAmendedOn, findLastAmendmentDate(text)].filter(Boolean);
  return { ...entry, publishedOn: dates.sort().at(-1), articles, repealedCount };
}

/** Makes `statutes` the editions in force, in one transaction. */
export function saveStatutes({ database, clock }, statutes) {
  const importFields = { revision: randomUUID(), importedAt: clock.now() };
  return database.directory.transaction().execute(async (transaction) => {
    await lockStatutes(transaction);
    for (const { slug, title, jurisdiction, publishedOn, officialUrl, articles } of statutes) {
      const edition = { title, jurisdiction, publishedOn };
      await upsertStatute(transaction, {
        ...edition,
        ...importFields,
        slug,
        officialUrl,
        articleCount: articles.length,
      });
      await replaceSources(transaction, { ...edition, statuteSlug: slug }, articles);
    }
    await rebuildArticleIndex(transaction);
  });
}

/** An article keeps its source id for as long as its text is unchanged. */
async function replaceSources(transaction, edition, articles) {
  const getWordingKey = ({ article, text }) => `${article}\n${text}`;
  const storedSources = await fetchCurrentSources(transaction, edition.statuteSlug);
  const unmatchedSources = groupRows(storedSources, getWordingKey);
  const sources = articles.map((article, position) => ({
    ...edition,
    ...article,
    id: unmatchedSources.get(getWordingKey(article))?.shift()?.id ?? randomUUID(),
    position,
    chunkEmbedding: computeEmbedding(article.text),
  }));
  await upsertSources(transaction, sources);
  const replacedIds = [...unmatchedSources.values()].flat().map((source) => source.id);
  await markSourcesReplaced(transaction, replacedIds);
}
