import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: ['test/createTemplateDatabase.ts', 'test/buildServer.ts'],
    setupFiles: ['../domain/test/seedPropertyTests.ts'],
    // Each file has its own database, so files can share loaded modules.
    isolate: false,
    // Keeps the connection pools under PostgreSQL's default max_connections of 100.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
