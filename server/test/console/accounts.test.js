import { randomUUID } from 'node:crypto';
import { findEmailedLink } from '@lindero/dev/browser/console-page';
import { createConsoleClient, signInToConsole } from '@lindero/dev/testing/console-client';
import {
  createAdmin,
  createColleague,
  createProperty,
  TEST_PASSWORD,
} from '@lindero/dev/testing/fixtures';
import { createProcedure, getProcedure } from '@lindero/dev/testing/workflow-fixtures';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildServer } from '../../src/build-server.js';
import { MS_PER_DAY, setUpServer } from '../set-up-server.js';
import { createConsoleAdmin } from './fixtures.js';

const NEW_PASSWORD = 'otra contraseña';

const server = await setUpServer();
const { mailer } = server.context;
let admin;
let consoleClient;

beforeEach(async () => {
  ({ admin, consoleClient } = await createConsoleAdmin(server));
});

function buildInvitation(fields) {
  return {
    displayName: 'Inés Mora',
    email: `${randomUUID()}@example.com`,
    role: 'member',
    ...fields,
  };
}

function getLinkPath(email) {
  return `/set-password${new URL(findEmailedLink(mailer, email)).search}`;
}

describe('sessions', () => {
  test('shows the sign-in page to a signed-out visitor', async () => {
    const response = await createConsoleClient(server.baseUrl).get('');

    expect(response).toMatchObject({ status: 200, text: expect.stringContaining('Inicia sesión') });
  });

  test('allows only its own resources, and does not upgrade them to https', async () => {
    const policy = (await consoleClient.get('')).headers.get('content-security-policy');

    expect(policy).toContain("default-src 'self'");
    expect(policy).not.toMatch(/unsafe|upgrade-insecure-requests/);
  });

  test.each([
    ['https://lindero.example', true],
    ['http://localhost:3000', false],
  ])('with PUBLIC_URL %s, marks cookies as Secure: %s', async (PUBLIC_URL, isSecure) => {
    const { context } = server;
    const otherServer = await buildServer({
      ...context,
      config: { ...context.config, PUBLIC_URL },
    });
    onTestFinished(() => otherServer.close());

    const { cookies } = await otherServer.inject('/console');

    expect(cookies.map(({ secure }) => Boolean(secure))).toEqual([isSecure]);
  });

  test('refuses a form without its CSRF token', async () => {
    const response = await consoleClient.sendRequest('POST', '/users/new', {
      body: buildInvitation(),
    });

    expect(response.status).toBe(403);
  });

  test("does not accept a phone's token as a session cookie", async () => {
    const headers = { cookie: `lindero_session=${admin.token}` };

    const response = await admin.sendRequest('GET', '/console/users', { headers });

    expect(response.status).toBe(303);
  });

  test.each([
    ['/console/review', '/console/review'],
    ['//example.com/console/', '/console'],
  ])('redirects a sign-in with next=%s to %s', async (next, expectedLocation) => {
    const response = await consoleClient.submitForm('', {
      email: admin.user.email,
      password: TEST_PASSWORD,
      next,
    });

    expect(response.headers.get('location')).toBe(expectedLocation);
  });

  test.each(['member', 'approver'])('refuses a user with the role %s', async (role) => {
    const { user } = await createColleague(admin, role);

    const response = await consoleClient.submitForm('', {
      email: user.email,
      password: TEST_PASSWORD,
    });

    expect(response).toMatchObject({
      status: 403,
      text: expect.stringContaining('solo para administradores'),
    });
  });

  test('ends at sign-out', async () => {
    await consoleClient.submitForm('/sign-out');

    expect((await consoleClient.get('/users')).status).toBe(303);
  });

  test('keeps out an admin as soon as they lose the role', async () => {
    const colleague = await createColleague(admin, 'admin');
    const colleagueClient = await signInToConsole(colleague);

    await consoleClient.submitForm(`/users/${colleague.user.id}`, {
      displayName: 'Diego',
      role: 'approver',
    });

    expect((await colleagueClient.get('/users')).status).toBe(303);
  });
});

describe('invitations', () => {
  test("cannot be made through the phone's API", async () => {
    expect((await admin.post('/users', buildInvitation())).status).toBe(404);
  });

  test('keep the typed name, as text, when the email is taken', async () => {
    const invitation = buildInvitation({ displayName: '<b>Inés</b>', email: admin.user.email });

    const { text } = await consoleClient.submitForm('/users/new', invitation);

    expect(text).toContain('Ya existe una cuenta con ese correo');
    expect(text).toContain('value="&lt;b&gt;Inés&lt;/b&gt;"');
  });

  test('offer to resend when the mail fails', async () => {
    vi.spyOn(mailer, 'sendMail').mockRejectedValue(new Error('SMTP timeout'));

    await consoleClient.submitForm('/users/new', buildInvitation());

    const { text } = await consoleClient.get('/users');
    expect(text).toContain('No pudimos enviar el correo');
    expect(text).toContain('Reenviar invitación');
  });

  test('invalidate the previous link when resent', async () => {
    const { user } = await createColleague(admin, 'member');
    await consoleClient.submitForm(`/users/${user.id}/invitation`);
    const firstLinkPath = getLinkPath(user.email);

    await consoleClient.submitForm(`/users/${user.id}/invitation`);

    expect((await consoleClient.get(firstLinkPath)).status).toBe(410);
    expect((await consoleClient.get(getLinkPath(user.email))).status).toBe(200);
  });
});

