import { SLOT_STATUSES } from '@lindero/domain/slots';
import { z } from 'zod';
import { statusCountsSchema } from '../properties/schemas.js';
import { reviewSummarySchema } from '../reviews/schemas.js';

const figureSchema = z.object({
  label: z.string(),
  count: z.int(),
  filter: z
    .object({
      statuses: z.array(z.enum(SLOT_STATUSES)),
      state: z.string(),
      typeId: z.string(),
      withinDays: z.int(),
      month: z.string(),
    })
    .partial(),
});

const complianceFigureSchema = figureSchema.extend({
  statusCounts: statusCountsSchema,
  compliancePercent: z.int(),
});

export const reportSchema = z.object({
  today: z.string(),
  propertyCount: z.int(),
  total: complianceFigureSchema,
  statuses: z.array(figureSchema.extend({ status: z.enum(SLOT_STATUSES) })),
  expiryWindows: z.array(figureSchema),
  expiryMonths: z.array(figureSchema),
  states: z.array(complianceFigureSchema),
  documentTypes: z.array(complianceFigureSchema),
  openProcedures: z.object({ count: z.int(), overdueCount: z.int(), costMxn: z.string() }),
  reviews: z.array(reviewSummarySchema),
});
