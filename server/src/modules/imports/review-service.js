import { indexById } from '@lindero/domain/collections';
import { isOlderDocument, isSameSeries } from '@lindero/domain/documents';
import { RequestError } from '../../errors.js';
import { fetchDocumentTypes } from '../document-types/repository.js';
import { applyConfirmation } from '../documents/filing-service.js';
import { fetchDocument, fetchFiledDocuments } from '../documents/repository.js';
import { splitSearchWords } from '../documents/text-search.js';
import { fetchPropertyNames } from '../properties/repository.js';
import { fetchMatchingProperties } from './property-repository.js';
import {
  countReviewReasons,
  fetchQueuePosition,
  fetchReviewPage,
  findReviewDocument,
} from './review-repository.js';
import { buildSuggestion, listCandidatePropertyIds } from './review-suggestions.js';

const MAX_SEARCH_RESULT_COUNT = 20;

/** Returns a page of the documents in `needs_review`, each with its `suggestion`. */
export function listReviewQueue({ database }, { orgId }, filters) {
  return database.withOrgReadTransaction(orgId, async (transaction) => {
    const { items, nextCursor } = await fetchReviewPage(transaction, orgId, filters);
    const propertyIds = items.map((document) => document.propertyId);
    const catalog = await loadCatalog(transaction, orgId, propertyIds);
    return {
      ...catalog,
      documents: items.map((document) => ({
        ...document,
        suggestion: buildSuggestion(document, catalog),
      })),
      nextCursor,
      reasons: await countReviewReasons(transaction, orgId),
    };
  });
}

/**
 * Returns one queued document, with its position among those that have the optional `reason`.
 * `propertiesById` holds the document's candidates and the optional `selectedPropertyId`.
 */
export function getReviewItem({ database }, { orgId }, documentId, { reason, selectedPropertyId }) {
  return database.withOrgReadTransaction(orgId, async (transaction) => {
    const document = await fetchQueuedDocument(transaction, orgId, documentId);
    const propertyIds = [...listCandidatePropertyIds(document), selectedPropertyId];
    const catalog = await loadCatalog(transaction, orgId, propertyIds);
    const suggestion = buildSuggestion(document, catalog);
    return {
      ...catalog,
      document,
      suggestion,
      isOlder: await hasNewerVersion(transaction, orgId, suggestion.fields),
      queue: await fetchQueuePosition(transaction, document, reason),
    };
  });
}

/** Returns `{ properties, hasMore }`: the first active ones that have every word of `searchText`. */
export async function searchProperties({ database }, { orgId }, searchText) {
  const properties = await database.withOrgReadTransaction(orgId, (transaction) =>
    fetchMatchingProperties(transaction, orgId, {
      searchWords: splitSearchWords(searchText),
      limit: MAX_SEARCH_RESULT_COUNT + 1,
    }),
  );
  return {
    properties: properties.slice(0, MAX_SEARCH_RESULT_COUNT),
    hasMore: properties.length > MAX_SEARCH_RESULT_COUNT,
  };
}

/** With `fields.keepsNewerVersion`, a document older than the current one is filed as history. */
export function confirmReviewItem(context, actor, documentId, fields) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const document = await fetchQueuedDocument(transaction, actor.orgId, documentId);
    return fileQueuedDocument(context, transaction, actor, { document, ...fields });
  });
}

/** Files those of `documentIds` that are still queued with a complete suggestion, and counts them. */
export async function confirmSuggestions(context, actor, documentIds) {
  let confirmedCount = 0;
  for (const documentId of documentIds) {
    if (await confirmSuggestion(context, actor, documentId)) confirmedCount += 1;
  }
  return confirmedCount;
}

/** Resolves to the filed document, or to null when it was skipped. */
function confirmSuggestion(context, actor, documentId) {
  const { orgId } = actor;
  return context.database.withOrgTransaction(orgId, async (transaction) => {
    const document = await findReviewDocument(transaction, orgId, documentId);
    if (!document) return null;
    const catalog = await loadCatalog(transaction, orgId, [document.propertyId]);
    const { fields, isComplete } = buildSuggestion(document, catalog);
    if (!isComplete) return null;
    const values = { document, ...fields, keepsNewerVersion: true };
    return fileQueuedDocument(context, transaction, actor, values);
  });
}

async function fileQueuedDocument(context, transaction, actor, values) {
  const { document, keepsNewerVersion, ...fields } = values;
  const isHistory = keepsNewerVersion && (await hasNewerVersion(transaction, actor.orgId, fields));
  const input = { ...fields, isHistory };
  return applyConfirmation(context, transaction, actor, { document, input });
}

/** Throws 404 for an unknown document, and 409 for one that was filed or discarded. */
async function fetchQueuedDocument(transaction, orgId, documentId) {
  const document = await findReviewDocument(transaction, orgId, documentId);
  if (document) return document;
  await fetchDocument(transaction, orgId, documentId, { includeDeleted: true });
  throw new RequestError(409, 'already_reviewed', 'Este documento ya se revisó');
}

async function loadCatalog(transaction, orgId, propertyIds) {
  return {
    propertiesById: indexById(await fetchPropertyNames(transaction, orgId, propertyIds)),
    documentTypesById: indexById(await fetchDocumentTypes(transaction, orgId)),
  };
}

async function hasNewerVersion(transaction, orgId, fields) {
  const filedDocuments = await fetchFiledDocuments(transaction, orgId, fields.propertyId);
  return filedDocuments.some(
    (other) => isSameSeries(other, fields) && isOlderDocument(fields, other),
  );
}
