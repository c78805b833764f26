import { getSuccessBody } from './api-client.js';

/** `fields` need a `propertyId`. Without `items` or a `checklistKey`, the review is empty. */
export function createReview(client, fields) {
  return getSuccessBody(client.post('/reviews', { name: 'Compra', ...fields }));
}

export function getReview(client, reviewId) {
  return getSuccessBody(client.get(`/reviews/${reviewId}`));
}

/** Returns the `items` of a new review: `totalCount` of them, the first `doneCount` done. */
export function buildReviewItems({ totalCount, doneCount = 0 }) {
  return Array.from({ length: totalCount }, (_, index) => ({
    label: `Punto ${index + 1}`,
    done: index < doneCount,
  }));
}
