import path from 'node:path';

import { seedDatabase } from '@exerta/dev/seed/seedDatabase';

import { test as flowTest } from '../support/fixtures';

const PHONES = [
  { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
];
const LAYOUT_DELAY_MS = 400;

export const test = flowTest.extend<{ captureScreen: (name: string) => Promise<void> }>({
  server: async ({ server, timezoneId }, provide) => {
    await seedDatabase(server.context, timezoneId);
    await provide(server);
  },

  /** Saves the current screen as NAME-WIDTH-SCHEME.png for each phone size, light and dark. */
  captureScreen: async ({ page }, provide) => {
    const devTools = await page.context().newCDPSession(page);
    await provide(async (name) => {
      for (const { viewport, insets } of PHONES) {
        await page.setViewportSize(viewport);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        // The app can miss a scheme change that arrives while it renders the new size.
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(LAYOUT_DELAY_MS);
          await page.screenshot({
            path: path.join(
              process.env.SCREENSHOT_DIRECTORY,
              `${name}-${viewport.width}-${colorScheme}.png`,
            ),
            style: '[aria-label="Open simulation"] { display: none !important }',
          });
        }
      }
    });
  },
});

export { expect } from '../support/fixtures';
