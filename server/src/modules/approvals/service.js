import {
  ALREADY_RESOLVED_REFUSAL,
  findDecisionRefusal,
  hasWithdrawalPermission,
} from '@lindero/domain/approvals';
import { sumAmounts } from '@lindero/domain/money';
import { hasRole } from '@lindero/domain/roles';
import { createForbiddenError, RequestError } from '../../errors.js';
import { reconcilePropertyAlerts } from '../alerts/reconciliation.js';
import { recordAuditEvent } from '../audit/service.js';
import { enterStage } from '../procedures/history.js';
import { fetchProcedure } from '../procedures/repository.js';
import { fetchDocument } from '../documents/repository.js';
import { fetchProperty } from '../properties/repository.js';
import { fetchWritableProperty } from '../properties/service.js';
import { attachPermissions } from './permissions.js';
import {
  fetchApproval,
  fetchApprovalPage,
  fetchApprovals,
  fetchPendingTotals,
  insertApproval,
} from './repository.js';
import { resolveApproval } from './resolution.js';
import { loadSubjectFields } from './subjects.js';

export function listApprovals({ database }, actor, { mine, ...filters }) {
  return database.withOrgReadTransaction(actor.orgId, async (transaction) => {
    if (filters.propertyId) await fetchProperty(transaction, actor.orgId, filters.propertyId);
    const page = await fetchApprovalPage(transaction, actor.orgId, {
      ...filters,
      ...(mine ? { requestedBy: actor.id } : getVisibilityCriteria(actor)),
    });
    return { ...page, items: await attachPermissions(transaction, actor, page.items) };
  });
}

export function getApprovalSummary({ database }, actor) {
  return database.withOrgReadTransaction(actor.orgId, async (transaction) => {
    const totals = await fetchPendingTotals(transaction, actor.orgId, getVisibilityCriteria(actor));
    const countRequests = (rows) => rows.reduce((count, row) => count + row.requestCount, 0);
    return {
      pendingCount: countRequests(totals),
      pendingAmountMxn: sumAmounts(totals.map((row) => row.amountMxn)),
      decidableCount: countRequests(totals.filter((row) => !findDecisionRefusal(actor, row))),
    };
  });
}

export function getApproval({ database }, actor, approvalId) {
  return database.withOrgReadTransaction(actor.orgId, (transaction) =>
    loadApproval(transaction, actor, approvalId),
  );
}

/** Every role sees these, because the outcome is part of the document. */
export function listDocumentApprovals({ database }, actor, documentId) {
  return database.withOrgReadTransaction(actor.orgId, async (transaction) => {
    await fetchDocument(transaction, actor.orgId, documentId);
    const approvals = await fetchApprovals(transaction, actor.orgId, { subjectId: documentId });
    return attachPermissions(transaction, actor, approvals);
  });
}

export function requestApproval(context, actor, input) {
  const { orgId } = actor;
  return context.database.withOrgTransaction(orgId, async (transaction) => {
    const subjectFields = await loadSubjectFields(transaction, actor, input);
    await assertNoPendingRequest(transaction, orgId, input.subjectId);
    const approval = await insertApproval(transaction, {
      ...input,
      targetStage: null,
      ...subjectFields,
      orgId,
      requestedBy: actor.id,
      requestedAt: context.clock.now(),
    });
    if (approval.subjectType === 'procedure') {
      await enterStage(context, transaction, actor, {
        procedure: await fetchProcedure(transaction, orgId, approval.subjectId),
        stage: 'en_aprobacion',
        note: approval.requestNote,
      });
    }
    await recordAuditEvent(context, transaction, actor, {
      action: 'approval.requested',
      subjectId: approval.id,
      propertyId: approval.propertyId,
      summary: `Solicitó la aprobación de ${approval.subjectTitle}`,
    });
    await reconcilePropertyAlerts(context, transaction, approval);
    return loadApproval(transaction, actor, approval.id);
  });
}

export function decideApproval(context, actor, approvalId, { state, note }) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const approval = await fetchApproval(transaction, actor.orgId, { id: approvalId });
    const refusal = findDecisionRefusal(actor, approval);
    if (refusal) throw createRefusalError(refusal);
    return saveResolution(context, transaction, actor, { approval, state, note });
  });
}

export function withdrawApproval(context, actor, approvalId) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const approval = await fetchApproval(transaction, actor.orgId, { id: approvalId });
    if (!hasWithdrawalPermission(actor, approval)) {
      throw createForbiddenError('Solo quien la solicitó o un administrador puede retirarla');
    }
    if (approval.state !== 'pending') throw createRefusalError(ALREADY_RESOLVED_REFUSAL);
    return saveResolution(context, transaction, actor, { approval, state: 'withdrawn' });
  });
}

/** A member sees only their own requests. */
function getVisibilityCriteria(actor) {
  return hasRole(actor, 'approver') ? {} : { requestedBy: actor.id };
}

function createRefusalError(refusal) {
  const statusCode = refusal === ALREADY_RESOLVED_REFUSAL ? 409 : 403;
  return new RequestError(statusCode, refusal.code, refusal.message);
}

async function assertNoPendingRequest(transaction, orgId, subjectId) {
  const approvals = await fetchApprovals(transaction, orgId, { subjectId, state: 'pending' });
  if (approvals.length > 0) {
    throw new RequestError(409, 'approval_pending', 'Ya hay una solicitud pendiente');
  }
}

async function saveResolution(context, transaction, actor, resolution) {
  const { approval } = resolution;
  await fetchWritableProperty(transaction, actor.orgId, approval.propertyId);
  await resolveApproval(context, transaction, actor, resolution);
  await reconcilePropertyAlerts(context, transaction, approval);
  return loadApproval(transaction, actor, approval.id);
}

async function loadApproval(transaction, actor, approvalId) {
  const approval = await fetchApproval(transaction, actor.orgId, {
    id: approvalId,
    ...getVisibilityCriteria(actor),
  });
  const [approvalWithPermissions] = await attachPermissions(transaction, actor, [approval]);
  return approvalWithPermissions;
}
