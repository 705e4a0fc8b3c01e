import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // Loading the app takes longer than most test files run, so each worker loads it once.
    isolate: false,
    // Each worker opens up to 10 of PostgreSQL's default 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    env: {
      // For the child processes that the server starts from its TypeScript source.
      NODE_OPTIONS: `--import ${import.meta.resolve('tsx')}`,
      PGOPTIONS: '-c synchronous_commit=off',
    },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
