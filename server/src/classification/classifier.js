import { fork } from 'node:child_process';
import { availableParallelism, constants, getPriority, setPriority } from 'node:os';
import { PROCESS_COUNTS } from './process-counts.js';
import { createProcessPool } from './process-pool.js';
import { WASM_MEMORY_LIMIT_OPTION } from './reading/limits.js';

// Each thread holds its own copy of the recognition model, and a fourth brings a process near 1 GB.
const MAX_THREAD_COUNT = 3;
// Added to the server's own nice value, so that requests go before OCR and phones before imports.
// At 19, a busy server would starve a child until its task timed out.
const PHONE_NICENESS = 6;
const BACKGROUND_NICENESS = 15;
// Two readings at once leave no core for requests, so the second process only passes a long file.
const PHONE_CONCURRENCY_DELAY_MS = 5000;
const IDLE_TIMEOUT_MS = 30_000;
const CHILD_ENVIRONMENT = {
  ORT_DISABLE_TELEMETRY: '1',
  // By default, glibc retains the freed image and tensor buffers of every thread.
  MALLOC_MMAP_THRESHOLD_: String(2 * 1024 ** 2),
  MALLOC_TRIM_THRESHOLD_: String(8 * 1024 ** 2),
};

/**
 * Reads documents in child processes. Phone uploads, bulk imports and full-text reading have
 * separate pools, so that neither of the last two delays the first. When a task's `signal` aborts,
 * the task rejects and its process is killed.
 */
export function createClassifier() {
  const backgroundOptions = { forkChild: forkBackgroundChild, idleTimeoutMs: IDLE_TIMEOUT_MS };
  const pools = {
    phone: createProcessPool({
      processCount: PROCESS_COUNTS.phone,
      concurrencyDelayMs: PHONE_CONCURRENCY_DELAY_MS,
      forkChild: forkPhoneChild,
    }),
    bulk: createProcessPool({ processCount: PROCESS_COUNTS.bulk, ...backgroundOptions }),
    fullText: createProcessPool({ processCount: 1, ...backgroundOptions }),
  };

  return {
    /** Starts the phone processes, which load their models in the background. */
    async start() {
      pools.phone.start();
    },

    /**
     * Takes `{ filePath, mimeType, origin, documentTypes, properties, today, signal }`. Resolves to
     * `{ outcome, pageCount, text, isTextComplete, thumbnail, preview, analysis }`, where `analysis`
     * is null unless `outcome` is 'read'.
     */
    classifyDocument({ origin, signal, ...input }) {
      return pools[origin].runTask({ name: 'classifyDocument', input }, signal);
    },

    /**
     * Takes `{ filePath, mimeType, signal }`. Resolves as `classifyDocument` does, but with the
     * text of every page and no `analysis`.
     */
    readAllPages({ signal, ...input }) {
      return pools.fullText.runTask({ name: 'readAllPages', input }, signal);
    },

    async close() {
      await Promise.all(Object.values(pools).map((pool) => pool.close()));
    },
  };
}

function forkPhoneChild() {
  const threadCount = Math.min(availableParallelism(), MAX_THREAD_COUNT);
  return forkChild({ threadCount, shouldPreloadModels: true }, PHONE_NICENESS);
}

function forkBackgroundChild() {
  return forkChild({ threadCount: 1, shouldPreloadModels: false }, BACKGROUND_NICENESS);
}

function forkChild(settings, niceness) {
  const child = fork(
    new URL('./classification-process.js', import.meta.url),
    [JSON.stringify(settings)],
    {
      // The child parses untrusted files, so it does not inherit the server's secrets.
      env: CHILD_ENVIRONMENT,
      execArgv: [WASM_MEMORY_LIMIT_OPTION],
      serialization: 'advanced',
    },
  );
  const priority = Math.min(getPriority() + niceness, constants.priority.PRIORITY_LOW);
  // On Linux a priority belongs to one thread, so it is set before the child starts its others.
  child.once('spawn', () => setPriority(child.pid, priority));
  return child;
}
