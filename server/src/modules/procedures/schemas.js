import { APPROVAL_STATES } from '@lindero/domain/approvals';
import { PROCEDURE_KINDS, PROCEDURE_STAGES } from '@lindero/domain/procedures';
import { z } from 'zod';
import { approvalSchema } from '../approvals/schemas.js';

export const procedureSchema = z.object({
  id: z.string(),
  propertyId: z.string(),
  title: z.string(),
  kind: z.enum(PROCEDURE_KINDS),
  stage: z.enum(PROCEDURE_STAGES),
  ownerId: z.string(),
  dueOn: z.string(),
  costMxn: z.string(),
  approvedAmountMxn: z.string().nullable(),
  authority: z.string().nullable(),
  referenceNumber: z.string().nullable(),
  documentIds: z.array(z.string()),
  updatedAt: z.string(),
});

const entrySchema = z.object({
  createdBy: z.string(),
  authorName: z.string(),
  createdAt: z.string(),
});

const latestApprovalSchema = approvalSchema.nullable().describe('The latest request, in any state');

export const procedureDetailSchema = procedureSchema.extend({
  approval: latestApprovalSchema,
  stageChanges: z.array(
    entrySchema.extend({
      stage: z.enum(PROCEDURE_STAGES),
      note: z.string().nullable(),
      approvalState: z
        .enum(APPROVAL_STATES)
        .nullable()
        .describe('The state of the request that entered en_aprobacion'),
    }),
  ),
  expenses: z.array(
    entrySchema.extend({
      id: z.string(),
      concept: z.string(),
      amountMxn: z.string(),
      approval: latestApprovalSchema,
    }),
  ),
  expenseTotalMxn: z.string().describe('The sum of the expenses that were not rejected'),
  comments: z.array(entrySchema.extend({ id: z.string(), text: z.string() })),
});
