import Tinypool from 'tinypool';
import { readAnnotations } from './annotations.js';
import { fetchCorpusRevision } from './repository.js';

const WORKER_URL = new URL('search/search-worker.js', import.meta.url);

/**
 * The search index of the imported statutes. It lives in a thread of its own, so that building it
 * never blocks the API. Each import gets a new thread, which frees the memory of the previous index.
 */
export function createLegalIndex({ config, database, logger }) {
  let pool;
  let indexedRevision;
  let annotations;

  async function runTask(name, revision, input) {
    pool ??= new Tinypool({
      filename: WORKER_URL.href,
      minThreads: 1,
      maxThreads: 1,
      resourceLimits: { maxYoungGenerationSizeMb: 16 },
      workerData: { databaseUrl: config.DATABASE_URL, logLevel: logger.level },
    });
    const isStale = revision !== (indexedRevision ?? revision);
    indexedRevision = revision;
    if (isStale) await pool.recycleWorkers();
    return pool.run(input, { name });
  }

  return {
    /** See `createSearchEngine`. Resolves to null when nothing is imported. */
    async searchArticles(question) {
      const revision = await fetchCorpusRevision(database.directory);
      return revision ? runTask('searchArticles', revision, question) : null;
    },

    /** Builds the index of the latest import, so that no question has to wait for it. */
    async refreshIndex() {
      const revision = await fetchCorpusRevision(database.directory);
      if (revision) await runTask('loadIndex', revision);
    },

    async getAnnotations() {
      annotations ??= await readAnnotations();
      return annotations;
    },

    close: async () => pool?.destroy(),
  };
}
