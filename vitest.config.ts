/** Rules, adapters and the API, on real PostgreSQL. */
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{shared,server,dev,test}/**/*.test.ts'],
    globalSetup: 'test/support/database.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker holds a pool, and a stock PostgreSQL allows 100 connections.
    maxWorkers: 3,
    isolate: false,
  },
});
