import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,dev}/**/*.test.js'],
    setupFiles: ['./dev/testing/seed-property-tests.js'],
    // No module holds state, and importing the server for each file would take most of the run.
    isolate: false,
    // The default leaves one core free, which on two cores would run every file in sequence.
    maxWorkers: Math.min(availableParallelism(), 4),
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
