import { DOCUMENT_STATES, documentConfirmationSchema } from '@lindero/domain/documents';
import { createOptionalTextSchema, idSchema } from '@lindero/domain/field-schemas';
import { z } from 'zod';
import {
  createDefaultParameterSchema,
  createOptionalParameterSchema,
  createPageSchema,
  idParamsSchema,
  noContentResponse,
  pageQuerySchema,
} from '../../http/schemas.js';
import { confirmDocument } from './filing-service.js';
import { documentDetailSchema, documentSchema } from './schemas.js';
import { getDocument, listDocuments } from './service.js';
import { deleteDocument, restoreDocument } from './trash-service.js';

const documentFiltersSchema = pageQuerySchema.extend({
  propertyId: createOptionalParameterSchema(idSchema),
  typeId: createOptionalParameterSchema(idSchema),
  state: createOptionalParameterSchema(z.enum(DOCUMENT_STATES)),
  deleted: createDefaultParameterSchema(z.stringbool(), false),
  q: createOptionalTextSchema(200),
});

export function registerDocumentRoutes(server, context) {
  server.get('/documents', {
    schema: {
      summary: 'List documents, newest first, or search their text',
      querystring: documentFiltersSchema,
      response: {
        200: createPageSchema(documentSchema.extend({ snippet: z.string().optional() })),
      },
    },
    handler: ({ actor, query }) => listDocuments(context, actor, query),
  });

  server.get('/documents/:id', {
    schema: {
      summary: 'Get a document',
      params: idParamsSchema,
      response: { 200: documentDetailSchema },
    },
    handler: ({ actor, params }) => getDocument(context, actor, params.id),
  });

  server.post('/documents/:id/confirm', {
    schema: {
      summary: 'File a document, or correct a filed one',
      params: idParamsSchema,
      body: documentConfirmationSchema,
      response: { 200: documentDetailSchema },
    },
    handler: ({ actor, params, body }) => confirmDocument(context, actor, params.id, body),
  });

  server.delete('/documents/:id', {
    schema: {
      summary: 'Move a document to the trash',
      params: idParamsSchema,
      response: noContentResponse,
    },
    handler: async ({ actor, params }, reply) => {
      await deleteDocument(context, actor, params.id);
      return reply.status(204).send();
    },
  });

  server.post('/documents/:id/restore', {
    schema: {
      summary: 'Restore a document from the trash',
      params: idParamsSchema,
      response: { 200: documentDetailSchema },
    },
    handler: ({ actor, params }) => restoreDocument(context, actor, params.id),
  });
}
