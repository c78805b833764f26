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
        // A 4xx reply is temporary, and an operator can correct a refused login or sender.
        const isRecipientRefused = error.command === 'RCPT TO' && error.responseCode >= 500;
        throw isRecipientRefused ? new PermanentError(error.message, { cause: error }) : error;
      }
    },
  };
}
