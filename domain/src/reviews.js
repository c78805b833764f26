import { z } from 'zod';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  createSelectionSchema,
  idSchema,
} from './field-schemas.js';
import { REVIEW_CHECKLIST_KEYS } from './review-checklists.js';
import { hasRole } from './roles.js';

export const MAX_REVIEW_ITEM_COUNT = 200;
export const TOO_MANY_ITEMS_MESSAGE = `Una revisión admite hasta ${MAX_REVIEW_ITEM_COUNT} puntos`;

export const REVIEW_FLAG_LABELS = {
  deleted: 'El documento se eliminó',
  unfiled: 'El documento aún no está en el expediente',
  moved: 'El documento pasó a otro inmueble',
  replaced: 'Ya no es la versión actual',
  expired: 'El documento venció',
};

const MISSING_NAME_MESSAGE = 'Escribe el nombre de la revisión';

/** A null `documentId` unlinks the item. */
export const reviewItemChangesSchema = z
  .object({
    label: createRequiredTextSchema(200, 'Escribe qué hay que revisar'),
    done: z.boolean(),
    documentId: idSchema.nullable(),
  })
  .partial();

/** An item with a `typeId` and no `documentId` starts linked to the document of that type. */
export const newReviewItemSchema = reviewItemChangesSchema.extend({
  label: reviewItemChangesSchema.shape.label.unwrap(),
  typeId: idSchema.nullish(),
});

export const reviewChangesSchema = z.object({
  name: createRequiredTextSchema(120, MISSING_NAME_MESSAGE).optional(),
  dueOn: calendarDateSchema.nullish(),
});

/** `checklistKey` supplies the default name, and its items precede `items`. */
export const newReviewSchema = reviewChangesSchema
  .extend({
    propertyId: createSelectionSchema('Elige el inmueble'),
    checklistKey: z.enum(REVIEW_CHECKLIST_KEYS, 'Elige una lista de revisión').nullish(),
    items: z
      .array(newReviewItemSchema)
      .max(MAX_REVIEW_ITEM_COUNT, TOO_MANY_ITEMS_MESSAGE)
      .default([]),
  })
  .refine(({ name, checklistKey }) => name !== undefined || Boolean(checklistKey), {
    path: ['name'],
    error: MISSING_NAME_MESSAGE,
  });

/** Returns 0 to 100, rounded down so that 100 means every item. */
export function getReviewProgress({ doneCount, totalCount }) {
  return totalCount === 0 ? 0 : Math.floor((100 * doneCount) / totalCount);
}

/** Returns the fields of a review that derive from its `items`. */
export function summarizeReviewItems(items) {
  const counts = {
    doneCount: items.filter((item) => item.done).length,
    flaggedCount: items.filter((item) => item.flag !== null).length,
    totalCount: items.length,
  };
  return { ...counts, progress: getReviewProgress(counts) };
}

export function isReviewOverdue({ dueOn, progress }, today) {
  return dueOn !== null && dueOn < today && progress < 100;
}

export function canDeleteReview(user, review) {
  return review.createdBy === user.id || hasRole(user, 'admin');
}

/**
 * Any version in the expediente of the review's property can be linked. So can an upload that is
 * not filed yet, so that an upload from an item stays linked whenever it is reviewed.
 */
export function canLinkDocument(review, document) {
  if (document.deletedAt !== null) return false;
  return document.version === null || document.propertyId === review.propertyId;
}

/**
 * Returns the document among a property's `filedDocuments` that an item of `typeId` starts linked
 * to: the unlabelled one or, failing that, the one that stays valid longest.
 */
export function findMatchingDocument(filedDocuments, typeId) {
  const candidates = filedDocuments.filter((document) => document.typeId === typeId);
  return (
    candidates.find((document) => document.label === null) ??
    candidates.find((document) => document.expiresOn === null) ??
    candidates.sort((first, second) => second.expiresOn.localeCompare(first.expiresOn))[0]
  );
}

/**
 * Returns the key in REVIEW_FLAG_LABELS of the problem with a linked `document`, or null.
 * `document` is null once it has been purged, and `expires` is that of its type.
 */
export function getLinkFlag({ review, document, expires, today }) {
  if (document === null || document.deletedAt !== null) return 'deleted';
  if (document.version === null) return 'unfiled';
  if (document.propertyId !== review.propertyId) return 'moved';
  if (document.state !== 'filed') return 'replaced';
  return expires && document.expiresOn !== null && document.expiresOn < today ? 'expired' : null;
}
