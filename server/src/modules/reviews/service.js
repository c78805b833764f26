import { buildChecklistItems, REVIEW_CHECKLISTS } from '@lindero/domain/review-checklists';
import { canDeleteReview } from '@lindero/domain/reviews';
import { isAlreadyCreated } from '../../client-ids.js';
import { createForbiddenError } from '../../errors.js';
import { listFieldChanges, recordAuditEvent } from '../audit/service.js';
import { fetchDocumentTypes } from '../document-types/repository.js';
import { fetchProperty } from '../properties/repository.js';
import { fetchWritableProperty } from '../properties/service.js';
import { loadReviewDetail, loadReviewDetails } from './detail-loader.js';
import { appendItems, writeItemChanges } from './item-writer.js';
import {
  deleteReview,
  deleteReviewItem,
  fetchReview,
  fetchReviewItem,
  fetchReviewPage,
  insertReview,
  updateReview,
} from './repository.js';

export function listReviews(context, actor, filters) {
  return context.database.withOrgReadTransaction(actor.orgId, async (transaction) => {
    if (filters.propertyId) await fetchProperty(transaction, actor.orgId, filters.propertyId);
    const page = await fetchReviewPage(transaction, actor.orgId, filters);
    const items = await loadReviewDetails(context, transaction, actor.orgId, page.items);
    return { ...page, items };
  });
}

export function getReview(context, actor, reviewId) {
  return context.database.withOrgReadTransaction(actor.orgId, (transaction) =>
    loadReviewDetail(context, transaction, actor.orgId, reviewId),
  );
}

export function createReview(context, actor, { checklistKey, items = [], ...fields }) {
  const { orgId } = actor;
  return context.database.withOrgTransaction(orgId, async (transaction) => {
    if (await isAlreadyCreated(transaction, 'reviews', { orgId, id: fields.id }))
      return loadReviewDetail(context, transaction, orgId, fields.id);

    await fetchWritableProperty(transaction, orgId, fields.propertyId);
    const review = await insertReview(transaction, {
      ...fields,
      name: fields.name ?? REVIEW_CHECKLISTS[checklistKey].name,
      orgId,
      createdBy: actor.id,
      createdAt: context.clock.now(),
    });
    const checklistItems = checklistKey
      ? buildChecklistItems(checklistKey, await fetchDocumentTypes(transaction, orgId))
      : [];
    const newItems = [...checklistItems, ...items];
    await appendItems(context, transaction, actor, { review, newItems });
    await recordReviewEvent(context, transaction, actor, {
      review,
      action: 'review.created',
      summary: `Creó la revisión ${review.name}`,
    });
    return loadReviewDetail(context, transaction, orgId, review.id);
  });
}

export function editReview(context, actor, reviewId, fields) {
  return changeReview(context, actor, reviewId, async (transaction, review) => {
    const changes = listFieldChanges(review, fields);
    if (changes.length === 0) return;
    await updateReview(transaction, actor.orgId, reviewId, fields);
    await recordReviewEvent(context, transaction, actor, {
      review,
      action: 'review.updated',
      summary: `Editó la revisión ${fields.name ?? review.name}`,
      changes,
    });
  });
}

export function removeReview(context, actor, reviewId) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const review = await fetchWritableReview(transaction, actor.orgId, reviewId);
    if (!canDeleteReview(actor, review)) {
      throw createForbiddenError('Solo quien creó la revisión o un administrador puede eliminarla');
    }
    await deleteReview(transaction, actor.orgId, reviewId);
    await recordReviewEvent(context, transaction, actor, {
      review,
      action: 'review.deleted',
      summary: `Eliminó la revisión ${review.name}`,
    });
  });
}

export function addReviewItem(context, actor, reviewId, newItem) {
  return changeReview(context, actor, reviewId, async (transaction, review) => {
    if (await isAlreadyCreated(transaction, 'reviewItems', { orgId: actor.orgId, id: newItem.id }))
      return;
    await appendItems(context, transaction, actor, { review, newItems: [newItem] });
    await recordReviewEvent(context, transaction, actor, {
      review,
      action: 'review.item_added',
      summary: `Agregó «${newItem.label}» a la revisión ${review.name}`,
    });
  });
}

export function editReviewItem(context, actor, { reviewId, itemId, fields }) {
  return changeReview(context, actor, reviewId, async (transaction, review) => {
    const item = await fetchReviewItem(transaction, actor.orgId, { reviewId, itemId });
    const changedFields = await writeItemChanges(context, transaction, actor, {
      review,
      item,
      fields,
    });
    if (Object.keys(changedFields).length === 0) return;
    await recordReviewEvent(context, transaction, actor, {
      review,
      action: 'review.item_updated',
      summary: `${describeItemEdit(changedFields)} «${item.label}» en la revisión ${review.name}`,
      changes: listFieldChanges(item, changedFields),
    });
  });
}

export function removeReviewItem(context, actor, { reviewId, itemId }) {
  return changeReview(context, actor, reviewId, async (transaction, review) => {
    const item = await fetchReviewItem(transaction, actor.orgId, { reviewId, itemId });
    await deleteReviewItem(transaction, actor.orgId, itemId);
    await recordReviewEvent(context, transaction, actor, {
      review,
      action: 'review.item_removed',
      summary: `Quitó «${item.label}» de la revisión ${review.name}`,
    });
  });
}

/** Runs `applyChange(transaction, review)` on a writable review, and returns the updated review. */
function changeReview(context, actor, reviewId, applyChange) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    await applyChange(transaction, await fetchWritableReview(transaction, actor.orgId, reviewId));
    return loadReviewDetail(context, transaction, actor.orgId, reviewId);
  });
}

async function fetchWritableReview(transaction, orgId, reviewId) {
  const review = await fetchReview(transaction, orgId, reviewId);
  await fetchWritableProperty(transaction, orgId, review.propertyId);
  return review;
}

function recordReviewEvent(context, transaction, actor, { review, ...event }) {
  return recordAuditEvent(context, transaction, actor, {
    ...event,
    subjectId: review.id,
    propertyId: review.propertyId,
  });
}

function describeItemEdit({ done, documentId }) {
  if (done !== undefined) return done ? 'Marcó' : 'Desmarcó';
  if (documentId === undefined) return 'Editó';
  return documentId ? 'Vinculó un documento a' : 'Desvinculó el documento de';
}
