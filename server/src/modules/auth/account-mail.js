import { RequestError } from '../../errors.js';

/** Sends during the request, because a queued job would have to store the secret unhashed. */
export async function sendAccountMail({ mailer }, user, { subject, paragraphs }) {
  const text = [`Hola, ${user.displayName}:`, ...paragraphs].join('\n\n');
  try {
    await mailer.sendMail({ to: user.email, subject, text });
  } catch (error) {
    throw new RequestError(
      503,
      'mail_unavailable',
      'No pudimos enviar el correo. Inténtalo de nuevo',
      { cause: error },
    );
  }
}
