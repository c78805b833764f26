import { randomUUID } from 'node:crypto';
import { createApiClient } from '@lindero/dev/testing/api-client';
import { createAdmin, TEST_PASSWORD } from '@lindero/dev/testing/fixtures';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildServer } from '../src/build-server.js';
import { closeContext, createContext } from '../src/context.js';
import { purgeExpiredCredentials } from '../src/modules/auth/session-service.js';
import { MS_PER_DAY, setUpServer } from './set-up-server.js';

const FIFTEEN_MINUTES_MS = 15 * 60_000;
const NO_ACCESS = { status: 403, body: { message: 'Tu empresa debe darte acceso' } };

const server = await setUpServer();
const { directory } = server.context.database;
const anonymous = createApiClient(server);
let admin;
let email;

beforeEach(async () => {
  admin = await createAdmin(server);
  email = admin.user.email;
});

function sendLogin(credentials) {
  return anonymous.post('/auth/login', { email, password: TEST_PASSWORD, ...credentials });
}

function deactivateAdmin() {
  return directory.updateTable('users').set({ active: false }).where('email', '=', email).execute();
}

function repeatRequest(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, sendRequest));
}

describe('password sign-in', () => {
  test('returns a token and the user', async () => {
    const { body } = await sendLogin();

    const { id, orgId } = admin.user;
    expect(body).toEqual({
      token: expect.any(String),
      user: { id, orgId, role: 'admin', email, displayName: 'Mariana Ríos' },
    });
  });

  test('ignores the case of the email and spaces around it', async () => {
    const response = await sendLogin({ email: `  ${email.toUpperCase()} ` });

    expect(response.status).toBe(200);
  });

  test('refuses an unknown account', async () => {
    expect(await sendLogin({ email: 'nadie@example.com' })).toMatchObject(NO_ACCESS);
  });

  test('refuses a deactivated account', async () => {
    await deactivateAdmin();

    expect(await sendLogin()).toMatchObject(NO_ACCESS);
  });

  test('refuses a wrong password', async () => {
    const response = await sendLogin({ password: 'otra' });

    expect(response).toMatchObject({
      status: 401,
      body: { message: 'Correo o contraseña incorrectos' },
    });
  });

  test('stores the password as an argon2id hash', async () => {
    const user = await directory
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirst();

    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });
});

describe('after ten wrong passwords', () => {
  beforeEach(() => repeatRequest(10, () => sendLogin({ password: 'otra' })));

  test('the right one is refused too', async () => {
    expect((await sendLogin()).status).toBe(429);
  });

  test('the right one works again 15 minutes later', async () => {
    server.clock.advanceTime(FIFTEEN_MINUTES_MS);

    expect((await sendLogin()).status).toBe(200);
  });

  test('another server on the same database refuses the right one', async () => {
    const otherContext = await createContext(server.context);
    onTestFinished(() => closeContext(otherContext));
    const otherServer = await buildServer(otherContext);

    const response = await otherServer.inject({
      method: 'POST',
      url: '/auth/login',
      payload: { email, password: TEST_PASSWORD },
    });

    expect(response.statusCode).toBe(429);
  });
});

test('a user can sign in from an address where 100 other emails have just failed', async () => {
  await repeatRequest(100, () => sendLogin({ email: `${randomUUID()}@example.com` }));

  expect((await sendLogin()).status).toBe(200);
});

describe('magic link', () => {
  async function requestCode() {
    await anonymous.post('/auth/magic-link', { email });
    return /app: (\d{8})/.exec(server.context.mailer.sentMessages.at(-1).text)[1];
  }

  const sendCode = (code) => anonymous.post('/auth/magic-link/verify', { email, code });

  test('signs in with the emailed code', async () => {
    const { body } = await sendCode(await requestCode());

    expect(body.user.id).toBe(admin.user.id);
  });

  test('emails a link that opens the app with the same code', async () => {
    const code = await requestCode();
    const [link] = /http\S+/.exec(server.context.mailer.sentMessages.at(-1).text);

    const { headers } = await fetch(link, { redirect: 'manual' });

    expect(headers.get('location')).toBe(
      `lindero://sign-in?${new URLSearchParams({ email, code })}`,
    );
  });

  test('accepts a code only once', async () => {
    const code = await requestCode();
    await sendCode(code);

    expect((await sendCode(code)).status).toBe(401);
  });

  test('refuses a code after 15 minutes', async () => {
    const code = await requestCode();
    server.clock.advanceTime(FIFTEEN_MINUTES_MS);

    expect((await sendCode(code)).status).toBe(401);
  });

  test("refuses another user's code", async () => {
    const code = await requestCode();
    email = (await createAdmin(server)).user.email;

    expect((await sendCode(code)).status).toBe(401);
  });

  test('refuses the right code after five wrong ones', async () => {
    const code = await requestCode();
    await repeatRequest(5, () => sendCode('00000000'));

    expect((await sendCode(code)).status).toBe(429);
  });

  test('sends at most five emails in 15 minutes', async () => {
    await repeatRequest(5, requestCode);

    expect((await anonymous.post('/auth/magic-link', { email })).status).toBe(429);
  });

  test('refuses an unknown account', async () => {
    expect(await anonymous.post('/auth/magic-link', { email: 'nadie@example.com' })).toMatchObject(
      NO_ACCESS,
    );
  });

  test('says so when the email cannot be sent', async () => {
    vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValue(new Error('SMTP is down'));

    const response = await anonymous.post('/auth/magic-link', { email });

    expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  });
});

describe('a session', () => {
  test('does not store its token', async () => {
    const sessions = await directory.selectFrom('sessions').selectAll().execute();

    expect(JSON.stringify(sessions)).not.toContain(admin.token);
  });

  test('ends at sign-out', async () => {
    await admin.post('/auth/logout');

    expect((await admin.get('/me')).status).toBe(401);
  });

  test('ends when its user is deactivated', async () => {
    await deactivateAdmin();

    expect((await admin.get('/me')).status).toBe(401);
  });

  test('ends after 90 days without use', async () => {
    server.clock.advanceTime(91 * MS_PER_DAY);

    expect((await admin.get('/me')).status).toBe(401);
  });

  test.each([
    [89, 1],
    [91, 0],
  ])('unused for %i days leaves %i rows after the purge', async (dayCount, expectedCount) => {
    server.clock.advanceTime(dayCount * MS_PER_DAY);

    await purgeExpiredCredentials(server.context);

    const sessions = directory
      .selectFrom('sessions')
      .select('id')
      .where('userId', '=', admin.user.id);
    expect(await sessions.execute()).toHaveLength(expectedCount);
  });

  test('is extended by use', async () => {
    server.clock.advanceTime(60 * MS_PER_DAY);
    await admin.get('/me');
    server.clock.advanceTime(60 * MS_PER_DAY);

    expect((await admin.get('/me')).status).toBe(200);
  });
});
