import { createTestDevice } from '../../../test/support/device/index.js';
import { fillDisk, FULL_DISK_MESSAGE } from '../../../test/support/fullDisk.js';
import { createCaptureDraftStore } from './captureDraftStore.js';

let device;
let store;

beforeEach(async () => {
  device = createTestDevice();
  await openStore();
  await store.addPages([createPhotoUri('first'), createPhotoUri('second')]);
});

async function openStore(userId = 'user-1') {
  store = await createCaptureDraftStore({ device, user: { id: userId } });
}

const createPhotoUri = (content) => device.blobs.register(new Blob([content]));
const getPages = () => store.getState().pages;
const readPages = () =>
  Promise.all(getPages().map(({ filePath }) => device.files.readText(filePath)));

describe('after a restart', () => {
  test('the pages are in the order that the user chose', async () => {
    await store.movePage(getPages()[1], 0);

    await openStore();

    expect(await readPages()).toEqual(['second', 'first']);
  });

  test('a removed page is absent', async () => {
    await store.removePage(getPages()[0]);

    await openStore();

    expect(await readPages()).toEqual(['second']);
  });

  test('a draft that was cleared on a full disk is empty', async () => {
    fillDisk(device);
    await store.clearDraft();

    await openStore();

    expect(getPages()).toEqual([]);
  });

  test('another user has no pages', async () => {
    await openStore('user-2');

    expect(getPages()).toEqual([]);
  });
});

describe('addPages', () => {
  test('keeps a photo that was taken on a full disk', async () => {
    fillDisk(device);

    await expect(store.addPages([createPhotoUri('third')])).rejects.toThrow(FULL_DISK_MESSAGE);

    expect(await readPages()).toEqual(['first', 'second', 'third']);
  });

  test('keeps the photos that precede one that cannot be moved', async () => {
    await expect(store.addPages([createPhotoUri('third'), 'file:///absent'])).rejects.toThrow();

    expect(await readPages()).toEqual(['first', 'second', 'third']);
  });
});
