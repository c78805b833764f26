import { z } from 'zod';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { listPropertyActivity } from './service.js';

const auditEventSchema = z.object({
  id: z.string(),
  action: z.string(),
  subjectId: z.string(),
  actorId: z.string().nullable(),
  actorName: z.string().nullable(),
  summary: z.string(),
  createdAt: z.string(),
});

export function registerAuditRoutes(server, context) {
  server.get('/properties/:id/activity', {
    schema: {
      summary: "List a property's audit events, newest first",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(auditEventSchema) },
    },
    handler: ({ actor, params, query }) => listPropertyActivity(context, actor, params.id, query),
  });
}
