import { getToday } from '@lindero/domain/calendar-dates';
import { groupRows } from '@lindero/domain/collections';
import {
  calendarDateSchema,
  createOptionalTextSchema,
  idSchema,
} from '@lindero/domain/field-schemas';
import { z } from 'zod';
import { createOptionalParameterSchema } from '../../http/schemas.js';
import { listActivity } from '../../modules/audit/activity-service.js';
import { listUsers } from '../../modules/users/service.js';
import { listQuerySchema } from '../forms.js';
import { renderAdminPage } from '../rendering.js';

/** Keyed by the part of an event's `action` before the dot. */
const SUBJECT_TYPES = {
  property: { label: 'Inmuebles', icon: 'business-outline' },
  document: { label: 'Documentos', icon: 'document-text-outline' },
  procedure: { label: 'Trámites', icon: 'clipboard-outline' },
  approval: { label: 'Aprobaciones', icon: 'checkmark-done-circle-outline' },
  review: { label: 'Due diligence', icon: 'checkbox-outline' },
  user: { label: 'Usuarios', icon: 'person-outline' },
  document_type: { label: 'Tipos de documento', icon: 'pricetags-outline' },
  organization: { label: 'Organización', icon: 'settings-outline' },
};

const activityQuerySchema = listQuerySchema.extend({
  searchText: createOptionalTextSchema(200),
  actorId: createOptionalParameterSchema(idSchema),
  subjectType: createOptionalParameterSchema(z.enum(Object.keys(SUBJECT_TYPES))),
  startDate: createOptionalParameterSchema(calendarDateSchema),
  endDate: createOptionalParameterSchema(calendarDateSchema),
});

export function registerActivityRoutes(server, context) {
  server.get(
    '/activity',
    { schema: { querystring: activityQuerySchema } },
    async ({ actor, query }, reply) => {
      const { cursor, limit, ...values } = query;
      const { items, nextCursor } = await listActivity(context, actor, query);
      return renderAdminPage(context, reply, 'activity', {
        eventsByDate: groupRows(items, ({ createdAt }) => getToday(createdAt)),
        nextCursor,
        filters: query,
        values,
        isFiltered: Object.values(values).some(Boolean),
        users: await listUsers(context, actor),
        subjectTypes: SUBJECT_TYPES,
      });
    },
  );
}
