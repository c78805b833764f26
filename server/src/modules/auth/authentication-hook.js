import { hasRole } from '@lindero/domain/roles';
import { createForbiddenError, createUnauthenticatedError } from '../../errors.js';
import { findActor } from './session-service.js';

/** Sets `request.actor` from the Bearer token, and enforces the route's `config.minimumRole`. */
export function createAuthenticationHook(context) {
  return async function authenticateRequest(request, reply) {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const actor = token ? await findActor(context, token, 'phone') : null;
    if (!actor) throw createUnauthenticatedError();
    if (!hasRole(actor, request.routeOptions.config.minimumRole ?? 'member'))
      throw createForbiddenError();
    request.actor = actor;
    // Keeps responses out of the phone's HTTP cache, which signing out does not erase.
    reply.header('cache-control', 'no-store');
  };
}
