/** Returns `runLimited(key, task)`, which runs at most `limit` tasks of one key at a time, in order. */
export function createKeyedLimiter(limit) {
  const queuesByKey = new Map();

  return async function runLimited(key, task) {
    const queue = queuesByKey.get(key) ?? { taskCount: 0, startCallbacks: [] };
    queuesByKey.set(key, queue);
    queue.taskCount += 1;
    if (queue.taskCount > limit) await new Promise((resolve) => queue.startCallbacks.push(resolve));
    try {
      return await task();
    } finally {
      queue.taskCount -= 1;
      queue.startCallbacks.shift()?.();
      if (queue.taskCount === 0) queuesByKey.delete(key);
    }
  };
}
