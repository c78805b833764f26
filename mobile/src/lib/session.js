import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import {
  createPersistOptions,
  createQueryClient,
  QUERY_CACHE_STORAGE_KEY,
} from '../api/queryClient.js';
import { createDownloadStore } from './downloads/downloadStore.js';
import { createSnapshotStore } from './snapshotStore.js';
import { createCaptureDraftStore } from './uploads/captureDraftStore.js';
import { createUploadQueue } from './uploads/uploadQueue.js';

const SESSIONS_DIRECTORY = 'session';

/**
 * Restores and returns everything that belongs to one signed-in user. Files under
 * `sessionDirectory` are erased at sign-out, and `signal` aborts when the session closes.
 * `isRestored` is false when the user has just signed in.
 */
export async function openSession({ device, api, token, user, isRestored }) {
  const controller = new AbortController();
  const { signal } = controller;
  const sessionDirectory = `${SESSIONS_DIRECTORY}/${user.id}`;
  const queryClient = await restoreQueryClient(device.storage, user, signal);
  const dependencies = { device, api, user, queryClient, sessionDirectory, signal };
  return {
    ...dependencies,
    token,
    isRestored,
    snapshotStore: await createSnapshotStore(dependencies),
    uploadQueue: await createUploadQueue(dependencies),
    captureDraftStore: await createCaptureDraftStore(dependencies),
    downloadStore: await createDownloadStore(dependencies),
    close: () => controller.abort(),
  };
}

/** Erases the cache and the downloads. Unsent uploads are stored elsewhere, and stay. */
export async function eraseSessionData(device) {
  await device.storage.removeItem(QUERY_CACHE_STORAGE_KEY);
  await device.files.deleteDirectory(SESSIONS_DIRECTORY);
}

async function restoreQueryClient({ getItem, setItem, removeItem }, user, signal) {
  // The persister's writes are throttled, so one can arrive after a sign-out erased the cache.
  const storage = {
    getItem,
    removeItem,
    setItem: (key, value) => (signal.aborted ? undefined : setItem(key, value)),
  };
  const options = {
    queryClient: createQueryClient(),
    ...createPersistOptions({ storage, userId: user.id }),
  };
  // An unreadable cache is deleted by the persister, and the app starts without it.
  await Promise.allSettled([persistQueryClientRestore(options)]);
  signal.addEventListener('abort', persistQueryClientSubscribe(options));
  // Nothing would resume a paused query, so a mutation that awaits it would keep its timer forever.
  signal.addEventListener('abort', () => options.queryClient.cancelQueries());
  return options.queryClient;
}
