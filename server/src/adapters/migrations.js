import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { ConfigError } from '../config.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 5000;

/** Returns a connected pg.Client, or throws a ConfigError that names DATABASE_URL. */
export async function connectClient(databaseUrl) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new ConfigError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). ` +
        'Set DATABASE_URL to postgresql://USER:PASSWORD@HOST:5432/DATABASE.',
    );
  }
}

/** Applies the pending migrations in one transaction. Concurrent callers wait for each other. */
export async function migrateDatabase(databaseUrl) {
  const client = await connectClient(databaseUrl);
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    await client.end();
  }
}
