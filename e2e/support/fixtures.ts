import { startPreviewServer, type PreviewServer } from '@exerta/dev/preview/previewServer';
import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

export const test = baseTest.extend<{ startTime: string; server: PreviewServer; app: AppDriver }>({
  /** Where the clocks start: by default a Thursday, 10:00 in the browser's time zone. */
  startTime: ['2027-01-14T09:00:00Z', { option: true }],

  server: async ({ startTime }, provide) => {
    const server = await startPreviewServer(Date.parse(startTime));
    await provide(server);
    await server.close();
  },

  app: async ({ page, server, timezoneId }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    await provide(new AppDriver(page, server, timezoneId));
    await page.goto('about:blank');
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
