import { sumAmounts } from '@lindero/domain/money';
import { attachPermissions } from '../approvals/permissions.js';
import { fetchApprovals } from '../approvals/repository.js';
import { fetchProcedureEntries } from './repository.js';

/** Returns `procedure` in the shape of `procedureDetailSchema`. */
export async function loadProcedureDetail(transaction, actor, procedure) {
  const entries = await fetchProcedureEntries(transaction, procedure);
  const approvals = await attachPermissions(
    transaction,
    actor,
    await fetchApprovals(transaction, actor.orgId, { procedureId: procedure.id }),
  );
  const attachLatestApproval = (subject) => ({
    ...subject,
    approval: approvals.find((approval) => approval.subjectId === subject.id) ?? null,
  });
  const expenses = entries.expenses.map(attachLatestApproval);
  const countedExpenses = expenses.filter((expense) => expense.approval?.state !== 'rejected');
  return {
    ...attachLatestApproval(procedure),
    ...entries,
    stageChanges: attachApprovalStates(entries.stageChanges, approvals),
    expenses,
    expenseTotalMxn: sumAmounts(countedExpenses.map((expense) => expense.amountMxn)),
  };
}

/** Each request about the procedure itself made one change to `en_aprobacion`, in the same order. */
function attachApprovalStates(stageChanges, approvals) {
  const requestChanges = stageChanges.filter(({ stage }) => stage === 'en_aprobacion');
  const oldestFirstRequests = approvals
    .filter(({ subjectType }) => subjectType === 'procedure')
    .reverse();
  return stageChanges.map((change) => ({
    ...change,
    approvalState: oldestFirstRequests[requestChanges.indexOf(change)]?.state ?? null,
  }));
}
