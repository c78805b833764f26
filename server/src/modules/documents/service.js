import { createNotFoundError } from '../../errors.js';
import { fetchProperty } from '../properties/repository.js';
import { fetchDocument, fetchDocumentPage } from './repository.js';
import { fetchSearchPage } from './search-repository.js';
import { getRenditionKey } from './storage-keys.js';
import { fetchSnippets } from './text-repository.js';
import { splitSearchWords } from './text-search.js';

export function getDocument({ database }, actor, documentId) {
  return database.withOrgReadTransaction(actor.orgId, (transaction) =>
    fetchDocument(transaction, actor.orgId, documentId),
  );
}

/** With `q`, lists the documents whose text matches it, each with a `snippet`. */
export function listDocuments({ database }, actor, { q: searchText, ...filters }) {
  return database.withOrgReadTransaction(actor.orgId, async (transaction) => {
    if (filters.propertyId) await fetchProperty(transaction, actor.orgId, filters.propertyId);
    if (!searchText) return fetchDocumentPage(transaction, actor.orgId, filters);

    const searchWords = splitSearchWords(searchText);
    const page = await fetchSearchPage(transaction, actor.orgId, searchWords, filters);
    const documentIds = page.items.map(({ id }) => id);
    const snippetsById = await fetchSnippets(transaction, actor.orgId, documentIds, searchWords);
    const items = page.items.map((item) => ({ ...item, snippet: snippetsById.get(item.id) }));
    return { ...page, items };
  });
}

/** Returns `{ fileName, mimeType, sizeBytes, body }`, where `body` streams the uploaded bytes. */
export async function openOriginal(context, actor, documentId) {
  const { fileName, mimeType, sizeBytes, storageKey } = await getDocument(
    context,
    actor,
    documentId,
  );
  return { fileName, mimeType, sizeBytes, body: await context.storage.openReadStream(storageKey) };
}

/** Returns a JPEG stream. `rendition` is `thumbnail` or `preview`. */
export async function openRendition(context, actor, documentId, rendition) {
  const document = await getDocument(context, actor, documentId);
  const hasRendition = rendition === 'thumbnail' ? document.hasThumbnail : document.hasPreview;
  if (!hasRendition) throw createNotFoundError('El documento no tiene vista previa');
  return context.storage.openReadStream(getRenditionKey(document.storageKey, rendition));
}
