import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,dev}/**/*.test.js'],
    setupFiles: ['./dev/testing/seed-property-tests.js'],
    // No module holds state, and importing the server for each file would take most of the run.
    isolate: false,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
