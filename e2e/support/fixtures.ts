import { test as base, expect } from '@playwright/test';
import path from 'node:path';

import { SERVER_PORT } from './ports';

/** Monday, 07:00 in the browser's zone. The clock runs on from here. */
export const START_TIME = new Date('2027-06-07T07:00:00-04:00');

const TRANSITION_DURATION_MS = 400;
const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

interface Fixtures {
  hasLargestText: boolean;
  /** Settings of the dev stand-ins (dev/scenario.ts), such as `{ serverPort: '8201' }`. */
  scenario: Record<string, string>;
  /**
   * Saves screenshots/<variant>/<name>.png. It waits for skeletons to go, unless `name` has
   * "loading" or "progress". `height` shows more of a scrolling screen.
   */
  saveScreenshot(name: string, options?: { height?: number }): Promise<void>;
}

export const test = base.extend<Fixtures>({
  hasLargestText: [false, { option: true }],
  scenario: [{}, { option: true }],

  page: async ({ page, context, scenario, hasLargestText }, use) => {
    const initialStorage: Record<string, string> = {};
    for (const [name, value] of Object.entries({ serverPort: String(SERVER_PORT), ...scenario })) {
      initialStorage[`dev.${name}`] = value;
    }
    if (hasLargestText) {
      initialStorage.preferences = JSON.stringify({
        state: { textSize: 'extraLarge' },
        version: 0,
      });
    }
    await context.addInitScript((entries) => {
      for (const [key, value] of Object.entries(entries)) {
        if (localStorage.getItem(key) === null) localStorage.setItem(key, value);
      }
    }, initialStorage);
    await context.clock.install({ time: START_TIME });
    // The browser's barcode decoder would otherwise be downloaded from a CDN.
    await context.route('**/zxing_reader.wasm', (route) =>
      route.fulfill({
        path: path.join(ROOT_DIRECTORY, 'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm'),
      }),
    );
    // Against a running Metro, an edit to a source file must not reload the page under test.
    await context.routeWebSocket(/\/(hot|message)$/, () => undefined);

    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },

  saveScreenshot: async ({ page, viewport }, use, testInfo) => {
    const variant = testInfo.project.name.replace('screenshots-', '');
    await use(async (name, { height } = {}) => {
      if (height) await page.setViewportSize({ width: viewport!.width, height });
      if (!/loading|progress/.test(name)) {
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      }
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', variant, `${name}.png`),
      });
      if (height) await page.setViewportSize(viewport!);
    });
  },
});

export { expect };
