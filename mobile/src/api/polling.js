/** How often a visible query refetches data that colleagues change and the snapshot lacks. */
export const POLL_INTERVAL_MS = 30_000;
