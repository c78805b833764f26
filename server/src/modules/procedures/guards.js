import { canEditProcedure, isProcedureLocked } from '@lindero/domain/procedures';
import { createForbiddenError, createValidationError, RequestError } from '../../errors.js';
import { fetchWritableProperty } from '../properties/service.js';
import { fetchUser } from '../users/repository.js';
import { fetchProcedure } from './repository.js';

/**
 * Throws 403 when `actor` cannot edit the procedure, and 409 when its property is archived or the
 * optional `updatedAt` is stale.
 */
export async function fetchEditableProcedure(transaction, actor, procedureId, updatedAt) {
  const procedure = await fetchProcedure(transaction, actor.orgId, procedureId);
  if (!canEditProcedure(actor, procedure)) {
    throw createForbiddenError(
      'Solo su responsable, un aprobador o un administrador puede modificar este trámite',
    );
  }
  await fetchWritableProperty(transaction, actor.orgId, procedure.propertyId);
  if (updatedAt && Date.parse(updatedAt) !== Date.parse(procedure.updatedAt)) {
    throw new RequestError(
      409,
      'stale_write',
      'Alguien más modificó este trámite. Revisa los cambios e inténtalo de nuevo',
    );
  }
  return procedure;
}

export async function fetchAssignableUser(transaction, orgId, userId) {
  const user = await fetchUser(transaction, orgId, userId);
  if (!user.active) {
    throw createValidationError(`${user.displayName} ya no tiene acceso. Elige a otro responsable`);
  }
  return user;
}

export function assertProcedureIsUnlocked(procedure) {
  if (isProcedureLocked(procedure)) {
    throw new RequestError(
      409,
      'approval_pending',
      'La etapa y el costo no pueden cambiar mientras la aprobación esté pendiente',
    );
  }
}

/** A concluded procedure still takes expenses, because an invoice often arrives afterwards. */
export function assertProcedureIsNotCancelled(procedure) {
  if (procedure.stage === 'cancelado') {
    throw new RequestError(409, 'procedure_closed', 'El trámite está cancelado');
  }
}
