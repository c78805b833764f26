import { hasRole } from '@lindero/domain/roles';
import { createForbiddenError, createUnauthenticatedError } from '../errors.js';
import { createSession, endSession, findActor } from '../modules/auth/session-service.js';
import { SESSION_COOKIE } from './cookies.js';
import { isScriptRequest } from './rendering.js';

/** Sets `request.actor` when the session cookie belongs to a user who is an admin now. */
export function createSessionHook(context) {
  return async function loadSession(request, reply) {
    const token = request.cookies[SESSION_COOKIE];
    const actor = token ? await findActor(context, token, 'console') : null;
    if (actor && hasRole(actor, 'admin')) request.actor = actor;
    reply.header('cache-control', 'no-store');
  };
}

export async function requireAdmin(request, reply) {
  if (request.actor) return undefined;
  if (isScriptRequest(request)) throw createUnauthenticatedError();
  const query = request.method === 'GET' ? `?${new URLSearchParams({ next: request.url })}` : '';
  return reply.redirect(`/console${query}`, 303);
}

export async function startConsoleSession(context, reply, user) {
  if (!hasRole(user, 'admin'))
    throw createForbiddenError('La consola es solo para administradores. Entra desde la app');
  reply.setCookie(SESSION_COOKIE, await createSession(context, user, 'console'));
}

export async function endConsoleSession(context, reply) {
  if (reply.request.actor) await endSession(context, reply.request.actor);
  reply.clearCookie(SESSION_COOKIE);
}
