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
    expenses,
    expenseTotalMxn: sumAmounts(countedExpenses.map((expense) => expense.amountMxn)),
  };
}
