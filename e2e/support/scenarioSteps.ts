import type { Page } from '@playwright/test';

/** Changes settings of the dev stand-ins in the running app. */
export async function changeScenario(page: Page, scenario: Record<string, string>) {
  await page.evaluate((entries) => {
    for (const [name, value] of entries) localStorage.setItem(`dev.${name}`, value);
  }, Object.entries(scenario));
}
