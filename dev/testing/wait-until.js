import { setTimeout } from 'node:timers/promises';

/** Returns the first truthy result of `getResult`. Throws, naming `description`, after `timeoutMs`. */
export async function waitUntil(
  description,
  getResult,
  { timeoutMs = 60_000, intervalMs = 50 } = {},
) {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const result = await getResult();
    if (result) return result;
    await setTimeout(intervalMs);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
}
