import { TEST_PASSWORD } from '@lindero/dev/testing/fixtures';
import {
  createAdminByCommand,
  runVendorCommand,
  signIn,
} from '@lindero/dev/testing/server-process';
import { expect, test } from 'vitest';
import { setUpServer } from './set-up-server.js';

const { baseUrl, context } = await setUpServer();
const environment = { DATABASE_URL: context.config.DATABASE_URL, PUBLIC_URL: baseUrl };
const admin = await createAdminByCommand({ baseUrl, environment });

function runUserCommand(email, { extraArgs = [], ...options } = {}) {
  const args = [
    '--org-id',
    admin.user.orgId,
    '--email',
    email,
    '--name',
    'Diego Salas',
    '--role',
    'approver',
    ...extraArgs,
  ];
  return runVendorCommand('create-user.js', { args, environment, ...options });
}

test('org:create makes an organization whose admin can sign in', async () => {
  expect((await admin.get('/organization')).body).toMatchObject({
    name: 'Grupo Altamar',
    defaultLeadDays: [60, 30, 7],
  });
});

test('user:create drops the newline that ends a piped password', async () => {
  await runUserCommand('diego@example.com', {
    extraArgs: ['--password-stdin'],
    input: `${TEST_PASSWORD}\n`,
  });

  const { user } = await signIn(baseUrl, 'diego@example.com');

  expect(user).toMatchObject({ orgId: admin.user.orgId, role: 'approver' });
});

test('user:create without a password prints a link to set one', async () => {
  expect(await runUserCommand('lucia@example.com')).toContain(
    `${baseUrl}/console/set-password?token=`,
  );
});

test('an email that has an account is refused in one line', async () => {
  await expect(runUserCommand(admin.user.email)).rejects.toMatchObject({
    stderr: 'Ya existe una cuenta con ese correo\n',
  });
});

test('a missing variable is named', async () => {
  await expect(
    runUserCommand('ana@example.com', { environment: { PUBLIC_URL: baseUrl } }),
  ).rejects.toMatchObject({ stderr: 'Invalid configuration: DATABASE_URL is not set\n' });
});
