import { sql } from 'kysely';
import { createNotFoundError } from '../../errors.js';
import { fetchPage } from '../../pagination.js';
import { documentSchema } from './schemas.js';

export const NEWEST_UPLOAD_FIRST = {
  table: 'documents',
  sortColumn: 'uploadedAt',
  direction: 'desc',
};

const SUMMARY_COLUMNS = Object.keys(documentSchema.shape);

export function selectDocumentSummaries(transaction, orgId) {
  return transaction.selectFrom('documents').select(SUMMARY_COLUMNS).where('orgId', '=', orgId);
}

/** Returns the document whose columns equal `criteria`, deleted or not. */
export function findDocument(transaction, orgId, criteria) {
  return selectDocuments(transaction, orgId, criteria).executeTakeFirst();
}

/** Throws 404 for a deleted document, unless `includeDeleted`. */
export async function fetchDocument(
  transaction,
  orgId,
  documentId,
  { includeDeleted = false } = {},
) {
  const document = await findDocument(transaction, orgId, { id: documentId });
  if (!document || (document.deletedAt && !includeDeleted))
    throw createNotFoundError('No encontramos ese documento');
  return document;
}

/** Returns the documents with this checksum that are not deleted, oldest first. */
export function fetchCopies(transaction, orgId, sha256) {
  return selectDocuments(transaction, orgId, { sha256 })
    .where('deletedAt', 'is', null)
    .orderBy('uploadedAt')
    .execute();
}

export function selectListedDocuments(transaction, orgId, { propertyId, typeId, state, deleted }) {
  return selectDocumentSummaries(transaction, orgId)
    .where((builder) => builder.and({ propertyId, typeId, state }))
    .where('deletedAt', deleted ? 'is not' : 'is', null);
}

export function fetchDocumentPage(transaction, orgId, { cursor, limit, ...filters }) {
  return fetchPage(selectListedDocuments(transaction, orgId, filters), {
    ...NEWEST_UPLOAD_FIRST,
    cursor,
    limit,
  });
}

/** Returns the current version of every series of `propertyId`, with the fields that slots need. */
export function fetchFiledDocuments(transaction, orgId, propertyId) {
  return transaction
    .selectFrom('documents')
    .select(['id', 'propertyId', 'typeId', 'label', 'state', 'version', 'issuedOn', 'expiresOn'])
    .where('orgId', '=', orgId)
    .where('propertyId', '=', propertyId)
    .where('state', '=', 'filed')
    .execute();
}

/** Returns every version of every series of one property and type, highest version first. */
export function fetchVersions(transaction, orgId, { propertyId, typeId }) {
  return selectDocumentSummaries(transaction, orgId)
    .where((builder) => builder.and({ propertyId, typeId }))
    .where('version', 'is not', null)
    .orderBy('version', 'desc')
    .execute();
}

/** Returns the documents of `documentIds`, deleted ones too, each with its `storageKey`. */
export function fetchStoredDocuments(transaction, orgId, documentIds) {
  return selectDocumentSummaries(transaction, orgId)
    .select('storageKey')
    .where('id', '=', sql`any(${documentIds})`)
    .execute();
}

export function fetchStoredFileRecords(transaction, orgId) {
  return transaction
    .selectFrom('documents')
    .select(['storageKey', 'sha256'])
    .where('orgId', '=', orgId)
    .execute();
}

export function insertDocument(transaction, values) {
  return transaction
    .insertInto('documents')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateDocument(transaction, orgId, documentId, values) {
  return transaction
    .updateTable('documents')
    .set(values)
    .where('orgId', '=', orgId)
    .where('id', '=', documentId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function deleteTrashedDocuments(transaction, orgId, deletedBefore) {
  return transaction
    .deleteFrom('documents')
    .where('orgId', '=', orgId)
    .where('deletedAt', '<', deletedBefore)
    .returningAll()
    .execute();
}

function selectDocuments(transaction, orgId, criteria) {
  return transaction
    .selectFrom('documents')
    .selectAll()
    .where((builder) => builder.and({ orgId, ...criteria }));
}
