import { isProcedureOpen } from '@lindero/domain/procedures';
import { listFieldChanges } from '../audit/service.js';
import { fetchAssignableUser } from './guards.js';
import { recordProcedureEvent } from './history.js';
import { fetchProcedures, updateProcedure } from './repository.js';

/**
 * Gives the open procedures of `fromUserId`, in archived properties too, to the active user
 * `toUserId`, and returns their count. The caller then runs `reconcileAlerts`.
 */
export async function reassignOpenProcedures(
  context,
  transaction,
  actor,
  { fromUserId, toUserId },
) {
  const newOwner = await fetchAssignableUser(transaction, actor.orgId, toUserId);
  const procedures = await fetchProcedures(transaction, actor.orgId, { ownerId: fromUserId });
  const openProcedures = procedures.filter(isProcedureOpen);
  const values = { ownerId: toUserId };
  for (const procedure of openProcedures) {
    await updateProcedure(transaction, procedure, values, context.clock.now());
    await recordProcedureEvent(context, transaction, actor, {
      procedure,
      action: 'procedure.reassigned',
      summary: `Reasignó el trámite ${procedure.title} a ${newOwner.displayName}`,
      changes: listFieldChanges(procedure, values),
    });
  }
  return openProcedures.length;
}
