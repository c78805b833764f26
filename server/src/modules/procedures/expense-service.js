import { formatMxn } from '@lindero/domain/money';
import { isAlreadyCreated } from '../../client-ids.js';
import { RequestError } from '../../errors.js';
import { fetchApprovals } from '../approvals/repository.js';
import { loadProcedureDetail } from './detail.js';
import { assertProcedureIsNotCancelled, fetchEditableProcedure } from './guards.js';
import { buildEntryFields, recordProcedureEvent } from './history.js';
import { deleteExpense, fetchExpense, insertExpense } from './repository.js';

export function addExpense(context, actor, procedureId, fields) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const procedure = await fetchEditableProcedure(transaction, actor, procedureId);
    if (
      await isAlreadyCreated(transaction, 'procedureExpenses', {
        orgId: actor.orgId,
        id: fields.id,
      })
    )
      return loadProcedureDetail(transaction, actor, procedure);

    assertProcedureIsNotCancelled(procedure);
    await insertExpense(transaction, { ...fields, ...buildEntryFields(context, actor, procedure) });
    await recordProcedureEvent(context, transaction, actor, {
      procedure,
      action: 'procedure.expense_added',
      summary: `Agregó ${describeExpense(fields)} al trámite ${procedure.title}`,
    });
    return loadProcedureDetail(transaction, actor, procedure);
  });
}

export function removeExpense(context, actor, { procedureId, expenseId }) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const procedure = await fetchEditableProcedure(transaction, actor, procedureId);
    const expense = await fetchExpense(transaction, actor.orgId, { id: expenseId, procedureId });
    await assertExpenseIsRemovable(transaction, expense);
    await deleteExpense(transaction, expense);
    await recordProcedureEvent(context, transaction, actor, {
      procedure,
      action: 'procedure.expense_deleted',
      summary: `Eliminó ${describeExpense(expense)} del trámite ${procedure.title}`,
    });
    return loadProcedureDetail(transaction, actor, procedure);
  });
}

async function assertExpenseIsRemovable(transaction, { orgId, id }) {
  const approvals = await fetchApprovals(transaction, orgId, { subjectId: id });
  if (approvals.some(({ state }) => state === 'pending')) {
    throw new RequestError(
      409,
      'approval_pending',
      'Retira su solicitud antes de eliminar el gasto',
    );
  }
  if (approvals.some(({ state }) => state === 'approved')) {
    throw new RequestError(409, 'expense_approved', 'Un gasto aprobado no se puede eliminar');
  }
}

function describeExpense({ concept, amountMxn }) {
  return `el gasto ${concept} (${formatMxn(amountMxn)})`;
}
