/** The child process of organization-service.js. Writes the ZIP of `orgId` to standard output. */
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { systemClock } from '../../adapters/clock.js';
import { createDatabase } from '../../adapters/database.js';
import { createLogger } from '../../adapters/logger.js';
import { createStorage } from '../../adapters/storage.js';
import { parseConfig } from '../../config.js';
import { createOrganizationZip } from './organization-zip.js';

const [orgId] = process.argv.slice(2);
const config = parseConfig(process.env, ['DATABASE_URL', 'STORAGE_DIRECTORY', 'LOG_LEVEL']);
const logger = createLogger(config.LOG_LEVEL, process.stderr);

try {
  const database = await createDatabase(config.DATABASE_URL, logger);
  const storage = createStorage(config.STORAGE_DIRECTORY);
  const context = { logger, database, storage, clock: systemClock };
  // zip-stream emits each header field separately. Iterating joins them into fewer writes.
  await pipeline(Readable.from(createOrganizationZip(context, orgId)), process.stdout);
  await database.close();
} catch (error) {
  logger.error({ err: error, orgId }, 'Organization export failed');
  process.exit(1);
}
