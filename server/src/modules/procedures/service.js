import { getToday } from '@lindero/domain/calendar-dates';
import { getNextStages, PROCEDURE_STAGE_LABELS } from '@lindero/domain/procedures';
import { isAlreadyCreated } from '../../client-ids.js';
import { RequestError } from '../../errors.js';
import { reconcilePropertyAlerts } from '../alerts/reconciliation.js';
import { fetchApprovals } from '../approvals/repository.js';
import { resolveApproval } from '../approvals/resolution.js';
import { listFieldChanges } from '../audit/service.js';
import { fetchProperty } from '../properties/repository.js';
import { fetchWritableProperty } from '../properties/service.js';
import { loadProcedureDetail } from './detail.js';
import { setLinkedDocuments } from './document-links.js';
import {
  assertProcedureIsUnlocked,
  fetchAssignableUser,
  fetchEditableProcedure,
} from './guards.js';
import { buildEntryFields, enterStage, recordProcedureEvent } from './history.js';
import {
  fetchProcedure,
  fetchProcedurePage,
  insertProcedure,
  insertStageChange,
  updateProcedure,
} from './repository.js';

const INITIAL_STAGE = 'borrador';

export function listProcedures({ database, clock }, actor, filters) {
  return database.withOrgReadTransaction(actor.orgId, async (transaction) => {
    if (filters.propertyId) await fetchProperty(transaction, actor.orgId, filters.propertyId);
    return fetchProcedurePage(transaction, actor.orgId, {
      ...filters,
      today: getToday(clock.now()),
    });
  });
}

export function getProcedure({ database }, actor, procedureId) {
  return database.withOrgReadTransaction(actor.orgId, async (transaction) => {
    const procedure = await fetchProcedure(transaction, actor.orgId, procedureId);
    return loadProcedureDetail(transaction, actor, procedure);
  });
}

export function createProcedure(context, actor, { documentIds = [], ...fields }) {
  const { orgId } = actor;
  return context.database.withOrgTransaction(orgId, async (transaction) => {
    if (await isAlreadyCreated(transaction, 'procedures', { orgId, id: fields.id }))
      return loadProcedureDetail(
        transaction,
        actor,
        await fetchProcedure(transaction, orgId, fields.id),
      );

    await fetchWritableProperty(transaction, orgId, fields.propertyId);
    await fetchAssignableUser(transaction, orgId, fields.ownerId);
    const procedure = await insertProcedure(transaction, {
      ...fields,
      orgId,
      stage: INITIAL_STAGE,
      updatedAt: context.clock.now(),
    });
    await setLinkedDocuments(transaction, procedure, documentIds);
    await insertStageChange(transaction, {
      ...buildEntryFields(context, actor, procedure),
      stage: INITIAL_STAGE,
    });
    await recordProcedureEvent(context, transaction, actor, {
      procedure,
      action: 'procedure.created',
      summary: `Creó el trámite ${procedure.title}`,
    });
    await reconcilePropertyAlerts(context, transaction, procedure);
    return loadProcedureDetail(transaction, actor, { ...procedure, documentIds });
  });
}

export function editProcedure(context, actor, procedureId, { updatedAt, ...fields }) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const previousProcedure = await fetchEditableProcedure(
      transaction,
      actor,
      procedureId,
      updatedAt,
    );
    const changes = listFieldChanges(previousProcedure, fields);
    if (changes.length === 0) return loadProcedureDetail(transaction, actor, previousProcedure);

    const { documentIds, ...values } = fields;
    const isChanged = (field) => changes.some((change) => change.field === field);
    if (isChanged('costMxn')) assertProcedureIsUnlocked(previousProcedure);
    if (isChanged('ownerId')) await fetchAssignableUser(transaction, actor.orgId, values.ownerId);
    if (isChanged('documentIds'))
      await setLinkedDocuments(transaction, previousProcedure, documentIds);

    const procedure = await updateProcedure(
      transaction,
      previousProcedure,
      values,
      context.clock.now(),
    );
    await recordProcedureEvent(context, transaction, actor, {
      procedure,
      action: 'procedure.updated',
      summary: `Editó el trámite ${procedure.title}`,
      changes,
    });
    await reconcilePropertyAlerts(context, transaction, procedure);
    return loadProcedureDetail(transaction, actor, procedure);
  });
}

export function transitionProcedure(context, actor, procedureId, { stage, note, updatedAt }) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const previousProcedure = await fetchEditableProcedure(
      transaction,
      actor,
      procedureId,
      updatedAt,
    );
    assertTransitionIsAllowed(previousProcedure, stage);

    const procedure = await enterStage(context, transaction, actor, {
      procedure: previousProcedure,
      stage,
      note,
    });
    await recordProcedureEvent(context, transaction, actor, {
      procedure,
      action: 'procedure.stage_changed',
      summary: `Pasó el trámite ${procedure.title} a «${PROCEDURE_STAGE_LABELS[stage]}»`,
      changes: listFieldChanges(previousProcedure, { stage }),
    });
    if (stage === 'cancelado')
      await withdrawExpenseRequests(context, transaction, actor, procedureId);
    await reconcilePropertyAlerts(context, transaction, procedure);
    return loadProcedureDetail(transaction, actor, procedure);
  });
}

function assertTransitionIsAllowed(procedure, stage) {
  assertProcedureIsUnlocked(procedure);
  if (getNextStages(procedure.stage).includes(stage)) return;
  throw new RequestError(
    409,
    'invalid_transition',
    `El trámite no puede pasar de «${PROCEDURE_STAGE_LABELS[procedure.stage]}» a «${PROCEDURE_STAGE_LABELS[stage]}»`,
  );
}

async function withdrawExpenseRequests(context, transaction, actor, procedureId) {
  const approvals = await fetchApprovals(transaction, actor.orgId, {
    procedureId,
    state: 'pending',
  });
  for (const approval of approvals) {
    await resolveApproval(context, transaction, actor, {
      approval,
      state: 'withdrawn',
      note: 'El trámite se canceló',
    });
  }
}
