import { REVIEW_FLAG_LABELS } from '@lindero/domain/reviews';
import { z } from 'zod';

export const reviewSummarySchema = z.object({
  id: z.string(),
  propertyId: z.string(),
  propertyName: z.string(),
  name: z.string(),
  dueOn: z.string().nullable(),
  createdBy: z.string(),
  createdAt: z.string(),
  doneCount: z.int(),
  totalCount: z.int(),
  progress: z.int(),
});

const reviewItemSchema = z.object({
  id: z.string(),
  label: z.string(),
  done: z.boolean(),
  doneBy: z.string().nullable(),
  doneAt: z.string().nullable(),
  typeId: z.string().nullable(),
  documentId: z.string().nullable(),
  flag: z
    .enum(Object.keys(REVIEW_FLAG_LABELS))
    .nullable()
    .describe('The problem with the linked document'),
});

export const reviewSchema = reviewSummarySchema.extend({
  flaggedCount: z.int(),
  items: z.array(reviewItemSchema),
});
