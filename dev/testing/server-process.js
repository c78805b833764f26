/** Runs the production entry points as child processes, with no stand-in. */
import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createTemporaryDatabase } from '../database/databases.js';
import { LOCAL_ENVIRONMENT } from '../local-environment.js';
import { createApiClient, getSuccessBody } from './api-client.js';
import { TEST_PASSWORD } from './fixtures.js';
import { waitUntil } from './wait-until.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../server', import.meta.url));
const runFile = promisify(execFile);

/** Returns `{ environment, close }` for a temporary database and storage directory. */
export async function createDeployment() {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'lindero-storage-'));
  return {
    environment: {
      LOG_LEVEL: 'error',
      ...process.env,
      ...LOCAL_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: storageDirectory,
    },
    async close() {
      await dropDatabase();
      await rm(storageDirectory, { recursive: true });
    },
  };
}

/** Starts what `npm start` does, and resolves once it answers. */
export async function startServerProcess(environment, port) {
  const serverPort = port ?? (await findFreePort());
  const baseUrl = `http://127.0.0.1:${serverPort}`;
  const serverProcess = startProcess('src/main.js', {
    ...environment,
    HOST: '127.0.0.1',
    PORT: serverPort,
    PUBLIC_URL: baseUrl,
  });
  await waitUntil(`${baseUrl} answers`, () => {
    const { exitCode } = serverProcess.child;
    if (exitCode !== null) throw new Error(`The server exited with code ${exitCode}`);
    return isReachable(`${baseUrl}/health`);
  });
  return { ...serverProcess, baseUrl };
}

/** `script` is relative to the server workspace. */
export function startProcess(script, environment) {
  const child = spawn(process.execPath, [script], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  return {
    child,
    async getResidentBytes() {
      const { stdout } = await runFile('ps', ['-o', 'rss=', '-p', String(child.pid)]);
      return Number(stdout) * 1024;
    },
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exitPromise;
      return exitCode;
    },
  };
}

/** Calls `callback({ baseUrl, environment, child, getResidentBytes })` with a server of its own. */
export async function withProductionServer(callback, extraEnvironment = {}) {
  const deployment = await createDeployment();
  const environment = { ...deployment.environment, ...extraEnvironment };
  let serverProcess;
  try {
    serverProcess = await startServerProcess(environment);
    return await callback({ ...serverProcess, environment });
  } finally {
    await serverProcess?.stop();
    await deployment.close();
  }
}

/** Runs `server/bin/<script>` and returns its standard output. Rejects on a non-zero exit code. */
export async function runVendorCommand(script, { args = [], environment, input }) {
  const execution = runFile(
    process.execPath,
    [path.join(SERVER_DIRECTORY, 'bin', script), ...args],
    { env: environment },
  );
  execution.child.stdin.end(input);
  return (await execution).stdout;
}

/** Creates an organization by command, and returns its admin as `{ id, orgId, email }`. */
export async function createOrganizationByCommand(environment) {
  const email = `${randomUUID()}@example.com`;
  const args = [
    '--name',
    'Grupo Altamar',
    '--admin-email',
    email,
    '--admin-name',
    'Mariana Ríos',
    '--password-stdin',
  ];
  const { orgId, userId } = JSON.parse(
    await runVendorCommand('create-organization.js', { args, environment, input: TEST_PASSWORD }),
  );
  return { id: userId, orgId, email };
}

/** Like `createOrganizationByCommand`, but returns an API client signed in as the admin. */
export async function createAdminByCommand({ baseUrl, environment }) {
  const { email } = await createOrganizationByCommand(environment);
  return signIn(baseUrl, email);
}

export async function signIn(baseUrl, email, password = TEST_PASSWORD) {
  const session = await getSuccessBody(
    createApiClient({ baseUrl }).post('/auth/login', { email, password }),
  );
  return createApiClient({ baseUrl, ...session });
}

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

export function isReachable(url) {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}
