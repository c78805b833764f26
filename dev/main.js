/** `npm run dev`: the API, a worker, Metro and the browser preview, on a seeded database. */
import { fileURLToPath } from 'node:url';
import { systemClock } from '@lindero/server/adapters/clock';
import { createLogger } from '@lindero/server/adapters/logger';
import { buildServer } from '@lindero/server/build-server';
import { createClassifier } from '@lindero/server/classification/classifier';
import { parseConfig } from '@lindero/server/config';
import { closeContext, createContext } from '@lindero/server/context';
import { handleShutdownSignals, runCommand } from '@lindero/server/run-command';
import { startApi } from '@lindero/server/start-api';
import { startWorker } from '@lindero/server/start-worker';
import { createDatabaseIfAbsent, getDevelopmentDatabaseUrl } from './database/databases.js';
import { allowPreviewOrigin, startPhoneBundler, startPreviewBundler } from './expo-process.js';
import { LOCAL_ENVIRONMENT } from './local-environment.js';
import { SEED_PASSWORD, SEED_USERS } from './seed/accounts.js';
import { seedDatabase } from './seed/seed.js';
import { terminalMailer, terminalPushSender } from './stand-ins/terminal-senders.js';
import { isReachable } from './testing/server-process.js';
import { waitUntil } from './testing/wait-until.js';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

await runCommand(async () => {
  const config = readDevelopmentConfig();
  await createDatabaseIfAbsent(config.DATABASE_URL);
  const context = await createContext({
    config,
    logger: createLogger(config.LOG_LEVEL),
    clock: systemClock,
    classifier: createClassifier(),
    mailer: terminalMailer,
    pushSender: terminalPushSender,
  });
  await seedDatabase(context);

  const server = await buildServer(context);
  await allowPreviewOrigin(server, PREVIEW_PORT);
  const stopApi = await startApi(server, context);
  const stopWorker = await startWorker(context);
  const apiUrl = config.PUBLIC_URL;
  const bundlers = [
    startPhoneBundler({ port: METRO_PORT, apiUrl, isOnLan: config.HOST !== '127.0.0.1' }),
    startPreviewBundler({ port: PREVIEW_PORT, apiUrl }),
  ];
  process.on('exit', () => bundlers.forEach((bundler) => bundler.kill()));

  handleShutdownSignals(async () => {
    await stopApi();
    await stopWorker();
    await closeContext(context);
  });

  await waitUntil(
    `the preview answers at ${PREVIEW_URL}`,
    () => isReachable(`${PREVIEW_URL}/status`),
    { timeoutMs: 180_000 },
  );
  printAddresses(apiUrl);
});

function readDevelopmentConfig() {
  const databaseUrl = getDevelopmentDatabaseUrl();
  return parseConfig({
    ...LOCAL_ENVIRONMENT,
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
    STORAGE_DIRECTORY: fileURLToPath(new URL('../.data/storage', import.meta.url)),
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
  });
}

function printAddresses(apiUrl) {
  const logins = Object.entries(SEED_USERS).map(
    ([key, { email, role }]) =>
      `    ${email.padEnd(26)}${role}${key === 'emptyAdmin' ? ' of an empty organization' : ''}`,
  );
  console.log(`
  Lindero is running.

  App preview   ${PREVIEW_URL}
  Web console   ${apiUrl}/console
  API           ${apiUrl}  (described at /openapi.json)
  Metro         http://localhost:${METRO_PORT}  (for a development build)

  Logins, all with the password "${SEED_PASSWORD}":
${logins.join('\n')}
`);
}
