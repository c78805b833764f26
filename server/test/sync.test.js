import { createAdmin, createProperty, uploadDocument } from '@lindero/dev/testing/fixtures';
import { applyChanges, countSnapshotRows, EMPTY_SNAPSHOT } from '@lindero/domain/snapshot';
import { beforeEach, describe, expect, test } from 'vitest';
import { purgeTrash } from '../src/modules/documents/trash-service.js';
import { MS_PER_DAY, setUpServer } from './set-up-server.js';

const server = await setUpServer();
let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
});

async function getPage(cursor, limit = 600) {
  return (await admin.get(`/sync?limit=${limit}${cursor ? `&cursor=${cursor}` : ''}`)).body;
}

describe('the change feed', () => {
  test('sends no row when nothing changed', async () => {
    const { cursor } = await getPage();

    expect(countSnapshotRows(await getPage(cursor))).toBe(0);
  });

  test('sends only the rows that changed after the cursor', async () => {
    await createProperty(admin, { name: 'Anterior' });
    const { cursor } = await getPage();
    await createProperty(admin, { name: 'Nuevo' });

    expect(await getPage(cursor)).toMatchObject({
      isReset: false,
      documentTypes: [],
      properties: [{ name: 'Nuevo' }],
    });
  });

  test('includes a change to a row that an earlier page already sent', async () => {
    let page = await getPage(null, 5);
    let snapshot = applyChanges(EMPTY_SNAPSHOT, page);
    const [{ id }] = page.documentTypes;
    await admin.patch(`/document-types/${id}`, { name: 'Renombrado' });

    while (page.hasMore) {
      page = await getPage(page.cursor, 5);
      snapshot = applyChanges(snapshot, page);
    }

    expect(new Set(snapshot.documentTypes)).toEqual(
      new Set((await admin.get('/document-types')).body.items),
    );
  });

  test('rejects a malformed cursor', async () => {
    expect((await admin.get('/sync?cursor=abc')).status).toBe(400);
  });
});

describe('after a purge', () => {
  let cursorBeforeDeletion;
  let cursorAfterDeletion;

  beforeEach(async () => {
    const { id } = await uploadDocument(admin);
    cursorBeforeDeletion = (await getPage()).cursor;
    await admin.delete(`/documents/${id}`);
    cursorAfterDeletion = (await getPage()).cursor;
    server.clock.advanceTime(31 * MS_PER_DAY);
    await purgeTrash(server.context);
  });

  test('a client that missed the deletion starts over', async () => {
    expect(await getPage(cursorBeforeDeletion)).toMatchObject({ isReset: true, documents: [] });
  });

  test('a client that saw the deletion continues', async () => {
    expect((await getPage(cursorAfterDeletion)).isReset).toBe(false);
  });
});

describe('the portfolio cache', () => {
  const loadPortfolio = () => server.context.portfolioCache.loadPortfolio(admin.user.orgId);

  test('reflects a write made after the previous load', async () => {
    await loadPortfolio();
    await createProperty(admin);

    expect((await loadPortfolio()).properties).toHaveLength(1);
  });

  test('follows the date', async () => {
    await loadPortfolio();
    server.clock.advanceTime(MS_PER_DAY);

    expect((await loadPortfolio()).today).toBe('2027-01-09');
  });
});
