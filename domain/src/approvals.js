import { z } from 'zod';
import { amountSchema, createOptionalTextSchema, idSchema } from './field-schemas.js';
import { hasRole } from './roles.js';

export const SUBJECT_TYPE_LABELS = {
  procedure: 'Trámite',
  document: 'Documento',
  expense: 'Gasto',
};
export const SUBJECT_TYPES = Object.keys(SUBJECT_TYPE_LABELS);

export const APPROVAL_STATE_LABELS = {
  pending: 'Pendiente',
  approved: 'Aprobada',
  rejected: 'Rechazada',
  withdrawn: 'Retirada',
};
export const APPROVAL_STATES = Object.keys(APPROVAL_STATE_LABELS);

export const TARGET_STAGES = ['en_proceso', 'concluido'];
export const APPROVER_ROLES = ['approver', 'admin'];

export const ALREADY_RESOLVED_REFUSAL = { code: 'already_resolved', message: 'Ya fue resuelta' };

const ROLE_REFUSAL_MESSAGES = {
  approver: 'Debe resolverla un aprobador o un administrador',
  admin: 'Debe resolverla un administrador',
};

/**
 * `amountMxn` defaults to the cost of a procedure or the amount of an expense. `targetStage`
 * applies only to a procedure, and defaults to `en_proceso`.
 */
export const newApprovalSchema = z.object({
  subjectType: z.enum(SUBJECT_TYPES, 'Elige qué se debe aprobar'),
  subjectId: idSchema,
  amountMxn: amountSchema.nullish(),
  targetStage: z.enum(TARGET_STAGES, 'Elige si el trámite continúa o concluye').nullish(),
  approverRole: z.enum(APPROVER_ROLES, 'Elige quién debe aprobar').default('approver'),
  requestNote: createOptionalTextSchema(500),
});

export const decisionSchema = z
  .object({
    state: z.enum(['approved', 'rejected'], 'Elige aprobar o rechazar'),
    note: createOptionalTextSchema(500).default(null),
  })
  .refine(({ state, note }) => state !== 'rejected' || note !== null, {
    path: ['note'],
    error: 'Escribe el motivo del rechazo',
  });

/** Returns `{ code, message }` with the reason why `user` cannot decide `approval`, or null. */
export function findDecisionRefusal(user, approval) {
  if (approval.requestedBy === user.id) {
    return { code: 'own_request', message: 'Es tu solicitud: otra persona debe resolverla' };
  }
  if (!hasRole(user, approval.approverRole)) {
    return { code: 'forbidden', message: ROLE_REFUSAL_MESSAGES[approval.approverRole] };
  }
  return approval.state === 'pending' ? null : ALREADY_RESOLVED_REFUSAL;
}

export function listDeciders(users, approval) {
  return users.filter((user) => user.active && findDecisionRefusal(user, approval) === null);
}

/** An admin can too, so that the request of an absent user does not lock its procedure. */
export function hasWithdrawalPermission(user, approval) {
  return approval.requestedBy === user.id || hasRole(user, 'admin');
}

/** Returns the stage in which a resolved request leaves its procedure. */
export function getStageAfterResolution({ state, targetStage, previousStage }) {
  return { approved: targetStage, rejected: 'en_proceso', withdrawn: previousStage }[state];
}
