import { RequestError } from '../../errors.js';
import { recordAuditEvent } from '../audit/service.js';
import { updateUser } from '../users/repository.js';
import { sendAccountMail } from './account-mail.js';
import { recordAttempt } from './attempt-limits.js';
import {
  consumeOneTimeSecret,
  deleteAttempts,
  deleteUserCredentials,
  findSecretOwner,
  saveOneTimeSecret,
} from './repository.js';
import { generateToken, hashPassword, hashSecret } from './secrets.js';
import { getActiveAccount } from './sign-in-service.js';

export const LINK_LIFETIME_HOURS = 72;

const LINK_LIFETIME_NOTICE = `El enlace sirve una sola vez y vence en ${LINK_LIFETIME_HOURS} horas.`;

/** Returns a single-use link to the page where `user` sets a password. */
export async function createSetPasswordLink({ database, clock, config }, user) {
  const token = generateToken();
  await saveOneTimeSecret(database.directory, {
    orgId: user.orgId,
    userId: user.id,
    purpose: 'set_password',
    secretHash: hashSecret(token),
    expiresAt: new Date(clock.now().getTime() + LINK_LIFETIME_HOURS * 3_600_000),
  });
  return `${config.PUBLIC_URL}/console/set-password?token=${token}`;
}

export async function sendInvitation(context, user, { inviterName, organizationName }) {
  await recordAttempt(context, 'send_email', user.email);
  const link = await createSetPasswordLink(context, user);
  await sendAccountMail(context, user, {
    subject: `${organizationName} te dio acceso a Lindero`,
    paragraphs: [
      `${inviterName} te invitó a Lindero, donde ${organizationName} lleva los documentos de sus inmuebles.`,
      `Crea tu contraseña en este enlace:\n${link}`,
      `Después abre la app de Lindero y entra con ${user.email}.`,
      LINK_LIFETIME_NOTICE,
    ],
  });
}

export async function sendPasswordReset(context, email) {
  await recordAttempt(context, 'send_email', email);
  const user = await getActiveAccount(context, email);
  const link = await createSetPasswordLink(context, user);
  await sendAccountMail(context, user, {
    subject: 'Cambia tu contraseña de Lindero',
    paragraphs: [
      `Elige una contraseña nueva en este enlace:\n${link}`,
      `${LINK_LIFETIME_NOTICE} Si no lo pediste, ignora este correo: tu contraseña sigue igual.`,
    ],
  });
}

/** Returns the user whose link has `token`, without consuming it: mail scanners open links. */
export async function getPasswordLinkOwner({ database, clock }, token) {
  const user = await findSecretOwner(database.directory, buildLinkCriteria(token), clock.now());
  if (!user) throw createExpiredLinkError();
  return user;
}

/** Consumes the link, stores the password and ends every session of its user, whom it returns. */
export async function setPassword(context, { token, password }) {
  const user = await getPasswordLinkOwner(context, token);
  const passwordHash = await hashPassword(password);
  await context.database.withOrgTransaction(user.orgId, async (transaction) => {
    const secret = await consumeOneTimeSecret(
      transaction,
      buildLinkCriteria(token),
      context.clock.now(),
    );
    if (!secret) throw createExpiredLinkError();
    await updateUser(transaction, user.orgId, user.id, { passwordHash });
    await deleteUserCredentials(transaction, user.id);
    await deleteAttempts(transaction, user.email);
    await recordAuditEvent(context, transaction, user, {
      action: 'user.password_set',
      subjectId: user.id,
      summary: 'Eligió una contraseña nueva',
    });
  });
  return user;
}

function buildLinkCriteria(token) {
  return { purpose: 'set_password', secretHash: hashSecret(token) };
}

function createExpiredLinkError() {
  return new RequestError(410, 'link_expired', 'Este enlace ya se usó o venció');
}
