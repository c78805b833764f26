import Tinypool from 'tinypool';
import { WASM_MEMORY_LIMIT_OPTION } from '../../classification/reading/limits.js';

const MAX_PROCESS_COUNT = 2;
const MAX_HEAP_MEGABYTES = 320;
const IDLE_TIMEOUT_MS = 5 * 60_000;
const TASK_TIMEOUT_MS = 30_000;

/**
 * Runs the exports of isolated-tasks.js in child processes, started on demand. A file that exhausts
 * memory or time then ends its own process, and never blocks the server's event loop.
 */
export function createTaskPool(clock) {
  const pool = new Tinypool({
    filename: new URL('isolated-tasks.js', import.meta.url).href,
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`, WASM_MEMORY_LIMIT_OPTION],
    // The child parses untrusted files, so it does not inherit the server's secrets.
    env: {},
    minThreads: 0,
    maxThreads: MAX_PROCESS_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  return {
    runTask: (name, input) =>
      pool.run(input, { name, signal: clock.createTimeoutSignal(TASK_TIMEOUT_MS) }),
    close: () => pool.destroy(),
  };
}
