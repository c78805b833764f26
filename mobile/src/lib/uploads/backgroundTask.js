import { focusManager, onlineManager } from '@tanstack/react-query';
import { ApiError } from '../../api/errors.js';

const FAILURE_DELAY_MS = 3000;

/**
 * Repeats `runStep` while the phone is online, until `signal` aborts. A step resolves to the delay
 * in milliseconds before the next one, or to null when it has no work. The returned function, a
 * reconnection and a return to the foreground each skip the delay. Steps never overlap.
 */
export function startBackgroundTask(runStep, signal) {
  let timer = null;
  let isRunning = false;
  let isStepRequested = false;

  async function requestStep() {
    clearTimeout(timer);
    isStepRequested = isRunning;
    if (isRunning || signal.aborted || !onlineManager.isOnline()) return;

    isRunning = true;
    const delayMs = await runStep().catch(handleFailure);
    isRunning = false;
    if (isStepRequested) requestStep();
    else if (delayMs !== null && !signal.aborted) timer = setTimeout(requestStep, delayMs);
  }

  const unsubscribers = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isActive) => isActive && requestStep()),
  );
  signal.addEventListener('abort', () => {
    clearTimeout(timer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  });
  requestStep();
  return requestStep;
}

function handleFailure(error) {
  if (!(error instanceof ApiError)) console.error(error);
  return FAILURE_DELAY_MS;
}
