/** The entry point of the thread that holds the search index. */
import Tinypool from 'tinypool';
import { createDatabase } from '../../../adapters/database.js';
import { createLogger } from '../../../adapters/logger.js';
import { createSearchEngine } from './search-engine.js';
import { loadArticleIndex } from './stored-index.js';

let searchEngine;
let loadedRevision;

export async function loadIndex({ revision }) {
  if (revision === loadedRevision) return;
  const { databaseUrl, logLevel } = Tinypool.workerData;
  const database = await createDatabase(databaseUrl, createLogger(logLevel));
  try {
    searchEngine = await createSearchEngine(await loadArticleIndex(database.directory));
    loadedRevision = revision;
  } finally {
    await database.close();
  }
}

export async function searchArticles({ revision, question }) {
  await loadIndex({ revision });
  return searchEngine(question);
}
