import { createStore } from 'zustand';
import { isRefusal } from '../../api/errors.js';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 300_000;
const REFUSED_CONTENT_STATUSES = [413, 415];
const NO_TRANSFER = { uploadId: null, sentFraction: 0 };

/** Doubles with each failure, up to MAX_RETRY_DELAY_MS. */
function getRetryDelayMs(failureCount) {
  if (failureCount === 0) return 0;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Sends the queued uploads of `list` one at a time, and calls `onSent` after each. */
export function createUploadSender({ device, api, signal }, list, onSent) {
  const transferStore = createStore(() => NO_TRANSFER);
  let transferController = null;
  signal.addEventListener('abort', () => transferController?.abort());

  /** Prefers the fewest failures, so a file that always fails does not block the others. */
  function findNextUpload() {
    return list
      .listUploads('queued')
      .sort((first, second) => first.failureCount - second.failureCount)[0];
  }

  function transferUpload(upload) {
    transferController = new AbortController();
    transferStore.setState({ uploadId: upload.id, sentFraction: 0 });
    return api.uploadFile('/documents', {
      filePath: list.getFilePath(upload),
      mimeType: upload.mimeType,
      parameters: buildFormFields(upload),
      headers: { 'Idempotency-Key': upload.id },
      signal: transferController.signal,
      onProgress: ({ transferredBytes, totalBytes }) =>
        transferStore.setState({
          sentFraction: totalBytes > 0 ? transferredBytes / totalBytes : 0,
        }),
    });
  }

  /** Resolves to the changes that the outcome makes to `upload`. */
  async function attemptUpload(upload) {
    if (!device.files.exists(list.getFilePath(upload))) {
      const errorMessage = 'El archivo ya no está en este teléfono';
      return { status: 'refused', errorMessage, hasFile: false, canRetry: false };
    }
    try {
      const document = await transferUpload(upload);
      return { status: 'processing', documentId: document.id, hasFile: false };
    } catch (error) {
      if (!isRefusal(error) || error.status === 401)
        return { failureCount: upload.failureCount + 1 };
      const canRetry = !REFUSED_CONTENT_STATUSES.includes(error.status);
      return { status: 'refused', errorMessage: error.message, canRetry };
    }
  }

  return {
    /** State: `{ uploadId, sentFraction }` of the transfer in progress. */
    transferStore,

    abortTransfer(uploadId) {
      if (transferStore.getState().uploadId === uploadId) transferController.abort();
    },

    /** A step for `startBackgroundTask`. */
    async sendNextUpload() {
      const upload = findNextUpload();
      if (!upload) return null;
      const changes = await attemptUpload(upload);
      // The next session owns the stored list, and repeats the upload with the same idempotency key.
      if (signal.aborted) return null;

      transferStore.setState(NO_TRANSFER);
      // A full disk must not stop the queue, which continues from the list in memory.
      const [listWrite] = await Promise.allSettled([list.updateUpload(upload.id, changes)]);
      if (!changes.documentId) return getRetryDelayMs(findNextUpload()?.failureCount ?? 0);
      onSent();
      // While the stored list says `queued`, the next session needs the file to repeat the request.
      if (listWrite.status === 'fulfilled') await device.files.deleteFile(list.getFilePath(upload));
      return 0;
    },
  };
}

/** The native upload accepts only strings as form fields. */
function buildFormFields({ fileName, target: { propertyId, typeId, label } }) {
  const fields = Object.entries({ fileName, propertyId, typeId, label });
  return Object.fromEntries(fields.filter(([, value]) => value));
}
