import { sendDownload } from '../../http/downloads.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  exportPropertyZip,
  exportReportPdf,
  exportReviewZip,
  exportSlotWorkbook,
} from './service.js';

export function registerExportRoutes(server, context) {
  function registerDownload(url, schema, createExport) {
    server.get(url, {
      schema,
      // Fastify would answer HEAD by generating the whole file and discarding it.
      exposeHeadRoute: false,
      handler: async ({ actor, params }, reply) =>
        sendDownload(reply, await createExport(context, actor, params.id)),
    });
  }

  registerDownload(
    '/reports/pdf',
    { summary: 'Download the portfolio report as a PDF' },
    exportReportPdf,
  );
  registerDownload(
    '/reports/xlsx',
    { summary: 'Download every slot and property as a workbook' },
    exportSlotWorkbook,
  );
  registerDownload(
    '/properties/:id/zip',
    {
      summary: 'Download the current documents of a property, with an index',
      params: idParamsSchema,
    },
    exportPropertyZip,
  );
  registerDownload(
    '/reviews/:id/zip',
    { summary: 'Download the linked documents of a review, with an index', params: idParamsSchema },
    exportReviewZip,
  );
}
