import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { setupFiles: ['test/seedPropertyTests.ts'], isolate: false, testTimeout: 30_000 },
});
