import { startPeriodicTasks } from './periodic-tasks.js';

/** Returns a function that stops the worker's periodic tasks. `closeContext` stops its jobs. */
export async function startWorker(context) {
  await context.classifier.start();
  await context.jobQueue.startWorkers(context);
  return startPeriodicTasks(context, 'worker');
}
