import { getToday } from '@lindero/domain/calendar-dates';
import { groupRows, indexById } from '@lindero/domain/collections';
import { getLinkFlag, summarizeReviewItems } from '@lindero/domain/reviews';
import { fetchDocumentTypes } from '../document-types/repository.js';
import { fetchStoredDocuments } from '../documents/repository.js';
import { fetchReview, fetchReviewItems } from './repository.js';

/**
 * Returns `reviews` with their counts and `items`. Each item has its linked `document`, that
 * document's `documentType` and its `flag`, or null for each.
 */
export async function loadReviewDetails({ clock }, transaction, orgId, reviews) {
  const today = getToday(clock.now());
  const reviewIds = reviews.map(({ id }) => id);
  const allItems = await fetchReviewItems(transaction, orgId, reviewIds);
  const itemsByReviewId = groupRows(allItems, (item) => item.reviewId);
  const documentIds = allItems.flatMap((item) => item.documentId ?? []);
  const documentsById = indexById(await fetchStoredDocuments(transaction, orgId, documentIds));
  const documentTypesById = indexById(await fetchDocumentTypes(transaction, orgId));

  function attachLink(review, item) {
    const document = documentsById.get(item.documentId) ?? null;
    const documentType = documentTypesById.get(document?.typeId) ?? null;
    const expires = documentType?.expires;
    const flag = item.isLinked ? getLinkFlag({ review, document, expires, today }) : null;
    return { ...item, document, documentType, flag };
  }

  return reviews.map((review) => {
    const items = (itemsByReviewId.get(review.id) ?? []).map((item) => attachLink(review, item));
    return { ...review, ...summarizeReviewItems(items), items };
  });
}

export async function loadReviewDetail(context, transaction, orgId, reviewId) {
  const review = await fetchReview(transaction, orgId, reviewId);
  const [detail] = await loadReviewDetails(context, transaction, orgId, [review]);
  return detail;
}
