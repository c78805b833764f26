import { sql } from 'kysely';
import { createNotFoundError } from '../../errors.js';
import { fetchPage } from '../../pagination.js';

export function insertBatch(transaction, values) {
  return transaction
    .insertInto('uploadBatches')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function fetchBatch(transaction, orgId, batchId) {
  return selectBatches(transaction, orgId)
    .where('uploadBatches.id', '=', batchId)
    .executeTakeFirstOrThrow(() => createNotFoundError('No encontramos esa carga'));
}

/** Returns the batches whose columns equal `criteria`. */
export function fetchMatchingBatches(transaction, orgId, criteria) {
  return selectBatches(transaction, orgId)
    .where((builder) => builder.and(criteria))
    .execute();
}

export function fetchLatestBatches(transaction, orgId, limit) {
  return selectBatches(transaction, orgId)
    .orderBy('uploadBatches.createdAt', 'desc')
    .limit(limit)
    .execute();
}

export async function insertEntries(transaction, entries) {
  if (entries.length > 0) await transaction.insertInto('uploadEntries').values(entries).execute();
}

export async function deleteEntriesWithoutUpload(transaction, orgId, batchId) {
  await transaction
    .deleteFrom('uploadEntries')
    .where((builder) => builder.and({ orgId, batchId }))
    .where('state', '<>', 'uploaded')
    .execute();
}

export function fetchEntry(transaction, orgId, entryId) {
  return selectEntries(transaction, { orgId, id: entryId }).executeTakeFirstOrThrow(() =>
    createNotFoundError('No encontramos ese archivo en la carga'),
  );
}

export function fetchPendingEntries(transaction, orgId, batchId) {
  return selectEntries(transaction, { orgId, batchId, state: 'pending' }).execute();
}

export async function updateEntry(transaction, orgId, entryId, values) {
  await transaction
    .updateTable('uploadEntries')
    .set(values)
    .where('orgId', '=', orgId)
    .where('id', '=', entryId)
    .execute();
}

/** Returns the undeleted documents with one of `checksums`, each with its entry's columns. */
export function fetchStoredCopies(transaction, orgId, checksums) {
  return transaction
    .selectFrom('documents')
    .leftJoin('uploadEntries', joinEntryToDocument)
    .select([
      'documents.sha256',
      'documents.propertyId',
      'requestedPropertyId',
      'fileName',
      'path',
      'batchId',
    ])
    .where('documents.orgId', '=', orgId)
    .where('documents.sha256', '=', sql`any(${checksums})`)
    .where('deletedAt', 'is', null)
    .execute();
}

/** Returns the entry count of each outcome that the batch has. */
export async function countEntryOutcomes(transaction, orgId, batchId) {
  const rows = await transaction
    .selectFrom('uploadEntries')
    .select((builder) => ['outcome', builder.fn.countAll().as('entryCount')])
    .where((builder) => builder.and({ orgId, batchId }))
    .groupBy('outcome')
    .execute();
  return Object.fromEntries(rows.map(({ outcome, entryCount }) => [outcome, entryCount]));
}

export function fetchEntryPage(transaction, orgId, batchId, { outcome, cursor, limit }) {
  const selectName = (table, idColumn) =>
    transaction
      .selectFrom(table)
      .select('name')
      .where(`${table}.orgId`, '=', orgId)
      .whereRef(`${table}.id`, '=', idColumn);
  const query = transaction
    .selectFrom('uploadEntries')
    .leftJoin('documents', joinEntryToDocument)
    .select((builder) => [
      'uploadEntries.id',
      'path',
      'documentId',
      'outcome',
      builder.fn.coalesce('reason', 'reviewReason').as('reason'),
      builder('documents.state', '=', 'superseded').as('isSuperseded'),
      selectName('properties', 'documents.propertyId').as('propertyName'),
      selectName('documentTypes', 'documents.typeId').as('typeName'),
    ])
    .where('uploadEntries.orgId', '=', orgId)
    .where('batchId', '=', batchId)
    .$if(outcome !== undefined, (builder) => builder.where('outcome', '=', outcome));
  return fetchPage(query, { table: 'uploadEntries', sortColumn: 'path', cursor, limit });
}

function selectBatches(transaction, orgId) {
  return transaction
    .selectFrom('uploadBatches')
    .innerJoin('users', 'users.id', 'uploadBatches.createdBy')
    .selectAll('uploadBatches')
    .select('users.displayName as creatorName')
    .where('uploadBatches.orgId', '=', orgId);
}

function selectEntries(transaction, criteria) {
  return transaction
    .selectFrom('uploadEntries')
    .selectAll()
    .where((builder) => builder.and(criteria));
}

function joinEntryToDocument(join) {
  return join
    .onRef('documents.orgId', '=', 'uploadEntries.orgId')
    .onRef('documents.id', '=', 'uploadEntries.documentId');
}
