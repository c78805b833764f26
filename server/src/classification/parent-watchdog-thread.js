/** Kills an orphaned process whose main thread is blocked, and so never receives 'disconnect'. */
import { workerData } from 'node:worker_threads';

const POLL_INTERVAL_MS = 1000;

setInterval(() => {
  if (process.ppid !== workerData.parentPid) process.kill(process.pid, 'SIGKILL');
}, POLL_INTERVAL_MS);
