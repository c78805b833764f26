/** Ties the lifetime of the importing child process to its parent. */
import { Worker } from 'node:worker_threads';

// A terminal or service manager signals the whole process group. The parent then finishes its
// running jobs, and needs its children for that.
for (const signalName of ['SIGINT', 'SIGTERM']) process.on(signalName, () => {});

// `error` is a result sent to a parent that has died. An ordinary exit during inference aborts
// with a core dump.
for (const eventName of ['disconnect', 'error'])
  process.on(eventName, () => process.kill(process.pid, 'SIGKILL'));

new Worker(new URL('./parent-watchdog-thread.js', import.meta.url), {
  workerData: { parentPid: process.ppid },
}).unref();
