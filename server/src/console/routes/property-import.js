import { WORKBOOK_MIME_TYPE } from '@lindero/domain/file-names';
import { groupRows } from '@lindero/domain/collections';
import { formatFileSize } from '@lindero/domain/text';
import contentDisposition from 'content-disposition';
import { z } from 'zod';
import { createValidationError, RequestError } from '../../errors.js';
import { describeChanges } from '../../modules/audit/change-descriptions.js';
import { MAX_PROPERTY_ROW_COUNT, MAX_SPREADSHEET_BYTES } from '../../modules/imports/limits.js';
import {
  importProperties,
  previewPropertyImport,
} from '../../modules/imports/property-import-service.js';
import {
  createPropertyTemplate,
  TEMPLATE_COLUMNS,
} from '../../modules/imports/property-template.js';
import { renderAdminPage, renderFragment } from '../rendering.js';

/** How many rows of each action the preview lists. */
const LISTED_ROW_COUNTS = { reject: 500, update: 500, create: 50, keep: 0 };

const confirmationQuerySchema = z.object({ checksum: z.string() });

/** The browser sends the file for the preview and again to confirm, so the server keeps no draft. */
export function registerPropertyImportRoutes(server, context) {
  server.get('/import', (request, reply) =>
    renderAdminPage(context, reply, 'property-import', {
      columns: TEMPLATE_COLUMNS,
      maxRowCount: MAX_PROPERTY_ROW_COUNT,
      maxBytes: MAX_SPREADSHEET_BYTES,
    }),
  );

  server.get('/import/template', async (request, reply) => {
    const bytes = await createPropertyTemplate();
    return reply
      .type(WORKBOOK_MIME_TYPE)
      .header('content-disposition', contentDisposition('Plantilla de inmuebles.xlsx'))
      .send(bytes);
  });

  server.post('/import/preview', async (request, reply) => {
    const { rows, ...preview } = await previewPropertyImport(
      context,
      request.actor,
      await receiveSpreadsheet(request),
    );
    return renderFragment(reply, 'import-preview', { ...preview, groups: summarizeRows(rows) });
  });

  server.post(
    '/import',
    { schema: { querystring: confirmationQuerySchema } },
    async (request, reply) => {
      const rows = await importProperties(context, request.actor, {
        bytes: await receiveSpreadsheet(request),
        checksum: request.query.checksum,
      });
      return renderFragment(reply, 'import-result', { groups: summarizeRows(rows) });
    },
  );
}

async function receiveSpreadsheet(request) {
  const part = await request.file({
    limits: { fileSize: MAX_SPREADSHEET_BYTES, files: 1 },
    throwFileSizeLimit: false,
  });
  if (!part) throw createValidationError('Adjunta un archivo');
  const bytes = await part.toBuffer();
  if (part.file.truncated) {
    throw new RequestError(
      413,
      'file_too_large',
      `El archivo pesa más de ${formatFileSize(MAX_SPREADSHEET_BYTES)}. Deja solo la tabla de inmuebles`,
    );
  }
  return bytes;
}

/** Returns `{ count, rows }` for each action. */
function summarizeRows(plannedRows) {
  const rowsByAction = groupRows(plannedRows, ({ action }) => action);
  const entries = Object.entries(LISTED_ROW_COUNTS).map(([action, listedCount]) => {
    const rows = rowsByAction.get(action) ?? [];
    const listedRows = rows
      .slice(0, listedCount)
      .map((row) => ({ ...row, changes: describeChanges(row.changes ?? []) }));
    return [action, { count: rows.length, rows: listedRows }];
  });
  return Object.fromEntries(entries);
}
