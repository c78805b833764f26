import Tinypool from 'tinypool';
import { readAnnotations } from './annotations.js';
import { fetchCorpusRevision } from './repository.js';

const WORKER_URL = new URL('search/search-worker.js', import.meta.url);
// With the default limits, V8 lets garbage grow to several times the size of the index.
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 16, maxOldGenerationSizeMb: 1024 };

/**
 * The search index of the imported statutes. It lives in a thread of its own, so that loading,
 * rebuilding or searching it never blocks the API.
 */
export function createLegalIndex({ config, database, logger }) {
  let pool;
  let annotations;

  function runTask(name, input) {
    pool ??= createPool(config, logger);
    return pool.run(input, { name });
  }

  return {
    /** See `createSearchEngine`. Resolves to null when nothing is imported. */
    async searchArticles(question) {
      const revision = await fetchCorpusRevision(database.directory);
      return revision ? runTask('searchArticles', { revision, question }) : null;
    },

    /** Loads the index of the latest import ahead of the next question. */
    async refreshIndex() {
      const revision = await fetchCorpusRevision(database.directory);
      if (revision) await runTask('loadIndex', { revision });
    },

    async getAnnotations() {
      annotations ??= await readAnnotations();
      return annotations;
    },

    close: async () => pool?.destroy(),
  };
}

function createPool(config, logger) {
  const pool = new Tinypool({
    filename: WORKER_URL.href,
    minThreads: 1,
    maxThreads: 1,
    resourceLimits: HEAP_LIMITS,
    workerData: { databaseUrl: config.DATABASE_URL, logLevel: logger.level },
  });
  // Without a listener, a thread that fails between tasks terminates the process.
  pool.on('error', (error) => logger.error({ err: error }, 'Legal search thread failed'));
  return pool;
}
