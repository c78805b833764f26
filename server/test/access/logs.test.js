import { createAdmin, TEST_PASSWORD } from '@lindero/dev/testing/fixtures';
import { beforeEach, expect, test } from 'vitest';
import { createLogger } from '../../src/adapters/logger.js';
import { uploadWithResult } from '../scripted-classifier.js';
import { setUpServer } from '../set-up-server.js';

let log = '';
const logger = createLogger('debug', { write: (line) => (log += line) });
const server = await setUpServer({ logger });
let admin;

beforeEach(async () => {
  log = '';
  admin = await createAdmin(server);
});

async function openEmailedLink() {
  const url = new URL(/http\S+/.exec(server.context.mailer.sentMessages.at(-1).text)[0]);
  await admin.get(`${url.pathname}${url.search}`);
  return url.searchParams;
}

test('the log names the route of a request', async () => {
  await admin.get('/me');

  expect(log).toContain('"route":"/me"');
});

test('the log holds no session token', async () => {
  await admin.get('/me');

  expect(log).not.toContain(admin.token);
});

test('the log holds no password', async () => {
  await admin.post('/auth/login', { email: admin.user.email, password: TEST_PASSWORD });

  expect(log).not.toContain(TEST_PASSWORD);
});

test.each([
  ['/auth/magic-link', 'code'],
  ['/auth/password-reset', 'token'],
])('the log holds no secret of the link that %s sends', async (path, parameter) => {
  await admin.post(path, { email: admin.user.email });

  const parameters = await openEmailedLink();

  expect(log).not.toContain(parameters.get(parameter));
});

test('the log holds no document text, nor a search for it', async () => {
  await uploadWithResult(server, admin, { text: 'fideicomiso reservado' });

  await admin.get('/documents?q=fideicomiso');

  expect(log).not.toContain('fideicomiso');
});

test('the log holds no row from the detail of a database error', () => {
  const error = Object.assign(new Error('check violation'), { detail: 'Failing row: fideicomiso' });

  logger.error({ err: error });

  expect(log).not.toContain('fideicomiso');
});
