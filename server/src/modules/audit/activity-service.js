import { describeChanges } from './change-descriptions.js';
import { fetchAuditEventPage } from './repository.js';

/** Returns a page of the organization's events, with their `changes` described in Spanish. */
export async function listActivity({ database, portfolioCache }, { orgId }, filters) {
  const page = await database.withOrgReadTransaction(orgId, (transaction) =>
    fetchAuditEventPage(transaction, orgId, filters),
  );
  // Loaded second, so that it has every row that the events refer to.
  const portfolio = await portfolioCache.loadPortfolio(orgId);
  const items = page.items.map((event) => ({
    ...event,
    changes: describeChanges(event.changes, portfolio),
  }));
  return { ...page, items };
}
