import { mkdir } from 'node:fs/promises';
import {
  createAdmin,
  createFiledDocument,
  createPdfBytes,
  createProperty,
  uploadDocument,
} from '@lindero/dev/testing/fixtures';
import { strFromU8, unzipSync } from 'fflate';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { recordAuditEvents } from '../../src/modules/audit/service.js';
import { exportOrganization } from '../../src/modules/exports/organization-service.js';
import { readSheetRows } from '../read-sheet-rows.js';
import { setUpServer } from '../set-up-server.js';
import { createConsoleAdmin } from './fixtures.js';

// More than one batch of rows.
const EVENT_COUNT = 1001;

const server = await setUpServer();
const { context } = server;

function recordSampleEvents({ user }) {
  const event = { action: 'user.updated', subjectId: user.id, summary: 'Editó su cuenta' };
  return context.database.withOrgTransaction(user.orgId, (transaction) =>
    recordAuditEvents(context, transaction, user, Array(EVENT_COUNT).fill(event)),
  );
}

describe('the ZIP of an organization', () => {
  const bytes = createPdfBytes();
  let entries;
  const readTable = (table) => JSON.parse(strFromU8(entries[`Datos/${table}.json`]));

  beforeAll(async () => {
    const { admin, consoleClient } = await createConsoleAdmin(server);
    const { id: propertyId } = await createProperty(admin, { name: 'Torre Niza' });
    await createFiledDocument(admin, { propertyId, typeKey: 'escritura', bytes });
    await recordSampleEvents(admin);
    await createProperty(await createAdmin(server), { name: 'Plaza Sur' });
    entries = unzipSync((await consoleClient.submitForm('/export')).body);
  });

  test('has each original at the path that the workbook gives', async () => {
    const [{ Archivo: entryPath }] = await readSheetRows(entries['Datos.xlsx'], 'Documentos');

    expect(entryPath).toBe('Inmuebles/Torre Niza/Escritura - Torre Niza - v1.pdf');
    expect(Buffer.from(entries[entryPath])).toEqual(bytes);
  });

  test('has every row of a long table', () => {
    const events = readTable('auditEvents').filter(({ action }) => action === 'user.updated');

    expect(events).toHaveLength(EVENT_COUNT);
  });

  test('has the users without their password hashes', () => {
    const [user] = readTable('users');

    expect(user).toHaveProperty('email');
    expect(user).not.toHaveProperty('passwordHash');
  });

  test("has none of another organization's properties", () => {
    expect(readTable('properties')).toMatchObject([{ name: 'Torre Niza' }]);
  });
});

test('fails the download when a stored file cannot be read', async () => {
  const { admin, consoleClient } = await createConsoleAdmin(server);
  const { storageKey } = await uploadDocument(admin);
  await context.storage.deleteFile(storageKey);
  await mkdir(context.storage.getPath(storageKey));

  await expect(consoleClient.submitForm('/export')).rejects.toThrow('terminated');
});

test('refuses a third simultaneous export of one organization', async () => {
  const { user } = await createAdmin(server);
  for (let count = 0; count < 2; count += 1) {
    const { body } = await exportOrganization(context, user);
    onTestFinished(() => body.destroy());
  }

  await expect(exportOrganization(context, user)).rejects.toMatchObject({ statusCode: 429 });
});
