import { once } from 'node:events';

/**
 * Runs one task at a time in the child process that `forkChild()` returns. The child answers each
 * message with `{ result }` or `{ error }`. It is killed after a failed or aborted task, because its
 * native state is then unknown. With `idleTimeoutMs` it is also killed when idle that long;
 * without it, a killed child is replaced at once.
 */
export function createTaskProcess({ forkChild, idleTimeoutMs }) {
  let child = null;
  let idleTimer;
  let isClosed = false;

  function startChild() {
    if (isClosed || isRunning(child)) return;
    child = forkChild();
    // Without a listener, a failure to spawn would be an uncaught exception in the server.
    child.on('error', (error) => process.emitWarning(error));
  }

  async function killChild() {
    clearTimeout(idleTimer);
    const killedChild = child;
    child = null;
    if (!isRunning(killedChild)) return;
    // The child ignores SIGTERM: see child-lifecycle.js.
    killedChild.kill('SIGKILL');
    await once(killedChild, 'exit');
  }

  return {
    start: startChild,

    async runTask(task, signal) {
      if (isClosed) throw new Error(`Cannot run task ${task.name}: the process is closed`);
      signal?.throwIfAborted();
      clearTimeout(idleTimer);
      startChild();
      try {
        const result = await sendTask(child, task, signal);
        if (idleTimeoutMs) idleTimer = setTimeout(killChild, idleTimeoutMs);
        return result;
      } catch (error) {
        await killChild();
        if (!idleTimeoutMs) startChild();
        throw error;
      }
    },

    close() {
      isClosed = true;
      return killChild();
    },
  };
}

function isRunning(child) {
  return child !== null && child.exitCode === null && child.signalCode === null;
}

async function sendTask(child, task, signal) {
  const listenerController = new AbortController();
  const waitForEvent = (emitter, name) =>
    once(emitter, name, { signal: listenerController.signal });
  try {
    child.send(task);
    const [response] = await Promise.race([
      waitForEvent(child, 'message'),
      waitForEvent(child, 'exit').then(([exitCode, signalName]) => {
        throw new Error(`The process of task ${task.name} exited with ${signalName ?? exitCode}`);
      }),
      ...(signal ? [waitForEvent(signal, 'abort').then(() => signal.throwIfAborted())] : []),
    ]);
    if ('error' in response) throw response.error;
    return response.result;
  } finally {
    listenerController.abort();
  }
}
