/**
 * Runs `task` now, and again `intervalMs` after each run ends. A failure is logged under `name`.
 * Returns a function that stops it and waits for the current run.
 */
export function startPeriodicTask({ name, intervalMs, logger, task }) {
  let timer;
  let currentRun;
  async function runTask() {
    try {
      await task();
    } catch (error) {
      logger.error({ err: error, task: name }, 'Periodic task failed');
    }
    timer = setTimeout(startRun, intervalMs);
  }
  function startRun() {
    currentRun = runTask();
  }

  startRun();
  return async function stopTask() {
    await currentRun;
    clearTimeout(timer);
  };
}
