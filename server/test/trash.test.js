import { existsSync } from 'node:fs';
import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createProperty,
  getDocument,
} from '@lindero/dev/testing/fixtures';
import { beforeEach, describe, expect, test } from 'vitest';
import { purgeTrash } from '../src/modules/documents/trash-service.js';
import { MS_PER_DAY, setUpServer } from './set-up-server.js';

const server = await setUpServer();
let admin;
let propertyId;

beforeEach(async () => {
  admin = await createAdmin(server);
  propertyId = (await createProperty(admin)).id;
});

const fileDeed = (client = admin) =>
  createFiledDocument(client, { propertyId, typeKey: 'escritura' });

async function createDeletedDeed() {
  const deed = await fileDeed();
  await admin.delete(`/documents/${deed.id}`);
  return deed;
}

describe('deleting a document', () => {
  test('is allowed to its uploader', async () => {
    const member = await createColleague(admin, 'member');
    const deed = await fileDeed(member);

    expect((await member.delete(`/documents/${deed.id}`)).status).toBe(204);
  });

  test('is refused in an archived property', async () => {
    const deed = await fileDeed();
    await admin.patch(`/properties/${propertyId}`, { archived: true });

    expect((await admin.delete(`/documents/${deed.id}`)).body.code).toBe('property_archived');
  });

  test('makes its file unavailable', async () => {
    const deed = await createDeletedDeed();

    expect((await admin.get(`/documents/${deed.id}/file`)).status).toBe(404);
  });

  test('lists it in the trash', async () => {
    const { id } = await createDeletedDeed();

    expect((await admin.get('/documents?deleted=true')).body.items).toMatchObject([{ id }]);
  });

  test('makes the previous version current', async () => {
    const firstDeed = await fileDeed();

    await createDeletedDeed();

    expect((await getDocument(admin, firstDeed.id)).state).toBe('filed');
  });
});

describe('restoring a document', () => {
  test('makes it current when it is the highest version', async () => {
    await fileDeed();
    const deed = await createDeletedDeed();

    expect((await admin.post(`/documents/${deed.id}/restore`)).body).toMatchObject({
      state: 'filed',
      version: 2,
    });
  });

  test('leaves it superseded when a newer version exists', async () => {
    const deed = await createDeletedDeed();
    await fileDeed();

    expect((await admin.post(`/documents/${deed.id}/restore`)).body.state).toBe('superseded');
  });
});

describe('the purge', () => {
  async function purgeAfterDays(dayCount) {
    server.clock.advanceTime(dayCount * MS_PER_DAY);
    await purgeTrash(server.context);
  }

  test('keeps a document restorable for 30 days', async () => {
    const deed = await createDeletedDeed();

    await purgeAfterDays(30);

    expect((await admin.post(`/documents/${deed.id}/restore`)).status).toBe(200);
  });

  test('removes the row after 30 days', async () => {
    const deed = await createDeletedDeed();

    await purgeAfterDays(31);

    expect((await admin.post(`/documents/${deed.id}/restore`)).status).toBe(404);
  });

  test('does not end a list whose cursor is at a purged document', async () => {
    const olderDeed = await fileDeed();
    server.clock.advanceTime(MS_PER_DAY);
    const newerDeed = await fileDeed();
    const { nextCursor } = (await admin.get('/documents?limit=1')).body;
    await admin.delete(`/documents/${newerDeed.id}`);

    await purgeAfterDays(31);

    const { body } = await admin.get(`/documents?cursor=${nextCursor}`);
    expect(body.items).toMatchObject([{ id: olderDeed.id }]);
  });

  test('removes the file after 30 days', async () => {
    const deed = await createDeletedDeed();

    await purgeAfterDays(31);

    expect(existsSync(server.context.storage.getPath(deed.storageKey))).toBe(false);
  });
});
