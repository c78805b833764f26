import { idSchema } from '@lindero/domain/field-schemas';
import {
  newPropertySchema,
  propertyChangesSchema,
  slotOverrideSchema,
} from '@lindero/domain/properties';
import { z } from 'zod';
import {
  createDefaultParameterSchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '../../http/schemas.js';
import { propertyDetailSchema, propertySchema } from './schemas.js';
import {
  createProperty,
  editProperty,
  getProperty,
  listProperties,
  setSlotOverride,
} from './service.js';

const slotParamsSchema = idParamsSchema.extend({ typeId: idSchema });

export function registerPropertyRoutes(server, context) {
  server.get('/properties', {
    schema: {
      summary: 'List properties by name',
      querystring: pageQuerySchema.extend({
        archived: createDefaultParameterSchema(z.stringbool(), false),
      }),
      response: { 200: createPageSchema(propertySchema) },
    },
    handler: ({ actor, query }) => listProperties(context, actor, query),
  });

  server.post('/properties', {
    config: { minimumRole: 'admin' },
    schema: {
      summary: 'Create a property',
      body: newPropertySchema,
      response: { 201: propertyDetailSchema },
    },
    handler: async ({ actor, body }, reply) =>
      reply.status(201).send(await createProperty(context, actor, body)),
  });

  server.get('/properties/:id', {
    schema: {
      summary: 'Get a property with its slots',
      params: idParamsSchema,
      response: { 200: propertyDetailSchema },
    },
    handler: ({ actor, params }) => getProperty(context, actor, params.id),
  });

  server.patch('/properties/:id', {
    config: { minimumRole: 'admin' },
    schema: {
      summary: 'Edit, archive or restore a property',
      params: idParamsSchema,
      body: propertyChangesSchema,
      response: { 200: propertyDetailSchema },
    },
    handler: ({ actor, params, body }) => editProperty(context, actor, params.id, body),
  });

  server.put('/properties/:id/slots/:typeId', {
    config: { minimumRole: 'admin' },
    schema: {
      summary: 'Mark a slot as not applicable, or require a type for this property',
      params: slotParamsSchema,
      body: slotOverrideSchema,
      response: { 200: propertyDetailSchema },
    },
    handler: ({ actor, params, body }) =>
      setSlotOverride(context, actor, {
        propertyId: params.id,
        typeId: params.typeId,
        override: body,
      }),
  });

  server.delete('/properties/:id/slots/:typeId', {
    config: { minimumRole: 'admin' },
    schema: {
      summary: 'Make a slot follow the catalog again',
      params: slotParamsSchema,
      response: { 200: propertyDetailSchema },
    },
    handler: ({ actor, params }) =>
      setSlotOverride(context, actor, {
        propertyId: params.id,
        typeId: params.typeId,
        override: null,
      }),
  });
}
