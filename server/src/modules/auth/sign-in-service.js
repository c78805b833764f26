import { RequestError } from '../../errors.js';
import { findAccountByEmail } from '../users/repository.js';
import { sendAccountMail } from './account-mail.js';
import { recordAttempt } from './attempt-limits.js';
import { consumeOneTimeSecret, saveOneTimeSecret } from './repository.js';
import { generateMagicCode, hashSecret, verifyPassword } from './secrets.js';

const MAGIC_CODE_LIFETIME_MINUTES = 15;

/** Returns the user whose credentials these are. */
export async function authenticatePassword(context, { email, password }) {
  await recordAttempt(context, 'verify_password', email);
  const { passwordHash, ...user } = await getActiveAccount(context, email);
  if (passwordHash === null || !(await verifyPassword(passwordHash, password))) {
    throw new RequestError(401, 'invalid_credentials', 'Correo o contraseña incorrectos');
  }
  return user;
}

/** Returns the user to whom `code` was sent, and invalidates the code. */
export async function authenticateMagicCode(context, { email, code }) {
  await recordAttempt(context, 'verify_code', email);
  const { passwordHash, ...user } = await getActiveAccount(context, email);
  const criteria = { userId: user.id, purpose: 'magic_link', secretHash: hashSecret(code) };
  if (!(await consumeOneTimeSecret(context.database.directory, criteria, context.clock.now()))) {
    throw new RequestError(401, 'invalid_code', 'El código no es válido o ya venció');
  }
  return user;
}

export async function sendMagicLink(context, email) {
  await recordAttempt(context, 'send_email', email);
  const user = await getActiveAccount(context, email);
  const code = generateMagicCode();
  await saveOneTimeSecret(context.database.directory, {
    orgId: user.orgId,
    userId: user.id,
    purpose: 'magic_link',
    secretHash: hashSecret(code),
    expiresAt: new Date(context.clock.now().getTime() + MAGIC_CODE_LIFETIME_MINUTES * 60_000),
  });
  await sendAccountMail(context, user, buildMagicLinkMail(context.config.PUBLIC_URL, email, code));
}

/** Throws 403 for an unknown or deactivated account. */
export async function getActiveAccount({ database }, email) {
  const account = await findAccountByEmail(database.directory, email);
  if (!account?.active) throw new RequestError(403, 'no_access', 'Tu empresa debe darte acceso');
  return account;
}

function buildMagicLinkMail(publicUrl, email, code) {
  const link = `${publicUrl}/auth/magic-link/open?${new URLSearchParams({ email, code })}`;
  const paragraphs = [
    `Abre este enlace en tu teléfono para entrar a Lindero:\n${link}`,
    `O escribe este código en la app: ${code}`,
    `Sirve una sola vez y vence en ${MAGIC_CODE_LIFETIME_MINUTES} minutos. Si no lo pediste, ignora este correo.`,
  ];
  return { subject: 'Tu enlace para entrar a Lindero', paragraphs };
}
