/**
 * Each file in `fixtures/stored-formats/` is a `pg_dump --inserts --no-owner` of a small database.
 * Add one when a release changes the schema, and never edit or remove an earlier one.
 */
import { readdir, readFile } from 'node:fs/promises';
import { createTemporaryDatabase } from '@lindero/dev/database/databases';
import { afterAll, describe, expect, test } from 'vitest';
import { systemClock } from '../src/adapters/clock.js';
import { createDatabase } from '../src/adapters/database.js';
import { createLogger } from '../src/adapters/logger.js';
import { connectClient, migrateDatabase } from '../src/adapters/migrations.js';
import { fetchOrganizationIds } from '../src/modules/organizations/repository.js';
import { createPortfolioCache } from '../src/modules/sync/portfolio-cache.js';

const DUMPS_DIRECTORY = new URL('fixtures/stored-formats/', import.meta.url);

describe.each(await readdir(DUMPS_DIRECTORY))('after migrating %s', async (fileName) => {
  const dump = await readFile(new URL(fileName, DUMPS_DIRECTORY), 'utf8');
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const client = await connectClient(databaseUrl);
  await client.query(dump);
  await client.end();

  const database = await createDatabase(databaseUrl, createLogger('silent'));
  const [orgId] = await fetchOrganizationIds(database.directory);
  const tables = [...new Set(dump.match(/(?<=^INSERT INTO public\.)\w+/gm))];
  const readRows = (table) =>
    database.withOrgReadTransaction(orgId, (transaction) =>
      transaction.selectFrom(table).selectAll().execute(),
    );
  const storedTables = await Promise.all(
    tables.map(async (table) => [table, await readRows(table)]),
  );
  await migrateDatabase(databaseUrl);

  afterAll(async () => {
    await database.close();
    await dropDatabase();
  });

  test.each(storedTables)('%s keeps every stored value', async (table, storedRows) => {
    expect(await readRows(table)).toEqual(
      expect.arrayContaining(storedRows.map((row) => expect.objectContaining(row))),
    );
  });

  test("today's code reads its portfolio", async () => {
    const portfolio = await createPortfolioCache({ database, clock: systemClock }).loadPortfolio(
      orgId,
    );

    expect(portfolio.slots).toContainEqual(
      expect.objectContaining({ document: expect.objectContaining({ expiresOn: '2027-01-20' }) }),
    );
  });
});
