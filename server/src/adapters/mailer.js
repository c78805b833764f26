import nodemailer from 'nodemailer';
import { PermanentError } from '../errors.js';

// Shorter than the app's 15 s request timeout, so that a sign-in gets the server's own error.
const SMTP_TIMEOUT_MS = 10_000;

/** Connects to `smtpUrl` only when it has a message to send. */
export function createMailer({ smtpUrl, from }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
  return {
    async sendMail({ to, subject, text }) {
      try {
        await transport.sendMail({ to, subject, text });
      } catch (error) {
        throw isRecipientRefused(error)
          ? new PermanentError(error.message, { cause: error })
          : error;
      }
    },
  };
}

/**
 * A 4xx reply is temporary. A server can also refuse the login, the sender or relaying in its reply
 * to the recipient (530, or the enhanced status 5.7.x), and an operator can correct those.
 */
function isRecipientRefused({ command, responseCode, response }) {
  const isPolicyRefusal = responseCode === 530 || /^\d{3}[ -]5\.7\./.test(response);
  return command === 'RCPT TO' && responseCode >= 500 && !isPolicyRefusal;
}
