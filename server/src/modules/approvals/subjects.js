import { formatDocumentTitle } from '@lindero/domain/documents';
import { isProcedureOpen } from '@lindero/domain/procedures';
import { createValidationError, RequestError } from '../../errors.js';
import { fetchDocumentType } from '../document-types/repository.js';
import { fetchDocument } from '../documents/repository.js';
import { assertProcedureIsNotCancelled, fetchEditableProcedure } from '../procedures/guards.js';
import { fetchExpense } from '../procedures/repository.js';
import { fetchWritableProperty } from '../properties/service.js';

const SUBJECT_LOADERS = {
  procedure: loadProcedureFields,
  document: loadDocumentFields,
  expense: loadExpenseFields,
};

/** Checks that `actor` can make the request `input`, and returns the columns that its subject sets. */
export function loadSubjectFields(transaction, actor, input) {
  return SUBJECT_LOADERS[input.subjectType](transaction, actor, input);
}

async function loadProcedureFields(transaction, actor, { subjectId, amountMxn, targetStage }) {
  const procedure = await fetchEditableProcedure(transaction, actor, subjectId);
  if (!isProcedureOpen(procedure)) {
    throw new RequestError(409, 'procedure_closed', 'El trámite ya está cerrado');
  }
  return {
    subjectTitle: procedure.title,
    propertyId: procedure.propertyId,
    procedureId: procedure.id,
    amountMxn: amountMxn ?? procedure.costMxn,
    targetStage: targetStage ?? 'en_proceso',
    previousStage: procedure.stage,
  };
}

async function loadDocumentFields(transaction, { orgId }, { subjectId, amountMxn }) {
  const document = await fetchDocument(transaction, orgId, subjectId);
  if (document.state !== 'filed') {
    throw new RequestError(
      409,
      'document_not_filed',
      'Solo se puede aprobar la versión actual de un documento del expediente',
    );
  }
  await fetchWritableProperty(transaction, orgId, document.propertyId);
  const documentType = await fetchDocumentType(transaction, orgId, document.typeId);
  return {
    subjectTitle: formatDocumentTitle(documentType, document.label),
    propertyId: document.propertyId,
    amountMxn,
  };
}

async function loadExpenseFields(transaction, actor, { subjectId, amountMxn }) {
  const expense = await fetchExpense(transaction, actor.orgId, { id: subjectId });
  const procedure = await fetchEditableProcedure(transaction, actor, expense.procedureId);
  assertProcedureIsNotCancelled(procedure);
  if (amountMxn && amountMxn !== expense.amountMxn) {
    throw createValidationError('El importe no coincide con el del gasto');
  }
  return {
    subjectTitle: expense.concept,
    propertyId: procedure.propertyId,
    procedureId: procedure.id,
    amountMxn: expense.amountMxn,
  };
}
