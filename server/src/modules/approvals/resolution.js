import { getStageAfterResolution } from '@lindero/domain/approvals';
import { recordAuditEvent } from '../audit/service.js';
import { enterStage } from '../procedures/history.js';
import { fetchProcedure } from '../procedures/repository.js';
import { updateApproval } from './repository.js';

const RESOLUTION_VERBS = { approved: 'Aprobó', rejected: 'Rechazó', withdrawn: 'Retiró' };

/**
 * Gives the pending `approval` its final `state`, and moves its procedure out of `en_aprobacion`.
 * The caller checks the permission and reconciles the alerts.
 */
export async function resolveApproval(context, transaction, actor, { approval, state, note }) {
  const resolvedApproval = await updateApproval(transaction, approval, {
    state,
    note,
    decidedBy: actor.id,
    decidedAt: context.clock.now(),
  });
  if (approval.subjectType === 'procedure') {
    await enterStage(context, transaction, actor, {
      procedure: await fetchProcedure(transaction, actor.orgId, approval.subjectId),
      stage: getStageAfterResolution(resolvedApproval),
      approvedAmountMxn: state === 'approved' ? approval.amountMxn : undefined,
      note,
    });
  }
  const summary = `${RESOLUTION_VERBS[state]} la solicitud de ${approval.subjectTitle}`;
  await recordAuditEvent(context, transaction, actor, {
    action: `approval.${state}`,
    subjectId: approval.id,
    propertyId: approval.propertyId,
    summary: note ? `${summary}: ${note}` : summary,
  });
}
