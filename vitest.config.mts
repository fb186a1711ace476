import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@test': fileURLToPath(new URL('test', import.meta.url)) } },
  test: {
    include: ['{contract,server,dev,test}/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 30_000,
    expect: { poll: { timeout: 10_000 } },
    // Each file's server holds a pool, and a stock PostgreSQL allows 100 connections in all.
    maxWorkers: 3,
  },
});
