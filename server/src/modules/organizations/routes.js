import { leadDaysSchema } from '@lindero/domain/field-schemas';
import { z } from 'zod';
import { organizationSchema } from './schemas.js';
import { getOrganization, setDefaultLeadDays } from './service.js';

export function registerOrganizationRoutes(server, context) {
  server.get('/organization', {
    schema: { summary: "Get the caller's organization", response: { 200: organizationSchema } },
    handler: ({ actor }) => getOrganization(context, actor),
  });

  server.patch('/organization', {
    config: { minimumRole: 'admin' },
    schema: {
      summary: 'Set the default lead days',
      body: z.object({ defaultLeadDays: leadDaysSchema }),
      response: { 200: organizationSchema },
    },
    handler: ({ actor, body }) => setDefaultLeadDays(context, actor, body.defaultLeadDays),
  });
}
