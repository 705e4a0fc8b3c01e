import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // Loading the app takes longer than most test files run, so each worker loads it once.
    isolate: false,
    // Node loads these through tsx. Vitest turns each import into a getter, which slows their loops.
    server: { deps: { external: [/\/src\/reconstruction\//] } },
    // Each worker opens up to 10 of PostgreSQL's default 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    env: {
      // For the external modules, and the child processes that the server starts from its source.
      NODE_OPTIONS: `--import ${import.meta.resolve('tsx')}`,
      PGOPTIONS: '-c synchronous_commit=off',
    },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
