import { reconcileAlerts } from '../alerts/reconciliation.js';
import { recordAuditEvents } from '../audit/service.js';
import { fetchAssignableUser } from './guards.js';
import { updateOpenProcedureOwner } from './repository.js';

/** Gives the open procedures of `fromUserId` to the active user `toUserId`. */
export async function reassignOpenProcedures(
  context,
  transaction,
  actor,
  { fromUserId, toUserId },
) {
  const newOwner = await fetchAssignableUser(transaction, actor.orgId, toUserId);
  const procedures = await updateOpenProcedureOwner(transaction, actor.orgId, {
    fromUserId,
    toUserId,
    now: context.clock.now(),
  });
  const events = procedures.map(({ id, propertyId, title }) => ({
    action: 'procedure.reassigned',
    subjectId: id,
    propertyId,
    summary: `Reasignó el trámite ${title} a ${newOwner.displayName}`,
    changes: [{ field: 'ownerId', oldValue: fromUserId, newValue: toUserId }],
  }));
  await recordAuditEvents(context, transaction, actor, events);
  const propertyIds = procedures.map((procedure) => procedure.propertyId);
  await reconcileAlerts(context, transaction, actor.orgId, { propertyIds });
}
