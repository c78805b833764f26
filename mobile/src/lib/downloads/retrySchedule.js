const FIRST_DELAY_MS = 20_000;
const MAX_DELAY_MS = 60 * 60_000;

/** Exponential backoff by document id, so that a full disk does not spend the user's mobile data. */
export function createRetrySchedule(device) {
  const failuresById = new Map();
  return {
    isDue: (documentId) => (failuresById.get(documentId)?.retryAt ?? 0) <= device.now().getTime(),
    recordFailure(documentId) {
      const previousFailure = failuresById.get(documentId);
      const delayMs = previousFailure
        ? Math.min(2 * previousFailure.delayMs, MAX_DELAY_MS)
        : FIRST_DELAY_MS;
      failuresById.set(documentId, { delayMs, retryAt: device.now().getTime() + delayMs });
    },
    clearFailures: () => failuresById.clear(),
  };
}
