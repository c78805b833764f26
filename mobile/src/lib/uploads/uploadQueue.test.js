import { QueryClient } from '@tanstack/react-query';
import { createTestDevice } from '../../../test/support/device/index.js';
import { fillDisk, FULL_DISK_MESSAGE } from '../../../test/support/fullDisk.js';
import { createStatusError, createTransportError } from '../../api/errors.js';
import { createUploadQueue } from './uploadQueue.js';

const HOUR_MS = 3_600_000;
const QUEUE_DIRECTORY = 'uploads/user-1/queue';
const REVIEW_TARGET = { reviewItem: { reviewId: 'review-1', itemId: 'item-1' } };

let api;
let device;
let sessionController;
let queue;

beforeEach(async () => {
  jest.useFakeTimers();
  api = {
    uploadFile: jest.fn(async () => ({ id: 'document-1' })),
    get: jest.fn(async () => ({ state: 'needs_review' })),
    patch: jest.fn(async () => ({})),
  };
  device = createTestDevice();
  await openQueue();
});

afterEach(() => {
  sessionController.abort();
  jest.useRealTimers();
});

async function openQueue(userId = 'user-1') {
  sessionController = new AbortController();
  queue = await createUploadQueue({
    device,
    api,
    user: { id: userId },
    queryClient: new QueryClient(),
    signal: sessionController.signal,
  });
}

function createPickedFile(fields) {
  const uri = device.blobs.register(new Blob(['pdf']));
  return { uri, fileName: 'predial.pdf', mimeType: 'application/pdf', sizeBytes: 3, ...fields };
}

async function enqueueFile({ target = {}, ...fields } = {}) {
  const [upload] = await queue.enqueueFiles([createPickedFile(fields)], target);
  await jest.advanceTimersByTimeAsync(0);
  return upload;
}

const getStatuses = () => queue.listStore.getState().uploads.map(({ status }) => status);

test.each([
  ['a 503', createStatusError(503)],
  ['a network error', createTransportError({ aborted: false })],
])('doubles the retry delay after %s', async (_, error) => {
  const startMs = Date.now();
  const attemptTimesMs = [];
  api.uploadFile.mockImplementation(async () => {
    attemptTimesMs.push(Date.now() - startMs);
    throw error;
  });

  await enqueueFile();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(attemptTimesMs).toEqual([0, 1000, 3000, 7000]);
});

test.each([413, 415])('does not retry after a %i', async (status) => {
  api.uploadFile.mockRejectedValue(createStatusError(status));

  await enqueueFile();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(api.uploadFile).toHaveBeenCalledTimes(1);
});

test.each([
  [0, 'El archivo está vacío'],
  [41 * 1024 ** 2, 'Pesa 41 MB; el máximo es 25 MB'],
])('refuses a file of %i bytes without a request', async (sizeBytes, expectedMessage) => {
  const upload = await enqueueFile({ sizeBytes });

  expect(upload.errorMessage).toBe(expectedMessage);
  expect(api.uploadFile).not.toHaveBeenCalled();
});

test('sends a later file while an earlier one keeps failing', async () => {
  api.uploadFile.mockImplementation(async (path, { parameters }) => {
    if (parameters.fileName === 'failing.pdf') throw createStatusError(500);
    return { id: 'document-1' };
  });

  await enqueueFile({ fileName: 'failing.pdf' });
  await enqueueFile();

  expect(getStatuses()).toEqual(['queued', 'finished']);
});

test('keeps a refused file across a restart', async () => {
  api.uploadFile.mockRejectedValue(createStatusError(409));
  const upload = await enqueueFile();
  sessionController.abort();

  await openQueue();

  expect(getStatuses()).toEqual(['refused']);
  expect(device.files.exists(queue.getFilePath(upload))).toBe(true);
});

test("sends a user's file when that user returns after another user's session", async () => {
  api.uploadFile.mockRejectedValueOnce(createStatusError(503));
  await enqueueFile();
  sessionController.abort();
  await openQueue('user-2');
  sessionController.abort();

  await openQueue();
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatuses()).toEqual(['finished']);
});

test("deletes the picker's copy of an oversized file", async () => {
  await enqueueFile({ sizeBytes: 41 * 1024 ** 2 });

  expect(device.capture.deleteResult).toHaveBeenCalledTimes(1);
});

test('deletes its copy once the server has the file', async () => {
  await enqueueFile();

  expect(await device.files.listDirectory(QUEUE_DIRECTORY)).toEqual([]);
});

test('aborts the transfer of a discarded upload', async () => {
  api.uploadFile.mockReturnValue(new Promise(() => {}));
  const upload = await enqueueFile();

  await queue.discardUpload(upload.id);

  const [, { signal }] = api.uploadFile.mock.lastCall;
  expect(signal.aborted).toBe(true);
});

test('leaves no timer when the session closes', async () => {
  api.uploadFile.mockRejectedValue(createStatusError(503));
  await enqueueFile();

  sessionController.abort();

  expect(jest.getTimerCount()).toBe(0);
});

test('stops polling a document that was deleted', async () => {
  api.get.mockRejectedValue(createStatusError(404));

  await enqueueFile();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(api.get).toHaveBeenCalledTimes(1);
});

test('links the document to its review item, and retries after a 503', async () => {
  api.patch.mockRejectedValueOnce(createStatusError(503));

  await enqueueFile({ target: REVIEW_TARGET });
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  const expectedCall = ['/reviews/review-1/items/item-1', { documentId: 'document-1' }];
  expect(api.patch.mock.calls).toEqual([expectedCall, expectedCall]);
});

test('finishes an upload whose review item was removed', async () => {
  api.patch.mockRejectedValue(createStatusError(404));

  await enqueueFile({ target: REVIEW_TARGET });

  expect(getStatuses()).toEqual(['finished']);
});

test('queues none of several files when one cannot be moved', async () => {
  const files = [createPickedFile(), createPickedFile({ uri: 'file:///absent' })];

  await expect(queue.enqueueFiles(files, {})).rejects.toThrow();

  expect(await device.files.listDirectory(QUEUE_DIRECTORY)).toEqual([]);
});

describe('on a full disk', () => {
  test('a file whose upload cannot be stored is not queued', async () => {
    fillDisk(device);

    await expect(enqueueFile()).rejects.toThrow(FULL_DISK_MESSAGE);

    expect(getStatuses()).toEqual([]);
  });

  test('an upload that was already queued finishes', async () => {
    api.uploadFile.mockRejectedValueOnce(createStatusError(503));
    await enqueueFile();

    fillDisk(device);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(getStatuses()).toEqual(['finished']);
  });
});
