/** How often a visible query refetches data that colleagues can change. */
export const POLL_INTERVAL_MS = 30_000;
