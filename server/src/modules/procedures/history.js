import { recordAuditEvent } from '../audit/service.js';
import { insertStageChange, updateProcedure } from './repository.js';

/** Returns the columns that a stage change, an expense and a comment share. */
export function buildEntryFields({ clock }, actor, procedure) {
  return {
    orgId: procedure.orgId,
    procedureId: procedure.id,
    createdBy: actor.id,
    createdAt: clock.now(),
  };
}

/** Saves `values`, and adds their `stage` to the timeline. The caller checks the transition. */
export async function enterStage(context, transaction, actor, { procedure, note, ...values }) {
  await insertStageChange(transaction, {
    ...buildEntryFields(context, actor, procedure),
    stage: values.stage,
    note,
  });
  return updateProcedure(transaction, procedure, values, context.clock.now());
}

export function recordProcedureEvent(context, transaction, actor, { procedure, ...event }) {
  return recordAuditEvent(context, transaction, actor, {
    ...event,
    subjectId: procedure.id,
    propertyId: procedure.propertyId,
  });
}
