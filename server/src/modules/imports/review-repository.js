import { sql } from 'kysely';
import { fetchPage } from '../../pagination.js';

export async function countReviewDocuments(transaction, orgId) {
  const { documentCount } = await selectQueue(transaction, orgId)
    .select((builder) => builder.fn.countAll().as('documentCount'))
    .executeTakeFirstOrThrow();
  return documentCount;
}

/** Returns `{ reviewReason, documentCount }` rows, most frequent first. */
export function countReviewReasons(transaction, orgId) {
  return selectQueue(transaction, orgId)
    .select((builder) => ['reviewReason', builder.fn.countAll().as('documentCount')])
    .groupBy('reviewReason')
    .orderBy('documentCount', 'desc')
    .orderBy('reviewReason')
    .execute();
}

/** Returns the oldest uploads first. */
export function fetchReviewPage(transaction, orgId, { reason, cursor, limit }) {
  return fetchPage(selectQueuedDocuments(transaction, orgId, reason), {
    table: 'documents',
    sortColumn: 'uploadedAt',
    cursor,
    limit,
  });
}

export function findReviewDocument(transaction, orgId, documentId) {
  return selectQueuedDocuments(transaction, orgId).where('id', '=', documentId).executeTakeFirst();
}

/** Returns `{ index, length, previousId, nextId }` of `document` in the order of `fetchReviewPage`. */
export async function fetchQueuePosition(transaction, { orgId, uploadedAt, id }, reason) {
  const selectNeighbors = (operator) =>
    selectQueue(transaction, orgId, reason).where(
      sql`(uploaded_at, id)`,
      operator,
      sql`(${uploadedAt}, ${id})`,
    );
  const countNeighbors = (operator) => selectNeighbors(operator).select(sql`count(*)`.as('count'));
  const selectNearestId = (operator, direction) =>
    selectNeighbors(operator)
      .select('id')
      .orderBy('uploadedAt', direction)
      .orderBy('id', direction)
      .limit(1);

  const { earlierCount, laterCount, ...neighborIds } = await transaction
    .selectNoFrom([
      countNeighbors('<').as('earlierCount'),
      countNeighbors('>').as('laterCount'),
      selectNearestId('<', 'desc').as('previousId'),
      selectNearestId('>', 'asc').as('nextId'),
    ])
    .executeTakeFirstOrThrow();
  return { index: earlierCount, length: earlierCount + 1 + laterCount, ...neighborIds };
}

function selectQueue(transaction, orgId, reviewReason) {
  return transaction
    .selectFrom('documents')
    .where((builder) => builder.and({ orgId, state: 'needs_review', reviewReason }))
    .where('deletedAt', 'is', null);
}

/** `path` is null for a document that did not come from a bulk upload. */
function selectQueuedDocuments(transaction, orgId, reviewReason) {
  const path = sql`(select path from upload_entries where org_id = documents.org_id and document_id = documents.id)`;
  return selectQueue(transaction, orgId, reviewReason).selectAll().select(path.as('path'));
}
