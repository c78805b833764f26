import Tinypool from 'tinypool';

const MAX_THREAD_COUNT = 2;

// A thread exits as soon as it is idle, so the pool holds no memory and needs no shutdown.
const pool = new Tinypool({ minThreads: 0, maxThreads: MAX_THREAD_COUNT, idleTimeout: 0 });

/**
 * Calls the default export of `moduleUrl` with `input` in a worker thread, so that a large file
 * does not block the event loop. Resolves to the bytes that it returns, as a Buffer.
 */
export async function renderInThread(moduleUrl, input) {
  return Buffer.from(await pool.run(input, { filename: moduleUrl.href }));
}
