import { documentTypeChangesSchema, newDocumentTypeSchema } from '@lindero/domain/document-types';
import { createPageSchema, idParamsSchema } from '../../http/schemas.js';
import { documentTypeSchema } from './schemas.js';
import { createDocumentType, editDocumentType, listDocumentTypes } from './service.js';

export function registerDocumentTypeRoutes(server, context) {
  server.get('/document-types', {
    schema: {
      summary: 'List the document type catalog',
      response: { 200: createPageSchema(documentTypeSchema) },
    },
    handler: async ({ actor }) => ({
      items: await listDocumentTypes(context, actor),
      nextCursor: null,
    }),
  });

  server.post('/document-types', {
    config: { minimumRole: 'admin' },
    schema: {
      summary: 'Create a custom document type',
      body: newDocumentTypeSchema,
      response: { 201: documentTypeSchema },
    },
    handler: async ({ actor, body }, reply) =>
      reply.status(201).send(await createDocumentType(context, actor, body)),
  });

  server.patch('/document-types/:id', {
    config: { minimumRole: 'admin' },
    schema: {
      summary: 'Edit a document type',
      params: idParamsSchema,
      body: documentTypeChangesSchema,
      response: { 200: documentTypeSchema },
    },
    handler: ({ actor, params, body }) => editDocumentType(context, actor, params.id, body),
  });
}
