import { sendDownload } from '../../http/downloads.js';
import { exportOrganization } from '../../modules/exports/organization-service.js';
import { renderAdminPage } from '../rendering.js';

export function registerExportRoutes(server, context) {
  server.get('/export', async ({ actor }, reply) => {
    const { propertiesById, documents } = await context.portfolioCache.loadPortfolio(actor.orgId);
    return renderAdminPage(context, reply, 'export', {
      propertyCount: propertiesById.size,
      documentCount: documents.length,
      totalBytes: documents.reduce((total, { sizeBytes }) => total + sizeBytes, 0),
    });
  });

  server.post('/export', async ({ actor }, reply) =>
    sendDownload(reply, await exportOrganization(context, actor)),
  );
}
