import { reconcileAlerts } from '../alerts/reconciliation.js';
import { fetchApprovals } from '../approvals/repository.js';
import { resolveApproval } from '../approvals/resolution.js';
import { findDocument } from './repository.js';

/**
 * Brings the requests and alerts of `propertyIds` up to date after a change to their expedientes.
 * A pending request is withdrawn once its document is replaced, deleted or in another property.
 */
export async function reconcileDocumentWorkflow(context, transaction, actor, propertyIds) {
  const { orgId } = actor;
  for (const propertyId of propertyIds) {
    const approvals = await fetchApprovals(transaction, orgId, {
      propertyId,
      subjectType: 'document',
      state: 'pending',
    });
    for (const approval of approvals)
      await withdrawIfObsolete(context, transaction, actor, approval);
  }
  await reconcileAlerts(context, transaction, orgId, { propertyIds });
}

async function withdrawIfObsolete(context, transaction, actor, approval) {
  const { orgId, subjectId, propertyId } = approval;
  if (await findDocument(transaction, orgId, { id: subjectId, propertyId, state: 'filed' })) return;
  await resolveApproval(context, transaction, actor, {
    approval,
    state: 'withdrawn',
    note: 'El documento dejó de ser la versión actual del expediente',
  });
}
