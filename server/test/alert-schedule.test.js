import { createAdmin, createFiledDocument, createProperty } from '@lindero/dev/testing/fixtures';
import { waitUntil } from '@lindero/dev/testing/wait-until';
import { expect, onTestFinished, test } from 'vitest';
import { startWorker } from '../src/start-worker.js';
import { MS_PER_DAY, setUpServer } from './set-up-server.js';

const server = await setUpServer();

test('a worker that starts after 08:00 completes the missed run', async () => {
  const admin = await createAdmin(server);
  const { id: propertyId } = await createProperty(admin);
  await createFiledDocument(admin, { propertyId, typeKey: 'predial', expiresOn: '2027-02-08' });
  server.clock.advanceTime(3 * MS_PER_DAY);

  onTestFinished(await startWorker(server.context));

  const email = await waitUntil('the email is sent', () => server.context.mailer.sentMessages[0]);
  expect(email.subject).toBe('Lindero: Predial vence en 28 días');
});
