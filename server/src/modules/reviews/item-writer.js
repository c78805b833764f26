import {
  canLinkDocument,
  findMatchingDocument,
  MAX_REVIEW_ITEM_COUNT,
  TOO_MANY_ITEMS_MESSAGE,
} from '@lindero/domain/reviews';
import { createValidationError } from '../../errors.js';
import { assertDocumentTypesExist } from '../document-types/repository.js';
import { fetchDocument, fetchFiledDocuments } from '../documents/repository.js';
import { fetchReviewItems, insertReviewItems, updateReviewItem } from './repository.js';

/** Adds `newItems` (of `newReviewItemSchema`) to the end of `review`. */
export async function appendItems(context, transaction, actor, { review, newItems }) {
  const { orgId } = actor;
  const existingItems = await fetchReviewItems(transaction, orgId, [review.id]);
  if (existingItems.length + newItems.length > MAX_REVIEW_ITEM_COUNT) {
    throw createValidationError(TOO_MANY_ITEMS_MESSAGE);
  }
  await assertDocumentTypesExist(
    transaction,
    orgId,
    newItems.flatMap(({ typeId }) => typeId ?? []),
  );
  const filedDocuments = await fetchFiledDocuments(transaction, orgId, review.propertyId);
  const firstPosition = (existingItems.at(-1)?.position ?? 0) + 1;

  const rows = [];
  for (const { id, label, done = false, typeId = null, documentId } of newItems) {
    if (documentId) await assertDocumentIsLinkable(transaction, review, documentId);
    const linkedId = documentId ?? findMatchingDocument(filedDocuments, typeId)?.id ?? null;
    rows.push({
      id,
      orgId,
      reviewId: review.id,
      position: firstPosition + rows.length,
      label,
      typeId,
      ...buildLinkValues(linkedId),
      ...buildDoneValues(context, actor, done),
    });
  }
  await insertReviewItems(transaction, rows);
}

/** Writes the `fields` (of `reviewItemChangesSchema`) that differ in `item`, and returns them. */
export async function writeItemChanges(context, transaction, actor, { review, item, fields }) {
  const changedFields = Object.fromEntries(
    Object.entries(fields).filter(([field, value]) =>
      // An item whose document was purged is still linked, although its documentId is null.
      value === null ? item.isLinked : value !== item[field],
    ),
  );
  if (Object.keys(changedFields).length === 0) return changedFields;

  const { label, done, documentId } = changedFields;
  if (documentId) await assertDocumentIsLinkable(transaction, review, documentId);
  await updateReviewItem(transaction, actor.orgId, item.id, {
    label,
    ...(done !== undefined && buildDoneValues(context, actor, done)),
    ...(documentId !== undefined && buildLinkValues(documentId)),
  });
  return changedFields;
}

function buildDoneValues({ clock }, actor, done) {
  return { done, doneBy: done ? actor.id : null, doneAt: done ? clock.now() : null };
}

function buildLinkValues(documentId) {
  return { documentId, isLinked: documentId !== null };
}

async function assertDocumentIsLinkable(transaction, review, documentId) {
  const document = await fetchDocument(transaction, review.orgId, documentId);
  if (!canLinkDocument(review, document)) {
    throw createValidationError('Elige un documento del expediente de este inmueble');
  }
}
