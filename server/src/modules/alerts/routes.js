import { ALERT_KINDS, pushTokenSchema } from '@lindero/domain/alerts';
import { z } from 'zod';
import {
  createOptionalParameterSchema,
  createPageSchema,
  noContentResponse,
  pageQuerySchema,
} from '../../http/schemas.js';
import { alertGroupSchema, alertSchema, alertSummarySchema, groupKeySchema } from './schemas.js';
import {
  getAlertSummary,
  listAlertGroups,
  listAlerts,
  markAlertsRead,
  registerPushToken,
  unregisterPushToken,
} from './service.js';

const listQuerySchema = pageQuerySchema.extend({
  kind: createOptionalParameterSchema(z.enum(ALERT_KINDS)),
});

export function registerAlertRoutes(server, context) {
  server.get('/alerts', {
    schema: {
      summary: "List the caller's alerts, newest first",
      querystring: listQuerySchema.extend({
        groupKey: createOptionalParameterSchema(groupKeySchema),
      }),
      response: { 200: createPageSchema(alertSchema) },
    },
    handler: ({ actor, query }) => listAlerts(context, actor, query),
  });

  server.get('/alerts/groups', {
    schema: {
      summary: "List the caller's inbox, where alerts of one document type and date share a row",
      querystring: listQuerySchema.extend({
        cursor: createOptionalParameterSchema(z.coerce.number().int().positive()),
      }),
      response: { 200: createPageSchema(alertGroupSchema) },
    },
    handler: ({ actor, query }) => listAlertGroups(context, actor, query),
  });

  server.get('/alerts/summary', {
    schema: {
      summary: "Count the unread rows of the caller's inbox",
      response: { 200: alertSummarySchema },
    },
    handler: ({ actor }) => getAlertSummary(context, actor),
  });

  server.post('/alerts/read', {
    schema: {
      summary: "Mark all the caller's alerts as read",
      response: { 200: alertSummarySchema },
    },
    handler: ({ actor }) => markAlertsRead(context, actor),
  });

  server.post('/alerts/groups/:groupKey/read', {
    schema: {
      summary: 'Mark one row of the inbox as read',
      params: z.object({ groupKey: groupKeySchema }),
      response: { 200: alertSummarySchema },
    },
    handler: ({ actor, params }) => markAlertsRead(context, actor, params.groupKey),
  });

  server.put('/me/push-token', {
    schema: {
      summary: "Send this session's pushes to an APNs or FCM device token",
      body: pushTokenSchema,
      response: noContentResponse,
    },
    handler: async ({ actor, body }, reply) => {
      await registerPushToken(context, actor, body);
      return reply.status(204).send();
    },
  });

  server.delete('/me/push-token', {
    schema: { summary: "Stop this session's pushes", response: noContentResponse },
    handler: async ({ actor }, reply) => {
      await unregisterPushToken(context, actor);
      return reply.status(204).send();
    },
  });
}
