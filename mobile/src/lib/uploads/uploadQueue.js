import { createStorageError } from '../../api/errors.js';
import { startBackgroundTask } from './backgroundTask.js';
import { findSizeProblem } from './sizeLimit.js';
import { isUnsent, restoreUploadList } from './uploadList.js';
import { pollSentUploads } from './uploadPoller.js';
import { createUploadSender } from './uploadSender.js';

/** Restores the user's uploads, and sends them until the session closes, whatever is on screen. */
export async function createUploadQueue(dependencies) {
  const { device, user, signal } = dependencies;
  const list = await restoreUploadList(device, user);
  const requestPoll = startBackgroundTask(() => pollSentUploads(dependencies, list), signal);
  const sender = createUploadSender(dependencies, list, requestPoll);
  const requestSend = startBackgroundTask(sender.sendNextUpload, signal);

  async function createUpload({ uri, ...file }, target) {
    const upload = { ...file, id: device.generateId(), target, failureCount: 0 };
    const errorMessage = findSizeProblem(file.sizeBytes);
    if (errorMessage) {
      device.capture.deleteResult(uri);
      return { ...upload, status: 'refused', errorMessage, hasFile: false };
    }
    // The system can purge the cache, where a picker leaves its result.
    await device.files.moveFrom(uri, list.getFilePath(upload));
    return { ...upload, status: 'queued', hasFile: true };
  }

  /** The server can accept an upload while the user is still deciding about it. */
  function findUnsentUpload(uploadId) {
    const upload = list.findUpload(uploadId);
    return upload && isUnsent(upload) ? upload : undefined;
  }

  return {
    listStore: list.store,
    transferStore: sender.transferStore,
    getFilePath: list.getFilePath,

    /**
     * Resolves to the new uploads once they are stored. `files` are `{ uri, fileName, mimeType,
     * sizeBytes }`, and `target` is `{ propertyId?, typeId?, label?, reviewItem? }`. A failure
     * queues none of them, so that the user's next attempt creates no duplicate.
     */
    async enqueueFiles(files, target) {
      const uploads = [];
      try {
        for (const file of files) uploads.push(await createUpload(file, target));
        await list.addUploads(uploads);
      } catch (error) {
        await list.removeUploads(uploads);
        throw createStorageError(error);
      }
      requestSend();
      return uploads;
    },

    /** Sends an unsent upload to `target` without waiting for its retry delay. */
    async retryUpload(uploadId, target) {
      if (!findUnsentUpload(uploadId)) return;
      await list.updateUpload(uploadId, { status: 'queued', target, failureCount: 0 });
      requestSend();
    },

    async discardUpload(uploadId) {
      const upload = findUnsentUpload(uploadId);
      if (!upload) return;
      sender.abortTransfer(uploadId);
      await list.removeUploads([upload]);
    },
  };
}
