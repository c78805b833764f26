import { isDeepStrictEqual } from 'node:util';
import { fetchProperty } from '../properties/repository.js';
import { fetchAuditEventPage, insertAuditEvents } from './repository.js';

/** Returns the actor of a change that a job or a vendor command makes. */
export function createSystemActor(orgId) {
  return { id: null, orgId, role: 'admin' };
}

/**
 * Records a change in the transaction that makes it. `action` is `<subject>.<verb>`, and `summary`
 * is a Spanish sentence whose subject is the actor: "Archivó el inmueble Torre Niza".
 */
export function recordAuditEvent(context, transaction, actor, event) {
  return recordAuditEvents(context, transaction, actor, [event]);
}

/** Like `recordAuditEvent`, for any number of `events` in one statement. */
export async function recordAuditEvents({ clock }, transaction, actor, events) {
  const rows = events.map(({ action, subjectId, propertyId = null, summary, changes = [] }) => ({
    orgId: actor.orgId,
    actorId: actor.id,
    action,
    subjectId,
    propertyId,
    summary,
    changes,
    createdAt: clock.now(),
  }));
  await insertAuditEvents(transaction, rows);
}

/** Returns `{ field, oldValue, newValue }` for each field of `newValues` that differs in `row`. */
export function listFieldChanges(row, newValues) {
  return Object.entries(newValues)
    .filter(
      ([field, newValue]) => newValue !== undefined && !isDeepStrictEqual(row[field], newValue),
    )
    .map(([field, newValue]) => ({ field, oldValue: row[field] ?? null, newValue }));
}

export function listPropertyActivity({ database }, actor, propertyId, page) {
  return database.withOrgReadTransaction(actor.orgId, async (transaction) => {
    await fetchProperty(transaction, actor.orgId, propertyId);
    return fetchAuditEventPage(transaction, actor.orgId, { ...page, propertyId });
  });
}
