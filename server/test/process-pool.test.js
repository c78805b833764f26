import { fork } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { createProcessPool } from '../src/classification/process-pool.js';

function setUpPool(options) {
  const children = [];
  function forkChild() {
    const child = fork(new URL('./fixtures/task-child.js', import.meta.url), {
      execArgv: [],
      serialization: 'advanced',
    });
    children.push(child);
    return child;
  }
  const pool = createProcessPool({ processCount: 1, forkChild, ...options });
  onTestFinished(() => pool.close());
  return { pool, children };
}

test('queues the tasks beyond processCount', async () => {
  const { pool } = setUpPool({ processCount: 2 });

  const pids = await Promise.all(Array.from({ length: 5 }, () => pool.runTask({ name: 'getPid' })));

  expect(new Set(pids).size).toBe(2);
});

test('runs in sequence the tasks that end within concurrencyDelayMs', async () => {
  const { pool } = setUpPool({ processCount: 2, concurrencyDelayMs: 60_000 });

  const pids = await Promise.all(Array.from({ length: 2 }, () => pool.runTask({ name: 'getPid' })));

  expect(new Set(pids).size).toBe(1);
});

test('starts a task beside one that outlasts concurrencyDelayMs', async () => {
  const { pool, children } = setUpPool({ processCount: 2, concurrencyDelayMs: 1 });

  const pid = await Promise.race([
    pool.runTask({ name: 'blockThread' }),
    pool.runTask({ name: 'getPid' }),
  ]);

  expect(pid).toBe(children[1].pid);
});

test('kills a blocked child when its task is aborted', async () => {
  const { pool, children } = setUpPool();
  const controller = new AbortController();
  const taskPromise = pool.runTask({ name: 'blockThread' }, controller.signal);

  controller.abort(new Error('Timed out'));

  await expect(taskPromise).rejects.toThrow('Timed out');
  expect(children[0].signalCode).toBe('SIGKILL');
});

test.each([
  ['sendError', 'The task failed'],
  ['exitProcess', 'exited with 3'],
])('runs the next task in a new child after %s', async (name, expectedMessage) => {
  const { pool, children } = setUpPool();
  await expect(pool.runTask({ name })).rejects.toThrow(expectedMessage);

  const pid = await pool.runTask({ name: 'getPid' });

  expect(pid).toBe(children[1].pid);
});

test('replaces a child that was killed while idle', async () => {
  const { pool, children } = setUpPool();
  pool.start();
  children[0].kill('SIGKILL');
  await once(children[0], 'exit');

  const pid = await pool.runTask({ name: 'getPid' });

  expect(pid).toBe(children[1].pid);
});

test('stops a child after idleTimeoutMs', async () => {
  const { pool, children } = setUpPool({ idleTimeoutMs: 1 });

  await pool.runTask({ name: 'getPid' });

  expect(await once(children[0], 'exit')).toEqual([null, 'SIGKILL']);
});

test('rejects running and queued tasks on close, and starts no other child', async () => {
  const { pool, children } = setUpPool();
  const resultsPromise = Promise.allSettled([
    pool.runTask({ name: 'blockThread' }),
    pool.runTask({ name: 'getPid' }),
  ]);

  await pool.close();

  expect(await resultsPromise).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
  expect(children).toHaveLength(1);
});
