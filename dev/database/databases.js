import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { connectClient } from '@lindero/server/adapters/migrations';
import { ConfigError, parseConfig } from '@lindero/server/config';
import pg from 'pg';

const ENV_FILE_PATH = fileURLToPath(new URL('../../.env', import.meta.url));

/** Returns DATABASE_URL from the environment or from `.env`, or else a local default. */
export function getDevelopmentDatabaseUrl() {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  const defaultUrl = `postgresql://${userInfo().username}@localhost:5432/lindero_dev`;
  return parseConfig({ DATABASE_URL: defaultUrl, ...process.env }, ['DATABASE_URL']).DATABASE_URL;
}

export function createDatabaseIfAbsent(databaseUrl) {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return withMaintenanceClient(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount > 0) return;
    await fetchLoginRole(client);
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  });
}

/**
 * Creates an empty database and returns `{ databaseUrl, dropDatabase }`. Its login is never a
 * superuser: when DATABASE_URL has one, a temporary role owns the database.
 */
export function createTemporaryDatabase() {
  const name = `lindero_test_${randomUUID().replaceAll('-', '')}`;
  const url = buildDatabaseUrl(name);
  return withMaintenanceClient(async (client) => {
    const { isSuperuser } = await fetchLoginRole(client);
    await client.query(`create database ${name} template template0 encoding 'UTF8'`);
    if (isSuperuser) {
      Object.assign(url, { username: name, password: randomUUID() });
      await client.query(`create role ${name} login password '${url.password}'`);
      await client.query(`alter database ${name} owner to ${name}`);
    }
    return { databaseUrl: url.href, dropDatabase: () => dropTemporaryDatabase(name, isSuperuser) };
  });
}

/** Throws a ConfigError unless DATABASE_URL connects and can create databases. */
export async function checkDatabaseServer() {
  await withMaintenanceClient(fetchLoginRole);
}

function dropTemporaryDatabase(name, hasOwnRole) {
  return withMaintenanceClient(async (client) => {
    // Not `with (force)`: it fails for a non-superuser while autovacuum is in the database.
    await client.query(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and backend_type = 'client backend'`,
      [name],
    );
    await client.query(`drop database ${name}`);
    if (hasOwnRole) await client.query(`drop role ${name}`);
  });
}

async function fetchLoginRole(client) {
  const {
    rows: [role],
  } = await client.query(
    'select rolname, rolsuper, rolcreatedb from pg_roles where rolname = current_user',
  );
  if (!role.rolsuper && !role.rolcreatedb) {
    throw new ConfigError(
      `Set DATABASE_URL to a role that has CREATEDB; "${role.rolname}" does not.`,
    );
  }
  return { isSuperuser: role.rolsuper };
}

async function withMaintenanceClient(callback) {
  const client = await connectClient(buildDatabaseUrl('postgres').href);
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

function buildDatabaseUrl(databaseName) {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url;
}
