import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';

export const SESSION_COOKIE = 'lindero_session';

const CSRF_COOKIE = 'lindero_csrf';
const FLASH_COOKIE = 'lindero_flash';

/** Also requires, on every POST, a CSRF token that was issued for the request's session. */
export async function registerCookies(server, { COOKIE_SECRET, PUBLIC_URL }) {
  const cookieOptions = {
    path: '/console',
    httpOnly: true,
    sameSite: 'lax',
    secure: PUBLIC_URL.startsWith('https:'),
  };
  await server.register(cookie, { secret: COOKIE_SECRET, parseOptions: cookieOptions });
  await server.register(csrfProtection, {
    cookieKey: CSRF_COOKIE,
    cookieOpts: { ...cookieOptions, signed: true },
    csrfOpts: { hmacKey: COOKIE_SECRET },
    getUserInfo: getCsrfIdentity,
  });
  server.addHook('preValidation', (request, reply, done) => {
    if (request.method === 'POST') server.csrfProtection(request, reply, done);
    else done();
  });
}

export function generateCsrfToken(reply) {
  return reply.generateCsrf({ userInfo: getCsrfIdentity(reply.request) });
}

/** Redirects to `url`, whose page shows `message` once. `tone` is `success` or `danger`. */
export function redirectWithFlash(reply, url, message, tone = 'success') {
  return reply
    .setCookie(FLASH_COOKIE, JSON.stringify({ message, tone }), { signed: true })
    .redirect(url, 303);
}

/** Returns the `{ message, tone }` of the previous redirect, or null. */
export function consumeFlash(reply) {
  const signedValue = reply.request.cookies[FLASH_COOKIE];
  if (!signedValue) return null;
  reply.clearCookie(FLASH_COOKIE);
  const { valid, value } = reply.unsignCookie(signedValue);
  return valid ? JSON.parse(value) : null;
}

function getCsrfIdentity(request) {
  return request.cookies[SESSION_COOKIE] || 'signed-out';
}
