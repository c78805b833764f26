/** How many documents of each origin one worker reads at a time, each in its own process. */
export const PROCESS_COUNTS = { phone: 2, bulk: 1 };
