/**
 * A selection is what the user keeps offline: the `propertyIds` of whole expedientes, and
 * `documents` as they were when selected. A stored file is
 * `{ documentId, path, mimeType, isOriginal, sizeBytes, usedAt }`.
 */
import { isSameSeries } from '@lindero/domain/documents';

export const EMPTY_SELECTION = { propertyIds: [], documents: [] };
export const MAX_CACHE_BYTES = 100 * 1024 ** 2;

export function listCurrentDocuments(property) {
  return property.slots.flatMap((slot) => slot.document ?? []);
}

/**
 * Returns the document that a `selectedDocument` stands for today, if any. One that was current
 * when selected follows its series; an earlier version stands only for itself.
 */
export function resolveSelectedDocument(selectedDocument, { documentsById, propertiesById }) {
  const document = documentsById.get(selectedDocument.id);
  if (selectedDocument.state !== 'filed') return document?.deletedAt ? undefined : document;
  // A purged document is no longer in the snapshot, but its series can continue.
  const series = document ?? selectedDocument;
  const property = propertiesById.get(series.propertyId);
  return property && listCurrentDocuments(property).find((other) => isSameSeries(other, series));
}

/** Returns the documents whose files must be on the phone. */
function listRequiredDocuments(selection, portfolio) {
  const singleDocuments = selection.documents.flatMap(
    (document) => resolveSelectedDocument(document, portfolio) ?? [],
  );
  const properties = selection.propertyIds.flatMap((id) => portfolio.propertiesById.get(id) ?? []);
  return [...new Set([...singleDocuments, ...properties.flatMap(listCurrentDocuments)])];
}

/** Returns the required documents whose files have not arrived. */
export function listPendingDocuments({ selection, filesById }, portfolio) {
  return listRequiredDocuments(selection, portfolio).filter(({ id }) => !filesById[id]);
}

/**
 * Splits the stored files into `downloadedFiles`, which are never evicted, and `cachedFiles`.
 * Another version counts as downloaded until the required one has arrived.
 */
export function partitionFiles({ selection, filesById }, portfolio) {
  const requiredIds = new Set(listRequiredDocuments(selection, portfolio).map(({ id }) => id));
  const pendingDocuments = listPendingDocuments({ selection, filesById }, portfolio);

  function isDownloaded({ documentId }) {
    if (requiredIds.has(documentId)) return true;
    const document = portfolio.documentsById.get(documentId);
    if (!document || document.deletedAt) return false;
    return pendingDocuments.some((other) => isSameSeries(other, document));
  }

  const files = Object.values(filesById);
  return {
    downloadedFiles: files.filter(isDownloaded),
    cachedFiles: files.filter((file) => !isDownloaded(file)),
  };
}

/** Returns the files of deleted documents, and the least recently used beyond MAX_CACHE_BYTES. */
export function listEvictedFiles(state, portfolio) {
  const { cachedFiles } = partitionFiles(state, portfolio);
  const evictedFiles = [];
  let cachedBytes = 0;
  for (const file of cachedFiles.sort((first, second) => second.usedAt - first.usedAt)) {
    const isDeleted = Boolean(portfolio.documentsById.get(file.documentId)?.deletedAt);
    if (isDeleted || cachedBytes + file.sizeBytes > MAX_CACHE_BYTES) evictedFiles.push(file);
    else cachedBytes += file.sizeBytes;
  }
  return evictedFiles;
}
