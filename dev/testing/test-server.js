import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { systemClock } from '@lindero/server/adapters/clock';
import { createLogger } from '@lindero/server/adapters/logger';
import { buildServer } from '@lindero/server/build-server';
import { parseConfig } from '@lindero/server/config';
import { closeContext, createContext } from '@lindero/server/context';
import { startWorker } from '@lindero/server/start-worker';
import { createTemporaryDatabase } from '../database/databases.js';
import { LOCAL_ENVIRONMENT } from '../local-environment.js';
import { createFixedClassifier } from '../stand-ins/fixed-classifier.js';
import { createMemoryMailer } from '../stand-ins/memory-mailer.js';
import { createMemoryPushSender } from '../stand-ins/memory-push-sender.js';
import { registerTestRoutes } from './test-routes.js';

/**
 * Starts the real server on loopback, with a temporary database and storage directory.
 * `dependencies` replace the default stand-ins, and `extendServer(server)` runs before it listens.
 * Without `hasWorker`, jobs wait for `runPendingJobs`. The API's periodic tasks never run, because
 * their timers would race with a manual clock.
 */
export async function startTestServer({ hasWorker = false, extendServer, ...dependencies } = {}) {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'lindero-storage-'));
  const context = await createContext({
    config: parseConfig({
      ...LOCAL_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: storageDirectory,
    }),
    logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
    clock: systemClock,
    classifier: createFixedClassifier({ confidence: 0.5 }),
    mailer: createMemoryMailer(),
    pushSender: createMemoryPushSender(),
    ...dependencies,
  });
  const server = await buildServer(context);
  await registerTestRoutes(server, context);
  await extendServer?.(server);
  const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  context.config.PUBLIC_URL = baseUrl;
  const stopWorker = hasWorker ? await startWorker(context) : null;

  return {
    baseUrl,
    server,
    context,
    runPendingJobs: () => context.jobQueue.runPendingJobs(context),
    async close() {
      server.server.closeAllConnections();
      await server.close();
      await stopWorker?.();
      await closeContext(context);
      await dropDatabase();
      await rm(storageDirectory, { recursive: true });
    },
  };
}
