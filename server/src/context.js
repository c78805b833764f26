import { createDatabase } from './adapters/database.js';
import { createJobQueue } from './adapters/job-queue.js';
import { migrateDatabase } from './adapters/migrations.js';
import { createStorage } from './adapters/storage.js';
import { JOB_DEFINITIONS } from './job-definitions.js';
import { createLegalIndex } from './modules/legal/legal-index.js';
import { createPortfolioCache } from './modules/sync/portfolio-cache.js';

/** Migrates the database and returns the dependencies that every service and job receives. */
export async function createContext({ config, logger, clock, classifier, mailer, pushSender }) {
  await migrateDatabase(config.DATABASE_URL);
  const database = await createDatabase(config.DATABASE_URL, logger);
  const jobQueue = await createJobQueue({
    databaseUrl: config.DATABASE_URL,
    jobDefinitions: JOB_DEFINITIONS,
    logger,
  });
  const storage = createStorage(config.STORAGE_DIRECTORY);
  const portfolioCache = createPortfolioCache({ database, clock });
  const legalIndex = createLegalIndex({ config, database, logger });
  return {
    config,
    logger,
    clock,
    classifier,
    mailer,
    pushSender,
    database,
    jobQueue,
    storage,
    portfolioCache,
    legalIndex,
  };
}

export async function closeContext({ jobQueue, classifier, legalIndex, database }) {
  await jobQueue.close();
  await classifier.close();
  await legalIndex.close();
  await database.close();
}
