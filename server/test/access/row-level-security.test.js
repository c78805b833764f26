import { getDevelopmentDatabaseUrl } from '@lindero/dev/database/databases';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../../src/adapters/database.js';
import { setUpServer } from '../set-up-server.js';
import { createTenant } from './tenant.js';

const server = await setUpServer();
const { database, config, logger } = server.context;
const { orgId } = (await createTenant(server)).admin.user;
const foreignTenant = await createTenant(server);
const foreignOrgId = foreignTenant.admin.user.orgId;

const { rows: tenantTables } = await sql`
  select relname as name, relrowsecurity and relforcerowsecurity as is_forced
  from pg_class join pg_attribute on attrelid = pg_class.oid
  where attname = 'org_id' and relkind = 'r'`.execute(database.directory);

function selectOrgIds(connectedDatabase, table) {
  return connectedDatabase.withOrgReadTransaction(orgId, (transaction) =>
    transaction.selectFrom(table).select('orgId').distinct().execute(),
  );
}

test('every table with org_id forces its policy, except the two behind filtering views', () => {
  const names = tenantTables.filter((table) => !table.isForced).map(({ name }) => name);

  expect(names.sort()).toEqual(['audit_event_storage', 'document_text_storage']);
});

test.each(tenantTables.filter((table) => table.isForced))(
  'a query of $name that omits org_id returns no foreign row',
  async ({ name }) => {
    expect(await selectOrgIds(database, name)).not.toContainEqual({ orgId: foreignOrgId });
  },
);

test('a query of document_texts that omits org_id returns no foreign row', async () => {
  const row = { orgId: foreignOrgId, documentId: foreignTenant.ids.documentId, content: 'secreto' };
  await database.withOrgTransaction(foreignOrgId, (transaction) =>
    transaction.insertInto('documentTexts').values(row).execute(),
  );

  expect(await selectOrgIds(database, 'documentTexts')).toEqual([]);
});

test('a query of audit_events that omits org_id returns no foreign row', async () => {
  expect(await selectOrgIds(database, 'auditEvents')).toEqual([{ orgId }]);
});

test('a query outside an organization returns no document', async () => {
  expect(await database.directory.selectFrom('documents').select('id').execute()).toEqual([]);
});

test('a row cannot be moved to another organization', async () => {
  const update = database.withOrgTransaction(orgId, (transaction) =>
    transaction.updateTable('properties').set({ orgId: foreignOrgId }).execute(),
  );

  await expect(update).rejects.toThrow('row-level security');
});

test("the policies also hold for the developer's own login, which can be a superuser", async () => {
  const url = Object.assign(new URL(getDevelopmentDatabaseUrl()), {
    pathname: new URL(config.DATABASE_URL).pathname,
  });
  const privilegedDatabase = await createDatabase(url.href, logger);
  onTestFinished(() => privilegedDatabase.close());

  expect(await selectOrgIds(privilegedDatabase, 'documents')).toEqual([{ orgId }]);
});
