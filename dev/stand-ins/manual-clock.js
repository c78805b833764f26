/** A clock that moves only when told to. Its timeout signals abort as it passes their deadlines. */
export function createManualClock(startInstant) {
  let currentMs = new Date(startInstant).getTime();
  let timeouts = [];

  function setTime(instant) {
    currentMs = new Date(instant).getTime();
    for (const { deadlineMs, controller } of timeouts) {
      if (deadlineMs <= currentMs) controller.abort();
    }
    timeouts = timeouts.filter(({ controller }) => !controller.signal.aborted);
  }

  return {
    now: () => new Date(currentMs),
    createTimeoutSignal(timeoutMs) {
      const controller = new AbortController();
      timeouts.push({ deadlineMs: currentMs + timeoutMs, controller });
      return controller.signal;
    },
    setTime,
    advanceTime: (durationMs) => setTime(currentMs + durationMs),
  };
}
