import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // Loading the app takes longer than most test files run, so each worker loads it once.
    isolate: false,
    env: { PGOPTIONS: '-c synchronous_commit=off' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
