import { FILE_EXTENSIONS_BY_MIME_TYPE } from '@lindero/domain/uploads';
import { throwStorageError } from '../../api/errors.js';
import { deleteUnlistedFiles } from '../deleteUnlistedFiles.js';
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
  await deleteUnlistedFiles(files, directory, getUploads().filter(isUnsent).map(getFilePath));

  const saveUploads = (uploads) => store.saveState({ uploads }).catch(throwStorageError);

  /** The files go first, because the list cannot be written on a full disk. */
  async function removeUploads(uploads) {
    const removedIds = new Set(uploads.map(({ id }) => id));
    store.setState({ uploads: getUploads().filter(({ id }) => !removedIds.has(id)) });
    for (const upload of uploads) await files.deleteFile(getFilePath(upload));
    await saveUploads(getUploads());
  }

  return {
    store,
    getFilePath,
    findUpload: (uploadId) => getUploads().find(({ id }) => id === uploadId),
    listUploads: (status) => getUploads().filter((upload) => upload.status === status),
    addUploads: (uploads) => saveUploads([...getUploads(), ...uploads]),
    updateUpload: (uploadId, changes) =>
      saveUploads(
        getUploads().map((upload) => (upload.id === uploadId ? { ...upload, ...changes } : upload)),
      ),
    removeUploads,
  };
}
