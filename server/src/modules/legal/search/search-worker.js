/** The entry point of the thread that holds the search index. */
import Tinypool from 'tinypool';
import { createDatabase } from '../../../adapters/database.js';
import { createLogger } from '../../../adapters/logger.js';
import { readAnnotations } from '../annotations.js';
import { fetchCurrentSources, fetchStatutes } from '../repository.js';
import { createSearchEngine } from './search-engine.js';

let searchEngine;

export async function loadIndex() {
  searchEngine ??= await readSearchEngine();
}

export async function searchArticles(question) {
  await loadIndex();
  return searchEngine(question);
}

async function readSearchEngine() {
  const { databaseUrl, logLevel } = Tinypool.workerData;
  const database = await createDatabase(databaseUrl, createLogger(logLevel));
  try {
    return await createSearchEngine({
      statutes: await fetchStatutes(database.directory),
      fetchSources: (slug) => fetchCurrentSources(database.directory, slug),
      annotations: await readAnnotations(),
    });
  } finally {
    await database.close();
  }
}
