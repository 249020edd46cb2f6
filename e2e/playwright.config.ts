import { getChromiumPath } from '@exerta/dev/preview/chromium';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  tsconfig: './tsconfig.json',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: getChromiumPath() },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screenshots', testDir: 'screenshots', use: { deviceScaleFactor: 1.5 } },
  ],
});
