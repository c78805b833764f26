import { z } from 'zod';
import { documentTypeSchema } from '../document-types/schemas.js';
import { documentSchema } from '../documents/schemas.js';
import { organizationSchema } from '../organizations/schemas.js';
import { procedureSchema } from '../procedures/schemas.js';
import { propertyRowSchema } from '../properties/schemas.js';
import { userSchema } from '../users/schemas.js';
import { listChanges } from './service.js';

const changePageSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  isReset: z.boolean(),
  organization: organizationSchema,
  users: z.array(userSchema),
  documentTypes: z.array(documentTypeSchema),
  properties: z.array(propertyRowSchema),
  documents: z.array(documentSchema),
  procedures: z.array(procedureSchema),
});

export function registerSyncRoutes(server, context) {
  server.get('/sync', {
    schema: {
      summary: 'List the rows that changed after a cursor, or all rows without one',
      querystring: z.object({
        cursor: z.string().max(2000).optional(),
        limit: z.coerce.number().int().min(1).max(2000).default(400),
      }),
      response: { 200: changePageSchema },
    },
    handler: ({ actor, query }) => listChanges(context, actor.orgId, query),
  });
}
