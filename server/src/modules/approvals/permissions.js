import {
  findDecisionRefusal,
  hasWithdrawalPermission,
  listDeciders,
} from '@lindero/domain/approvals';
import { fetchUsers } from '../users/repository.js';

/** Returns `approvals`, each with what `actor` can do with it. */
export async function attachPermissions(transaction, actor, approvals) {
  if (approvals.length === 0) return [];
  const users = await fetchUsers(transaction, actor.orgId);
  return approvals.map((approval) => {
    const isPending = approval.state === 'pending';
    const refusal = findDecisionRefusal(actor, approval);
    return {
      ...approval,
      canDecide: refusal === null,
      canWithdraw: isPending && hasWithdrawalPermission(actor, approval),
      refusalReason: isPending && refusal ? refusal.message : null,
      lacksDecider: isPending && listDeciders(users, approval).length === 0,
    };
  });
}
