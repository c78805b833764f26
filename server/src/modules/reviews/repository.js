import { getReviewProgress } from '@lindero/domain/reviews';
import { sql } from 'kysely';
import { createNotFoundError } from '../../errors.js';
import { fetchPage } from '../../pagination.js';

/**
 * Returns the reviews of the active properties, newest first, each with `propertyName`,
 * `doneCount`, `totalCount` and `progress`.
 */
export async function fetchReviewSummaries(transaction, orgId) {
  const itemCounts = sql`(
    select count(*) filter (where done) as done_count, count(*) as total_count
    from review_items where org_id = reviews.org_id and review_id = reviews.id)`;
  const reviews = await selectActiveReviews(transaction, orgId)
    .crossJoinLateral(itemCounts.as('itemCounts'))
    .select(['doneCount', 'totalCount'])
    .orderBy('reviews.createdAt', 'desc')
    .orderBy('reviews.id', 'desc')
    .execute();
  return reviews.map((review) => ({ ...review, progress: getReviewProgress(review) }));
}

/** Returns the reviews of the active properties, newest first. */
export function fetchReviewPage(transaction, orgId, { propertyId, cursor, limit }) {
  const query = selectActiveReviews(transaction, orgId).where((builder) =>
    builder.and({ propertyId }),
  );
  return fetchPage(query, {
    table: 'reviews',
    sortColumn: 'createdAt',
    direction: 'desc',
    cursor,
    limit,
  });
}

export function fetchReview(transaction, orgId, reviewId) {
  return selectReviews(transaction, orgId)
    .where('reviews.id', '=', reviewId)
    .executeTakeFirstOrThrow(() => createNotFoundError('No encontramos esa revisión'));
}

export function insertReview(transaction, values) {
  return transaction.insertInto('reviews').values(values).returningAll().executeTakeFirstOrThrow();
}

export async function updateReview(transaction, orgId, reviewId, values) {
  await transaction
    .updateTable('reviews')
    .set(values)
    .where('orgId', '=', orgId)
    .where('id', '=', reviewId)
    .execute();
}

export async function deleteReview(transaction, orgId, reviewId) {
  await transaction
    .deleteFrom('reviews')
    .where('orgId', '=', orgId)
    .where('id', '=', reviewId)
    .execute();
}

/** Returns the items of `reviewIds`, each review's in checklist order. */
export function fetchReviewItems(transaction, orgId, reviewIds) {
  return selectReviewItems(transaction, orgId)
    .where('reviewId', '=', sql`any(${reviewIds})`)
    .orderBy('position')
    .execute();
}

export function fetchReviewItem(transaction, orgId, { reviewId, itemId }) {
  return selectReviewItems(transaction, orgId)
    .where('reviewId', '=', reviewId)
    .where('id', '=', itemId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Ese punto ya no está en la revisión'));
}

export async function insertReviewItems(transaction, rows) {
  if (rows.length > 0) await transaction.insertInto('reviewItems').values(rows).execute();
}

export async function updateReviewItem(transaction, orgId, itemId, values) {
  await transaction
    .updateTable('reviewItems')
    .set(values)
    .where('orgId', '=', orgId)
    .where('id', '=', itemId)
    .execute();
}

export async function deleteReviewItem(transaction, orgId, itemId) {
  await transaction
    .deleteFrom('reviewItems')
    .where('orgId', '=', orgId)
    .where('id', '=', itemId)
    .execute();
}

function selectReviews(transaction, orgId) {
  return transaction
    .selectFrom('reviews')
    .innerJoin('properties', (join) =>
      join
        .onRef('properties.orgId', '=', 'reviews.orgId')
        .onRef('properties.id', '=', 'reviews.propertyId'),
    )
    .selectAll('reviews')
    .select('properties.name as propertyName')
    .where('reviews.orgId', '=', orgId);
}

function selectActiveReviews(transaction, orgId) {
  return selectReviews(transaction, orgId).where('properties.archived', '=', false);
}

function selectReviewItems(transaction, orgId) {
  return transaction.selectFrom('reviewItems').selectAll().where('orgId', '=', orgId);
}
