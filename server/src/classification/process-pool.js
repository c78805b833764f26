import { EventEmitter, once } from 'node:events';
import { createTaskProcess } from './task-process.js';

/**
 * Runs up to `processCount` tasks at a time, and queues the rest. A task waits up to
 * `concurrencyDelayMs` for a running one to end before it starts beside it. `processOptions` are
 * those of `createTaskProcess`.
 *
 * Tinypool does not fit: it stops a child with SIGTERM, which these children must ignore, and it
 * can assign the next task to a child that it is stopping.
 */
export function createProcessPool({ processCount, concurrencyDelayMs, ...processOptions }) {
  const processes = Array.from({ length: processCount }, () => createTaskProcess(processOptions));
  // A stack, so that under light load only one process grows to its working memory.
  const idleProcesses = [...processes];
  const events = new EventEmitter().setMaxListeners(0);

  return {
    start() {
      for (const taskProcess of processes) taskProcess.start();
    },

    /** `task` is `{ name, input }`. Rejects with the reason of `signal` when it aborts. */
    async runTask(task, signal) {
      if (concurrencyDelayMs && idleProcesses.length < processCount) {
        const delaySignal = AbortSignal.timeout(concurrencyDelayMs);
        await Promise.allSettled([once(events, 'release', { signal: delaySignal })]);
      }
      while (idleProcesses.length === 0) await once(events, 'release', { signal });
      const taskProcess = idleProcesses.pop();
      try {
        return await taskProcess.runTask(task, signal);
      } finally {
        idleProcesses.push(taskProcess);
        events.emit('release');
      }
    },

    async close() {
      await Promise.all(processes.map((taskProcess) => taskProcess.close()));
    },
  };
}
