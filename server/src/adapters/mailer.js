import nodemailer from 'nodemailer';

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
    async sendMail({ to, subject, text, html }) {
      await transport.sendMail({ to, subject, text, html });
    },
  };
}
