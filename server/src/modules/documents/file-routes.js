import { documentConfirmationSchema } from '@lindero/domain/documents';
import { idSchema } from '@lindero/domain/field-schemas';
import { z } from 'zod';
import { sendDownload } from '../../http/downloads.js';
import { createOptionalParameterSchema, idParamsSchema } from '../../http/schemas.js';
import { documentDetailSchema } from './schemas.js';
import { openOriginal, openRendition } from './service.js';
import { receiveUpload } from './upload-receiver.js';
import { createDocument } from './upload-service.js';

const RENDITION_SUMMARIES = {
  thumbnail: 'Download a small JPEG of the first page',
  preview: 'Download an image as a JPEG of at most 2,400 px, when `hasPreview` is true',
};

const uploadFieldsSchema = z.object({
  propertyId: createOptionalParameterSchema(idSchema),
  typeId: createOptionalParameterSchema(idSchema),
  label: documentConfirmationSchema.shape.label,
  fileName: createOptionalParameterSchema(z.string()),
});

export function registerDocumentFileRoutes(server, context) {
  server.post('/documents', {
    schema: {
      summary: 'Upload a PDF, JPEG, PNG or HEIC file of up to 25 MB',
      consumes: ['multipart/form-data'],
      headers: z.looseObject({
        'idempotency-key': createOptionalParameterSchema(z.string().max(200)),
      }),
      streamedBody: uploadFieldsSchema.extend({ file: z.file() }),
      response: { 201: documentDetailSchema },
    },
    handler: async (request, reply) => {
      const { file, fields } = await receiveUpload(context, request, uploadFieldsSchema);
      const idempotencyKey = request.headers['idempotency-key'];
      const document = await createDocument(context, request.actor, file, {
        ...fields,
        origin: 'phone',
        idempotencyKey,
      });
      return reply.status(201).send(document);
    },
  });

  server.get('/documents/:id/file', {
    schema: { summary: 'Download the original bytes', params: idParamsSchema },
    handler: async ({ actor, params }, reply) => {
      const original = await openOriginal(context, actor, params.id);
      return sendDownload(reply.header('content-length', original.sizeBytes), original);
    },
  });

  for (const [rendition, summary] of Object.entries(RENDITION_SUMMARIES)) {
    server.get(`/documents/:id/${rendition}`, {
      schema: { summary, params: idParamsSchema },
      handler: async ({ actor, params }, reply) => {
        const stream = await openRendition(context, actor, params.id, rendition);
        return reply.type('image/jpeg').send(stream);
      },
    });
  }
}
