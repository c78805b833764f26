import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { PermanentError } from '../errors.js';
import { createMailer } from './mailer.js';

const MESSAGE = { to: 'mariana@example.com', subject: 'Tu enlace', text: 'Escribe 48201937' };

async function startSmtpServer(options) {
  const deliveries = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      deliveries.push({
        sender: envelope.mailFrom.address,
        recipient: envelope.rcptTo[0].address,
        source: await text(stream),
      });
      callback();
    },
    ...options,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtpServer.close());
  const smtpUrl = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
  return { deliveries, mailer: createMailer({ smtpUrl, from: 'Lindero <avisos@example.com>' }) };
}

test('delivers a message from the configured sender', async () => {
  const { mailer, deliveries } = await startSmtpServer();

  await mailer.sendMail(MESSAGE);

  expect(deliveries).toEqual([
    {
      sender: 'avisos@example.com',
      recipient: MESSAGE.to,
      source: expect.stringContaining(MESSAGE.text),
    },
  ]);
});

test.each([
  [550, '5.1.1 User unknown', true],
  [451, '4.3.0 Try again later', false],
  [530, 'Authentication required', false],
  [554, '5.7.1 Relay access denied', false],
])(
  'the reply "%i %s" to the recipient is permanent: %s',
  async (responseCode, reply, isPermanent) => {
    const refusal = Object.assign(new Error(reply), { responseCode });
    const { mailer } = await startSmtpServer({
      onRcptTo: (address, session, callback) => callback(refusal),
    });

    await expect(mailer.sendMail(MESSAGE)).rejects.toSatisfy(
      (error) => error instanceof PermanentError === isPermanent,
    );
  },
);
