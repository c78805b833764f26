import { WORKBOOK_MIME_TYPE } from '@lindero/domain/file-names';
import { groupRows } from '@lindero/domain/collections';
import { z } from 'zod';
import { sendDownload } from '../../http/downloads.js';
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
import { receiveSpreadsheet } from '../../modules/imports/spreadsheet-receiver.js';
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

  server.get('/import/template', async (request, reply) =>
    sendDownload(reply, {
      fileName: 'Plantilla de inmuebles.xlsx',
      mimeType: WORKBOOK_MIME_TYPE,
      body: await createPropertyTemplate(),
    }),
  );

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
