import { startBackgroundTask } from './backgroundTask.js';
import { findSizeProblem, moveFromCache } from './localFiles.js';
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
    await moveFromCache(device, uri, list.getFilePath(upload));
    return { ...upload, status: 'queued', hasFile: true };
  }

  return {
    listStore: list.store,
    transferStore: sender.transferStore,
    getFilePath: list.getFilePath,

    /**
     * Resolves to the new uploads once they are stored. `files` are `{ uri, fileName, mimeType,
     * sizeBytes }`, and `target` is `{ propertyId?, typeId?, label?, reviewItem? }`.
     */
    async enqueueFiles(files, target) {
      const uploads = [];
      for (const file of files) uploads.push(await createUpload(file, target));
      await list.addUploads(uploads);
      requestSend();
      return uploads;
    },

    /** Sends an unsent upload to `target` without waiting for its retry delay. */
    async retryUpload(uploadId, target) {
      if (!isUnsent(list.findUpload(uploadId))) return;
      await list.updateUpload(uploadId, { status: 'queued', target, failureCount: 0 });
      requestSend();
    },

    /** Does nothing if the server has accepted the upload in the meantime. */
    async discardUpload(uploadId) {
      const upload = list.findUpload(uploadId);
      if (!upload || !isUnsent(upload)) return;
      sender.abortTransfer(uploadId);
      await list.removeUpload(upload);
    },
  };
}
