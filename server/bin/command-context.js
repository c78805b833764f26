import { systemClock } from '../src/adapters/clock.js';
import { createDatabase } from '../src/adapters/database.js';
import { createLogger } from '../src/adapters/logger.js';
import { migrateDatabase } from '../src/adapters/migrations.js';
import { parseConfig } from '../src/config.js';

/**
 * Calls `callback({ config, logger, clock, database })` on the migrated database. Requires
 * DATABASE_URL and `variableNames`.
 */
export async function withCommandContext(variableNames, callback) {
  const config = parseConfig(process.env, ['DATABASE_URL', ...variableNames]);
  const logger = createLogger('warn');
  await migrateDatabase(config.DATABASE_URL);
  const database = await createDatabase(config.DATABASE_URL, logger);
  try {
    return await callback({ config, logger, clock: systemClock, database });
  } finally {
    await database.close();
  }
}
