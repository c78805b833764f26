import { availableParallelism, constants } from 'node:os';
import { Tinypool } from 'tinypool';
import { PROCESS_COUNTS } from './process-counts.js';

// Each thread holds its own copy of the recognition model.
const MAX_THREAD_COUNT = 4;
const IDLE_TIMEOUT_MS = 30_000;
const BACKGROUND_SETTINGS = { threadCount: 1, priority: constants.priority.PRIORITY_LOW };

/**
 * Reads documents in child processes. Phone uploads, bulk imports and full-text reading have
 * separate pools, so that neither of the last two delays the first. When a task's `signal` aborts,
 * the task rejects and its process is killed.
 */
export function createClassifier() {
  // Created on first use: a server that runs no worker needs no child process.
  let pools = null;
  const getPool = (name) => (pools ??= createPools())[name];

  return {
    /** Starts the phone processes, which load their models in the background. */
    async start() {
      getPool('phone');
    },

    /**
     * Takes `{ filePath, mimeType, origin, documentTypes, properties, today, signal }`. Resolves to
     * `{ outcome, pageCount, text, isTextComplete, thumbnail, preview, analysis }`, where `analysis`
     * is null unless `outcome` is 'read'.
     */
    async classifyDocument({ origin, signal, ...task }) {
      const result = await getPool(origin).run(task, { name: 'classifyDocument', signal });
      // A Buffer arrives from the pool as a plain Uint8Array.
      return {
        ...result,
        thumbnail: result.thumbnail && Buffer.from(result.thumbnail),
        preview: result.preview && Buffer.from(result.preview),
      };
    },

    /** Takes `{ filePath, mimeType, signal }`, and resolves to the text of every page. */
    readFullText({ signal, ...task }) {
      return getPool('fullText').run(task, { name: 'readFullText', signal });
    },

    async close() {
      await Promise.all(Object.values(pools ?? {}).map((pool) => pool.destroy()));
    },
  };
}

function createPools() {
  return {
    phone: createPool({
      minProcessCount: PROCESS_COUNTS.phone,
      maxProcessCount: PROCESS_COUNTS.phone,
      settings: { threadCount: Math.min(availableParallelism(), MAX_THREAD_COUNT) },
    }),
    bulk: createPool({ maxProcessCount: PROCESS_COUNTS.bulk, settings: BACKGROUND_SETTINGS }),
    fullText: createPool({ maxProcessCount: 1, settings: BACKGROUND_SETTINGS }),
  };
}

function createPool({ minProcessCount = 0, maxProcessCount, settings }) {
  return new Tinypool({
    filename: new URL('classification-process.js', import.meta.url).href,
    // Terminating a worker thread during inference would abort the whole server.
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: minProcessCount,
    maxThreads: maxProcessCount,
    idleTimeout: IDLE_TIMEOUT_MS,
    argv: [JSON.stringify(settings)],
    execArgv: [],
    // The child parses untrusted files, so it does not inherit the server's secrets.
    env: { ORT_DISABLE_TELEMETRY: '1' },
  });
}
