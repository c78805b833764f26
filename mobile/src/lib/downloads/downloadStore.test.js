import { createManualClock } from '@lindero/dev/stand-ins/manual-clock';
import { createTestDevice } from '../../../test/support/device/index.js';
import { fillDisk, FULL_DISK_MESSAGE } from '../../../test/support/fullDisk.js';
import { buildDocument, buildPortfolioWithDocuments } from '../../../test/support/portfolios.js';
import { MAX_CACHE_BYTES } from './downloadRules.js';
import { createDownloadStore } from './downloadStore.js';

const FIRST = buildDocument();
const SUPERSEDED_FIRST = { ...FIRST, state: 'superseded' };
const SECOND = buildDocument({ id: 'second', version: 2 });
const DEED = buildDocument({ id: 'deed', typeId: 'escritura' });
const POLICY = buildDocument({ id: 'policy', typeId: 'poliza_seguro' });

let device;
let clock;
let api;
let controller;
let store;

beforeEach(async () => {
  clock = createManualClock('2027-01-08T18:00:00Z');
  device = { ...createTestDevice(), now: clock.now };
  // Two files fill the cache.
  device.files.getSize = () => MAX_CACHE_BYTES / 2;
  api = { downloadFile: jest.fn((path, { filePath }) => device.files.writeText(filePath, path)) };
  controller = new AbortController();
  await openStore();
  await synchronizeDocuments([FIRST, DEED, POLICY]);
});

async function openStore() {
  const { signal } = controller;
  store = await createDownloadStore({ device, api, sessionDirectory: 'session', signal });
}

function synchronizeDocuments(documents) {
  return store.synchronizeFiles(buildPortfolioWithDocuments(documents));
}

async function viewDocuments(documents) {
  for (const document of documents) {
    clock.advanceTime(1);
    await store.loadFile(document);
  }
}

async function listStoredNames() {
  return (await device.files.listDirectory('session/downloads')).sort();
}

function failNextDownload() {
  api.downloadFile.mockRejectedValueOnce(new Error('Connection reset'));
}

describe('a selection', () => {
  test('of an expediente gains its new documents', async () => {
    await synchronizeDocuments([FIRST]);
    await store.addExpediente('plaza');

    await synchronizeDocuments([FIRST, DEED, { ...POLICY, propertyId: 'torre' }]);

    expect(await listStoredNames()).toEqual(['deed.pdf', 'first.pdf']);
  });

  test('of a current document follows its series after a restart', async () => {
    await store.addDocument(FIRST);
    await openStore();

    await synchronizeDocuments([SUPERSEDED_FIRST, SECOND]);
    await store.clearCache();

    expect(await listStoredNames()).toEqual(['second.pdf']);
  });

  test('of an earlier version stays on that version', async () => {
    await synchronizeDocuments([SUPERSEDED_FIRST, SECOND]);

    await store.addDocument(SUPERSEDED_FIRST);

    expect(await listStoredNames()).toEqual(['first.pdf']);
  });

  test('outlives the purge of the version that was selected', async () => {
    await store.addDocument(FIRST);

    await synchronizeDocuments([SECOND]);

    expect(await listStoredNames()).toContain('second.pdf');
  });

  test('keeps the old version until the new one has arrived', async () => {
    await store.addDocument(FIRST);
    failNextDownload();

    await synchronizeDocuments([SUPERSEDED_FIRST, SECOND]);
    await store.clearCache();

    expect(await listStoredNames()).toEqual(['first.pdf']);
  });

  test('retries a failed download only after a delay', async () => {
    failNextDownload();
    await store.addDocument(FIRST);
    await synchronizeDocuments([FIRST]);
    expect(await listStoredNames()).toEqual([]);

    clock.advanceTime(30_000);
    await synchronizeDocuments([FIRST]);

    expect(await listStoredNames()).toEqual(['first.pdf']);
  });

  test('of a document survives the removal of its expediente', async () => {
    await store.addDocument(DEED);
    await store.addExpediente('plaza');

    await store.removeExpediente('plaza');

    expect(await listStoredNames()).toEqual(['deed.pdf']);
  });
});

describe('the cache', () => {
  test('evicts the least recently viewed file beyond its limit', async () => {
    await viewDocuments([FIRST, DEED, FIRST, POLICY]);

    expect(await listStoredNames()).toEqual(['first.pdf', 'policy.pdf']);
  });

  test('never evicts a selected document', async () => {
    await store.addDocument(FIRST);

    await viewDocuments([DEED, POLICY]);

    expect(await listStoredNames()).toEqual(['deed.pdf', 'first.pdf', 'policy.pdf']);
  });

  test('drops the file of a deleted document', async () => {
    await store.addDocument(FIRST);

    await synchronizeDocuments([{ ...SUPERSEDED_FIRST, deletedAt: '2027-01-08T19:00:00Z' }]);

    expect(await listStoredNames()).toEqual([]);
  });
});

describe('loadFile', () => {
  test('shares one transfer between simultaneous calls', async () => {
    await Promise.all([store.loadFile(FIRST), store.loadFile(FIRST)]);

    expect(api.downloadFile).toHaveBeenCalledTimes(1);
  });

  test('stores the JPEG preview of an image that has one', async () => {
    const file = await store.loadFile({ ...FIRST, mimeType: 'image/heic', hasPreview: true });

    expect(file.mimeType).toBe('image/jpeg');
    expect(await device.files.readText(file.path)).toBe('/documents/first/preview');
  });

  test('writes no index after the session has closed', async () => {
    const loading = store.loadFile(FIRST);

    controller.abort();
    await loading;

    expect(device.files.exists('session/downloads.json')).toBe(false);
  });
});

describe('on a full disk', () => {
  test('selecting a document reports the cause', async () => {
    fillDisk(device);

    await expect(store.addDocument(FIRST)).rejects.toThrow(FULL_DISK_MESSAGE);
  });

  test('removing the downloads deletes their files', async () => {
    await store.addExpediente('plaza');
    fillDisk(device);

    await Promise.allSettled([store.removeAllDownloads()]);

    expect(await listStoredNames()).toEqual([]);
  });
});

describe('a restart', () => {
  test('downloads a selected file that has disappeared', async () => {
    await store.addDocument(FIRST);
    await device.files.deleteFile('session/downloads/first.pdf');

    await openStore();
    await synchronizeDocuments([FIRST]);

    expect(await listStoredNames()).toEqual(['first.pdf']);
  });

  test('succeeds when an unlisted file cannot be deleted', async () => {
    await device.files.writeText('session/downloads/unlisted.pdf', '');
    device.files.deleteFile = () => Promise.reject(new Error('Unable to delete the file'));

    await expect(openStore()).resolves.toBeUndefined();
  });

  test('deletes a file that the index does not list', async () => {
    await device.files.writeText('session/downloads/unlisted.pdf', '');

    await openStore();

    expect(await listStoredNames()).toEqual([]);
  });
});
