import { PERIODIC_TASK_DEFINITIONS } from './job-definitions.js';

/**
 * Starts the periodic tasks of `processRole`, which is `api` or `worker`. Returns a function that
 * stops them and waits for their current runs.
 */
export function startPeriodicTasks(context, processRole) {
  const stopFunctions = PERIODIC_TASK_DEFINITIONS.filter(
    (definition) => definition.processRole === processRole,
  ).map((definition) => startPeriodicTask(context, definition));
  return async function stopPeriodicTasks() {
    await Promise.all(stopFunctions.map((stopTask) => stopTask()));
  };
}

/** Calls `runTask` now, and again `intervalMs` after each run ends. */
function startPeriodicTask(context, { name, intervalMs, runTask }) {
  let timer;
  let currentRun;
  async function runAndSchedule() {
    try {
      await runTask(context);
    } catch (error) {
      context.logger.error({ err: error, task: name }, 'Periodic task failed');
    }
    timer = setTimeout(startRun, intervalMs);
  }
  function startRun() {
    currentRun = runAndSchedule();
  }

  startRun();
  return async function stopTask() {
    await currentRun;
    clearTimeout(timer);
  };
}
