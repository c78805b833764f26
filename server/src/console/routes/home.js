import { getCompliancePercent } from '@lindero/domain/slots';
import { renderAdminPage, renderPage } from '../rendering.js';

export function registerHomeRoute(server, context) {
  server.get('/', async ({ actor, query }, reply) => {
    if (!actor) return renderPage(reply, 'sign-in', { values: { next: query.next } });
    const { properties, documents, users, statusCounts } =
      await context.portfolioCache.loadPortfolio(actor.orgId);
    return renderAdminPage(context, reply, 'home', {
      statusCounts,
      compliancePercent: getCompliancePercent(statusCounts),
      propertyCount: properties.length,
      documentCount: documents.filter(({ deletedAt }) => !deletedAt).length,
      userCount: users.filter(({ active }) => active).length,
    });
  });
}
