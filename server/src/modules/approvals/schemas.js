import {
  APPROVAL_STATES,
  APPROVER_ROLES,
  SUBJECT_TYPES,
  TARGET_STAGES,
} from '@lindero/domain/approvals';
import { z } from 'zod';

export const approvalSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  subjectType: z.enum(SUBJECT_TYPES),
  subjectId: z.string(),
  subjectTitle: z.string(),
  propertyId: z.string(),
  propertyName: z.string(),
  procedureId: z.string().nullable(),
  amountMxn: z.string().nullable(),
  targetStage: z.enum(TARGET_STAGES).nullable(),
  approverRole: z.enum(APPROVER_ROLES),
  requestNote: z.string().nullable(),
  requestedBy: z.string(),
  requesterName: z.string(),
  requestedAt: z.string(),
  state: z.enum(APPROVAL_STATES),
  decidedBy: z.string().nullable(),
  deciderName: z.string().nullable(),
  decidedAt: z.string().nullable(),
  note: z.string().nullable(),
  canDecide: z.boolean(),
  canWithdraw: z.boolean(),
  refusalReason: z.string().nullable().describe('Why the caller cannot decide a pending request'),
  lacksDecider: z.boolean().describe('Whether it is pending and no active user can decide it'),
});

export const approvalSummarySchema = z.object({
  pendingCount: z.int(),
  pendingAmountMxn: z.string(),
  decidableCount: z.int().describe('How many of the pending requests the caller can decide'),
});