describe('password reset', () => {
  let member;
  let linkPath;
  const requestReset = (email) => admin.post('/auth/password-reset', { email });
  const submitPassword = (password) =>
    consoleClient.submitForm(linkPath, { password, confirmation: password });

  beforeEach(async () => {
    member = await createColleague(admin, 'member');
    await requestReset(member.user.email);
    linkPath = getLinkPath(member.user.email);
  });

  test('replaces the password, even after the link was opened twice', async () => {
    await consoleClient.get(linkPath);
    await consoleClient.get(linkPath);

    await submitPassword(NEW_PASSWORD);

    const response = await member.post('/auth/login', {
      email: member.user.email,
      password: NEW_PASSWORD,
    });
    expect(response.status).toBe(200);
  });

  test("ends the user's sessions", async () => {
    await submitPassword(NEW_PASSWORD);

    expect((await member.get('/me')).status).toBe(401);
  });

  test('accepts a link once', async () => {
    await submitPassword(NEW_PASSWORD);

    expect((await submitPassword(NEW_PASSWORD)).status).toBe(410);
  });

  test('keeps the link after refusing a short password', async () => {
    expect((await submitPassword('corta')).status).toBe(400);
    expect((await submitPassword(NEW_PASSWORD)).status).toBe(303);
  });

  test('refuses a link after 72 hours', async () => {
    server.clock.advanceTime(3 * MS_PER_DAY);

    expect((await consoleClient.get(linkPath)).status).toBe(410);
  });

  test('returns 403 for an unknown account', async () => {
    expect((await requestReset('nadie@example.com')).status).toBe(403);
  });

  test('returns 429 for the sixth request', async () => {
    for (let count = 1; count < 5; count += 1) await requestReset(member.user.email);

    expect((await requestReset(member.user.email)).status).toBe(429);
  });
});

describe('deactivation', () => {
  const deactivateUser = ({ user }, fields) =>
    consoleClient.submitForm(`/users/${user.id}/deactivation`, fields);

  async function createProcedureOwner() {
    const owner = await createColleague(admin, 'member');
    const property = await createProperty(admin);
    return { owner, procedure: await createProcedure(owner, { propertyId: property.id }) };
  }

  test("ends the user's sessions", async () => {
    const member = await createColleague(admin, 'member');

    await deactivateUser(member);

    expect((await member.get('/me')).status).toBe(401);
  });

  test('gives the open procedures to the successor', async () => {
    const { owner, procedure } = await createProcedureOwner();

    await deactivateUser(owner, { successorId: admin.user.id });

    expect(await getProcedure(admin, procedure.id)).toMatchObject({ ownerId: admin.user.id });
  });

  test('requires a successor for open procedures', async () => {
    const { owner } = await createProcedureOwner();

    expect((await deactivateUser(owner)).status).toBe(400);
  });

  test('keeps the last admin, even with an unanswered admin invitation', async () => {
    await consoleClient.submitForm('/users/new', buildInvitation({ role: 'admin' }));

    expect((await deactivateUser(admin)).status).toBe(409);
  });

  test("returns 404 for another organization's user", async () => {
    expect((await deactivateUser(await createAdmin(server))).status).toBe(404);
  });

  test('leaves the old sessions ended after reactivation', async () => {
    const member = await createColleague(admin, 'member');
    await deactivateUser(member);

    await consoleClient.submitForm(`/users/${member.user.id}/reactivation`);

    expect((await member.get('/me')).status).toBe(401);
  });

  test('lets the user sign in again after reactivation', async () => {
    const member = await createColleague(admin, 'member');
    await deactivateUser(member);

    await consoleClient.submitForm(`/users/${member.user.id}/reactivation`);

    const response = await member.post('/auth/login', {
      email: member.user.email,
      password: TEST_PASSWORD,
    });
    expect(response.status).toBe(200);
  });
});

test('the last admin cannot give up the role', async () => {
  const response = await consoleClient.submitForm(`/users/${admin.user.id}`, {
    displayName: 'Mariana',
    role: 'member',
  });

  expect(response.status).toBe(409);
});
