import { ALERT_KINDS } from '@lindero/domain/alerts';
import { z } from 'zod';

export const groupKeySchema = z.string().regex(/^[\w-]{1,64}$/, 'El grupo de alertas no es válido');

export const alertSchema = z.object({
  id: z.string(),
  userId: z.string(),
  kind: z.enum(ALERT_KINDS),
  documentId: z.string().nullable(),
  procedureId: z.string().nullable(),
  approvalId: z.string().nullable(),
  targetOn: z.string().nullable().describe('The expiry or due date'),
  leadDayCount: z.int().nullable(),
  fireOn: z.string(),
  groupKey: z.string(),
  readAt: z.string().nullable(),
  createdAt: z.string(),
});

export const alertGroupSchema = alertSchema
  .pick({ groupKey: true, kind: true, targetOn: true, createdAt: true })
  .extend({
    title: z.string(),
    subtitle: z.string(),
    tone: z.enum(['info', 'success', 'warning', 'danger']),
    alertCount: z.int(),
    isRead: z.boolean(),
    target: z
      .object({ type: z.enum(['document', 'procedure', 'approval', 'group']), id: z.string() })
      .describe('What the row opens. The id of a group is its groupKey'),
  });

export const alertSummarySchema = z.object({
  unreadCount: z.int().describe('The number of inbox rows with an unread alert'),
});
