import { createRequiredTextSchema } from '@lindero/domain/field-schemas';
import { MAX_UPLOAD_BYTES } from '@lindero/domain/uploads';
import { z } from 'zod';
import { createOptionalParameterSchema, idParamsSchema } from '../../http/schemas.js';
import { receiveUpload } from '../../modules/documents/upload-receiver.js';
import {
  addEntries,
  getBatchReport,
  listLatestBatches,
  openBatch,
  uploadEntryFile,
} from '../../modules/imports/bulk-upload-service.js';
import { listProperties } from '../../modules/properties/service.js';
import { listQuerySchema } from '../forms.js';
import { isScriptRequest, renderAdminPage, renderFragment } from '../rendering.js';

const MAX_FILES_PER_REQUEST = 100;
const MAX_FILES_PER_BATCH = 100_000;

const OUTCOMES = {
  filed: {
    label: 'Guardado',
    plural: 'Guardados',
    tone: 'success',
    icon: 'checkmark-circle-outline',
  },
  needs_review: {
    label: 'Por revisar',
    plural: 'Por revisar',
    tone: 'warning',
    icon: 'help-circle-outline',
  },
  processing: {
    label: 'En lectura',
    plural: 'En lectura',
    tone: 'accent',
    icon: 'sparkles-outline',
  },
  skipped: { label: 'Ya estaba', plural: 'Ya estaban', tone: 'neutral', icon: 'copy-outline' },
  deleted: { label: 'Descartado', plural: 'Descartados', tone: 'neutral', icon: 'trash-outline' },
  rejected: {
    label: 'Rechazado',
    plural: 'Rechazados',
    tone: 'danger',
    icon: 'alert-circle-outline',
  },
  pending: {
    label: 'Sin subir',
    plural: 'Sin subir',
    tone: 'danger',
    icon: 'cloud-offline-outline',
  },
};

const batchSchema = z.object({
  name: createRequiredTextSchema(300, 'La carga necesita un nombre'),
  fileCount: z
    .int()
    .min(1)
    .max(MAX_FILES_PER_BATCH, 'Son demasiados archivos. Sube la carpeta por partes'),
});

const fileSchema = z.object({
  path: createRequiredTextSchema(1024, 'El archivo necesita un nombre'),
  sizeBytes: z.int().min(0),
  sha256: z.hash('sha256').nullable(),
});

const entriesSchema = z.object({ files: z.array(fileSchema).min(1).max(MAX_FILES_PER_REQUEST) });
const reportQuerySchema = listQuerySchema.extend({
  outcome: createOptionalParameterSchema(z.enum(Object.keys(OUTCOMES))),
});

export function registerBulkUploadRoutes(server, context) {
  server.get('/uploads', async ({ actor }, reply) => {
    const propertyPage = await listProperties(context, actor, { archived: false, limit: 1 });
    return renderAdminPage(context, reply, 'bulk-upload', {
      batches: await listLatestBatches(context, actor),
      hasProperties: propertyPage.items.length > 0,
      outcomes: OUTCOMES,
      maxBytes: MAX_UPLOAD_BYTES,
    });
  });

  server.post('/uploads', { schema: { body: batchSchema } }, async ({ actor, body }) => {
    const { id } = await openBatch(context, actor, body);
    return { id };
  });

  server.post(
    '/uploads/:id/entries',
    { schema: { params: idParamsSchema, body: entriesSchema } },
    async ({ actor, params, body }) => {
      const entries = await addEntries(context, actor, params.id, body.files);
      return { entries: entries.map(({ id, state }) => ({ id, state })) };
    },
  );

  server.post(
    '/uploads/entries/:id/file',
    { schema: { params: idParamsSchema } },
    async (request) => {
      const receiveFile = async () => (await receiveUpload(context, request, z.object({}))).file;
      return {
        state: await uploadEntryFile(context, request.actor, request.params.id, receiveFile),
      };
    },
  );

  server.get(
    '/uploads/:id',
    { schema: { params: idParamsSchema, querystring: reportQuerySchema } },
    async (request, reply) => {
      const { actor, params, query } = request;
      const data = {
        ...(await getBatchReport(context, actor, params.id, query)),
        outcomes: OUTCOMES,
        filters: query,
      };
      if (isScriptRequest(request)) return renderFragment(reply, 'upload-report', data);
      return renderAdminPage(context, reply, 'upload-report', data);
    },
  );
}
