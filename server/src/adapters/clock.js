export const systemClock = {
  now: () => new Date(),
  createTimeoutSignal: (timeoutMs) => AbortSignal.timeout(timeoutMs),
};
