import { fetchPage } from '../../pagination.js';

export async function insertAuditEvent(transaction, event) {
  await transaction
    .insertInto('auditEvents')
    .values({ ...event, changes: JSON.stringify(event.changes) })
    .execute();
}

/** Returns the newest events first, each with `actorName`. */
export function fetchAuditEventPage(transaction, orgId, { propertyId, cursor, limit }) {
  const query = transaction
    .selectFrom('auditEvents')
    .leftJoin('users', 'users.id', 'auditEvents.actorId')
    .selectAll('auditEvents')
    .select('users.displayName as actorName')
    .where('auditEvents.orgId', '=', orgId)
    .where('propertyId', '=', propertyId);
  return fetchPage(query, {
    table: 'auditEvents',
    sortColumn: 'sequenceNumber',
    direction: 'desc',
    cursor,
    limit,
  });
}
