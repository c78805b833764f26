import { recordWorkerHeartbeat } from './modules/documents/pending-repository.js';
import { startPeriodicTask } from './periodic-task.js';

const HEARTBEAT_INTERVAL_MS = 5000;

/** Starts taking jobs. Returns a function that stops the heartbeat; `closeContext` stops the jobs. */
export async function startWorker(context) {
  await context.classifier.start();
  await context.jobQueue.startWorkers(context);
  return startPeriodicTask({
    name: 'worker-heartbeat',
    intervalMs: HEARTBEAT_INTERVAL_MS,
    logger: context.logger,
    task: () => recordWorkerHeartbeat(context.database.directory, context.clock.now()),
  });
}
