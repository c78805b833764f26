import { indexById } from '@lindero/domain/collections';
import { isOlderDocument, isSameSeries } from '@lindero/domain/documents';
import { RequestError } from '../../errors.js';
import { fetchDocumentTypes } from '../document-types/repository.js';
import { confirmDocument } from '../documents/filing-service.js';
import { fetchDocument, fetchFiledDocuments } from '../documents/repository.js';
import { fetchPropertyNames } from '../properties/repository.js';
import {
  countReviewReasons,
  fetchReviewIds,
  fetchReviewPage,
  findReviewDocument,
} from './review-repository.js';
import { buildSuggestion } from './review-suggestions.js';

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

/** Returns one queued document, with its position among those that have the optional `reason`. */
export function getReviewItem({ database }, { orgId }, documentId, reason) {
  return database.withOrgReadTransaction(orgId, async (transaction) => {
    await fetchDocument(transaction, orgId, documentId);
    const document = await findReviewDocument(transaction, orgId, documentId);
    if (!document)
      throw new RequestError(409, 'already_reviewed', 'Este documento ya no está por revisar');
    const catalog = await loadCatalog(transaction, orgId);
    const suggestion = buildSuggestion(document, catalog);
    const queueIds = await fetchReviewIds(transaction, orgId, reason);
    const index = queueIds.indexOf(documentId);
    return {
      ...catalog,
      document,
      suggestion,
      isOlder: await hasNewerVersion(transaction, orgId, suggestion.fields),
      queue: {
        index,
        length: queueIds.length,
        previousId: queueIds[index - 1],
        nextId: queueIds[index + 1],
      },
    };
  });
}

/** With `keepsNewerVersion`, a document older than the current one is filed as history. */
export async function confirmReviewItem(
  context,
  actor,
  documentId,
  { keepsNewerVersion, ...fields },
) {
  const isHistory =
    keepsNewerVersion &&
    (await context.database.withOrgReadTransaction(actor.orgId, (transaction) =>
      hasNewerVersion(transaction, actor.orgId, fields),
    ));
  return confirmDocument(context, actor, documentId, { ...fields, isHistory });
}

/** Files those of `documentIds` that are still queued with a complete suggestion, and counts them. */
export async function confirmSuggestions(context, actor, documentIds) {
  const { orgId } = actor;
  const { database } = context;
  const catalog = await database.withOrgReadTransaction(orgId, (transaction) =>
    loadCatalog(transaction, orgId),
  );
  let confirmedCount = 0;
  for (const documentId of documentIds) {
    const document = await database.withOrgReadTransaction(orgId, (transaction) =>
      findReviewDocument(transaction, orgId, documentId),
    );
    const suggestion = document && buildSuggestion(document, catalog);
    if (!suggestion?.isComplete) continue;
    await confirmReviewItem(context, actor, documentId, {
      ...suggestion.fields,
      keepsNewerVersion: true,
    });
    confirmedCount += 1;
  }
  return confirmedCount;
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
