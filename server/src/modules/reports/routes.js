import { registerExportRoutes } from '../exports/routes.js';
import { reportSchema } from './schemas.js';
import { getReport } from './service.js';

export function registerReportRoutes(server, context) {
  server.get('/reports', {
    schema: {
      summary: 'Get the portfolio report and the progress of every review',
      response: { 200: reportSchema },
    },
    handler: ({ actor }) => getReport(context, actor),
  });

  registerExportRoutes(server, context);
}
