import { FILE_EXTENSIONS_BY_MIME_TYPE } from '@lindero/domain/uploads';
import { createPersistedStore } from '../persistedStore.js';

/** Whether the server does not have the upload's file. */
export function isUnsent({ status }) {
  return status === 'queued' || status === 'refused';
}

/**
 * The uploads of `user`, oldest first, and their files. Both outlive a sign-out.
 *
 * An upload is `{ id, fileName, mimeType, sizeBytes, target, status, hasFile, failureCount,
 * errorMessage?, canRetry?, documentId?, isLinkRefused? }`. Its status goes from `queued` to
 * `refused` or `processing`, and from `processing` to `finished` once the snapshot has the outcome.
 */
export async function restoreUploadList({ storage, files }, user) {
  const directory = `uploads/${user.id}/queue`;
  const store = await createPersistedStore(storage, `upload-queue:${user.id}`, { uploads: [] });
  const getUploads = () => store.getState().uploads;
  const getFilePath = ({ id, mimeType }) =>
    `${directory}/${id}.${FILE_EXTENSIONS_BY_MIME_TYPE[mimeType] ?? 'bin'}`;

  store.setState({ uploads: getUploads().filter(({ status }) => status !== 'finished') });
  // Termination between a change to the list and the change to its file leaves the file behind.
  const listedPaths = new Set(getUploads().filter(isUnsent).map(getFilePath));
  for (const name of await files.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    if (!listedPaths.has(path)) await files.deleteFile(path);
  }

  return {
    store,
    getFilePath,
    findUpload: (uploadId) => getUploads().find(({ id }) => id === uploadId),
    listUploads: (status) => getUploads().filter((upload) => upload.status === status),
    addUploads: (uploads) => store.saveState({ uploads: [...getUploads(), ...uploads] }),
    updateUpload: (uploadId, changes) =>
      store.saveState({
        uploads: getUploads().map((upload) =>
          upload.id === uploadId ? { ...upload, ...changes } : upload,
        ),
      }),
    async removeUpload(upload) {
      await store.saveState({ uploads: getUploads().filter(({ id }) => id !== upload.id) });
      await files.deleteFile(getFilePath(upload));
    },
  };
}
