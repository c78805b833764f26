import { describeChanges, listReferencedIds } from './change-descriptions.js';
import { fetchAuditEventPage, fetchNamesById } from './repository.js';

/** Returns a page of the organization's events, with their `changes` described in Spanish. */
export function listActivity({ database }, { orgId }, filters) {
  return database.withOrgReadTransaction(orgId, async (transaction) => {
    const page = await fetchAuditEventPage(transaction, orgId, filters);
    const ids = listReferencedIds(page.items.flatMap((event) => event.changes));
    const namesById = await fetchNamesById(transaction, orgId, ids);
    const items = page.items.map((event) => ({
      ...event,
      changes: describeChanges(event.changes, namesById),
    }));
    return { ...page, items };
  });
}
