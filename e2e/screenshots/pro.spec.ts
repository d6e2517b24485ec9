import type { Page } from '@playwright/test';

import { getButton, getText } from '../support/appSteps';
import { test } from '../support/fixtures';
import { FUTURE_END, getChart, openAfterOnboarding, PAST_END } from '../support/proSteps';
import { changeScenario } from '../support/scenarioSteps';

/** The app reloads the entitlement and the health data when it returns to the foreground. */
async function foregroundWithScenario(page: Page, scenario: Record<string, string>) {
  await changeScenario(page, scenario);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test('paywall', async ({ page, saveScreenshot }) => {
  await openAfterOnboarding(page, '/paywall');
  const subscribeButton = getButton(page, /^Subscribe/);
  await subscribeButton.waitFor();
  await saveScreenshot('paywall');
  await changeScenario(page, { purchase: 'failed' });
  await subscribeButton.click();
  await saveScreenshot('paywall-failed');
  await getButton(page, 'OK').click();
  await getButton(page, 'Restore purchase').click();
  await getButton(page, 'OK').waitFor();
  await saveScreenshot('paywall-nothing-to-restore');
  await getButton(page, 'OK').click();
  await foregroundWithScenario(page, { subscriptionEnd: PAST_END });
  await getText(page, 'Your subscription expired').waitFor();
  await saveScreenshot('paywall-expired', { height: 1000 });
  await changeScenario(page, { purchase: 'pending' });
  await subscribeButton.click();
  await saveScreenshot('paywall-pending');
  await foregroundWithScenario(page, { subscriptionEnd: FUTURE_END });
  await saveScreenshot('paywall-subscribed');
  await foregroundWithScenario(page, { subscriptionEnd: '', store: 'unavailable' });
  await saveScreenshot('paywall-unavailable');
  await changeScenario(page, { store: 'unreachable' });
  await page.reload();
  await getButton(page, 'Try again').waitFor();
  await saveScreenshot('paywall-unreachable');
  await changeScenario(page, { store: '', purchase: 'cancelled' });
  await getButton(page, 'Try again').click();
  await subscribeButton.click();
  await getText(page, 'Purchase canceled').waitFor();
  await saveScreenshot('paywall-cancelled');
});

test.describe(() => {
  test.use({ scenario: { subscriptionEnd: FUTURE_END, health: 'denied' } });

  test('Health Week', async ({ page, saveScreenshot }) => {
    await openAfterOnboarding(page, '/health-week');
    await getButton(page, 'Continue').waitFor();
    await saveScreenshot('health-permission');
    await getButton(page, 'Continue').click();
    await getText(page, 'Health access is off').waitFor();
    await saveScreenshot('health-denied');
    await foregroundWithScenario(page, { health: 'available' });
    await getChart(page, 'Steps').waitFor();
    await saveScreenshot('health-week', { height: 1400 });
    await foregroundWithScenario(page, { health: 'sparse' });
    await getButton(page, 'Show each day: Sleep').click();
    await saveScreenshot('health-each-day', { height: 1400 });
    for (const health of ['stepsOnly', 'empty', 'updateRequired', 'unavailable', 'failing']) {
      await foregroundWithScenario(page, { health });
      await saveScreenshot(`health-${health.replace(/[A-Z]/, '-$&').toLowerCase()}`);
    }
  });
});
