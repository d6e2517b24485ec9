import { expect, type Page } from '@playwright/test';

import { getText } from './appSteps';

/** Reloads the app with storage that fails at its first read of the dev entry's settings. */
export async function reloadWithStartupFailure(page: Page) {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key !== 'dev.serverPort' || !document.body) return getItem.call(this, key);
      Storage.prototype.getItem = getItem;
      throw new Error('Storage is unavailable');
    };
  });
  await page.reload();
  await expect(getText(page, 'Something went wrong')).toBeVisible();
}
