import { FILE_EXTENSIONS_BY_MIME_TYPE } from '@lindero/domain/uploads';
import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { createDownloadIndex } from './downloadIndex.js';
import {
  EMPTY_SELECTION,
  listEvictedFiles,
  listPendingDocuments,
  partitionFiles,
  resolveSelectedDocument,
} from './downloadRules.js';
import { createRetrySchedule } from './retrySchedule.js';

/**
 * Keeps documents' files on the phone: the user's selection, and a bounded cache of viewed ones.
 * State: `{ selection, filesById, percentsById }`, by document id. A percent exists only during
 * its transfer.
 */
export async function createDownloadStore(dependencies) {
  const { device, api, signal } = dependencies;
  const { filesDirectory, restoreIndex, saveIndex } = createDownloadIndex(dependencies);
  const restoredState = await restoreIndex();
  const store = createStore(() => ({ ...restoredState, percentsById: {} }));
  const transfersById = new Map();
  const retrySchedule = createRetrySchedule(device);
  let portfolio = null;
  let previousRun = null;

  /** An undefined `value` removes the entry. */
  function setEntry(mapName, documentId, value) {
    const { [documentId]: previousValue, ...entries } = store.getState()[mapName];
    if (value === previousValue) return;
    if (value !== undefined) entries[documentId] = value;
    store.setState({ [mapName]: entries });
  }

  async function transferFile({ id, hasPreview, mimeType: originalMimeType }) {
    const mimeType = hasPreview ? 'image/jpeg' : originalMimeType;
    const path = `${filesDirectory}/${id}.${FILE_EXTENSIONS_BY_MIME_TYPE[mimeType]}`;
    setEntry('percentsById', id, 0);
    try {
      await api.downloadFile(`/documents/${id}/${hasPreview ? 'preview' : 'file'}`, {
        filePath: path,
        signal,
        onProgress({ transferredBytes, totalBytes }) {
          if (totalBytes > 0 && transfersById.has(id))
            setEntry('percentsById', id, Math.floor((100 * transferredBytes) / totalBytes));
        },
      });
    } finally {
      transfersById.delete(id);
      setEntry('percentsById', id, undefined);
    }
    const sizeBytes = device.files.getSize(path);
    return { documentId: id, path, mimeType, isOriginal: !hasPreview, sizeBytes };
  }

  /** Resolves to the stored file of `document`, which is downloaded first if it is absent. */
  async function loadFile(document) {
    const storedFile = store.getState().filesById[document.id];
    if (!storedFile && !transfersById.has(document.id))
      transfersById.set(document.id, transferFile(document));
    const file = storedFile ?? (await transfersById.get(document.id));
    setEntry('filesById', document.id, { ...file, usedAt: device.now().getTime() });
    await saveIndex(store.getState());
    await evictFiles();
    return file;
  }

  /** The files go first, because the index cannot be written on a full disk. */
  async function deleteFiles(files) {
    const filesById = { ...store.getState().filesById };
    for (const { documentId } of files) delete filesById[documentId];
    store.setState({ filesById });
    await Promise.all(files.map(({ path }) => device.files.deleteFile(path)));
    await saveIndex(store.getState());
  }

  async function evictFiles() {
    const evictedFiles = portfolio ? listEvictedFiles(store.getState(), portfolio) : [];
    if (evictedFiles.length > 0) await deleteFiles(evictedFiles);
  }

  /** A file that fails stays missing, which screens show as pending, and a later run retries it. */
  async function downloadMissingFiles() {
    const attemptedIds = new Set();
    while (!signal.aborted && onlineManager.isOnline()) {
      const pendingDocuments = listPendingDocuments(store.getState(), portfolio);
      const document = pendingDocuments.find(
        ({ id }) => !attemptedIds.has(id) && retrySchedule.isDue(id),
      );
      if (!document) break;
      attemptedIds.add(document.id);
      try {
        await loadFile(document);
      } catch (error) {
        retrySchedule.recordFailure(document.id);
        if (error.code === 'storage') throw error;
      }
    }
    await evictFiles();
  }

  /**
   * Makes the files follow `currentPortfolio`. It must precede any change of the selection. It
   * rejects only for a failure of the disk, which the user has to resolve.
   */
  function synchronizeFiles(currentPortfolio) {
    portfolio = currentPortfolio;
    // The next connection can be a better one.
    if (!onlineManager.isOnline()) retrySchedule.clearFailures();
    previousRun = Promise.allSettled([previousRun]).then(downloadMissingFiles);
    return previousRun;
  }

  function updateSelection(getChanges) {
    retrySchedule.clearFailures();
    store.setState(({ selection }) => ({ selection: { ...selection, ...getChanges(selection) } }));
  }

  async function extendSelection(getChanges) {
    updateSelection(getChanges);
    await saveIndex(store.getState());
    await synchronizeFiles(portfolio);
  }

  const listCachedFiles = () => partitionFiles(store.getState(), portfolio).cachedFiles;

  return {
    ...store,
    loadFile,
    synchronizeFiles,
    isPending: (documentId) =>
      listPendingDocuments(store.getState(), portfolio).some(({ id }) => id === documentId),

    addDocument: ({ id, state, propertyId, typeId, label }) =>
      extendSelection(({ documents }) => ({
        documents: [...documents, { id, state, propertyId, typeId, label }],
      })),

    /** The file stays in the cache, because the document is on screen. */
    removeDocument(documentId) {
      updateSelection(({ documents }) => ({
        documents: documents.filter(
          (document) => resolveSelectedDocument(document, portfolio)?.id !== documentId,
        ),
      }));
      return saveIndex(store.getState());
    },

    addExpediente: (propertyId) =>
      extendSelection(({ propertyIds }) => ({
        propertyIds: [...new Set([...propertyIds, propertyId])],
      })),

    async removeExpediente(propertyId) {
      updateSelection(({ propertyIds }) => ({
        propertyIds: propertyIds.filter((id) => id !== propertyId),
      }));
      const isInExpediente = ({ documentId }) =>
        portfolio.documentsById.get(documentId)?.propertyId === propertyId;
      await deleteFiles(listCachedFiles().filter(isInExpediente));
    },

    async removeAllDownloads() {
      const { downloadedFiles } = partitionFiles(store.getState(), portfolio);
      updateSelection(() => EMPTY_SELECTION);
      await deleteFiles(downloadedFiles);
    },

    clearCache: () => deleteFiles(listCachedFiles()),
  };
}
