import { completeOnboarding, getButton, getText } from '../support/appSteps';
import { expect, test } from '../support/fixtures';
import { FUTURE_END, getChart, openAfterOnboarding, PAST_END } from '../support/proSteps';
import { changeScenario } from '../support/scenarioSteps';
import { openSettings } from '../support/settingsSteps';

const SUBSCRIBE = /^Subscribe for/;

test('acceptance 10: Health Week shows the paywall, then charts after purchase and permission', async ({
  page,
}) => {
  await openAfterOnboarding(page, '/health-week');
  await expect(page.getByRole('radio', { name: /^Monthly/ })).toBeVisible();
  await expect(getChart(page, 'Steps')).toBeHidden();

  await page.getByRole('radio', { name: /^Annual/ }).click();
  await getButton(page, 'Subscribe for $19.99 a year').click();
  await getButton(page, 'Continue').click();

  await expect(getText(page, 'Jun 1 – Jun 7')).toBeVisible();
  await expect(getChart(page, 'Steps')).toHaveAccessibleName(
    'Steps chart. Tuesday: 6,240. Wednesday: 8,410. Thursday: 10,180. Friday: no data. Saturday: 7,390. Sunday: 8,920. Monday: 1,310',
  );
  await expect(getChart(page, 'Sleep')).toHaveAccessibleName(/Tuesday: 7 hr 5 min/);
  await expect(getChart(page, 'Heart rate')).toHaveAccessibleName(/Monday: 67 bpm/);
  await expect(getText(page, /phone owner’s data/)).toBeVisible();
});

test('restore brings back a subscription', async ({ page }) => {
  await openAfterOnboarding(page, '/paywall');
  await changeScenario(page, { restorableSubscriptionEnd: FUTURE_END });

  await getButton(page, 'Restore purchase').click();

  await expect(getText(page, /Active through Jul 7, 2027/)).toBeVisible();
});

test('restore says when there is no subscription', async ({ page }) => {
  await openAfterOnboarding(page, '/paywall');

  await getButton(page, 'Restore purchase').click();

  await expect(getText(page, 'No subscription to restore')).toBeVisible();
});

for (const [purchase, expectedText] of [
  ['cancelled', 'Purchase canceled'],
  ['pending', 'Waiting for approval'],
  ['failed', 'The purchase didn’t go through'],
]) {
  test(`a ${purchase} purchase is explained and grants nothing`, async ({ page }) => {
    await openAfterOnboarding(page, '/health-week');
    await changeScenario(page, { purchase });

    await getButton(page, SUBSCRIBE).click();

    await expect(getText(page, expectedText)).toBeVisible();
    await expect(getText(page, 'See your Health Week')).toBeVisible();
  });
}

test.describe('without store billing', () => {
  test.use({ scenario: { store: 'unavailable' } });

  test('the paywall offers nothing', async ({ page }) => {
    await openAfterOnboarding(page, '/paywall');

    await expect(getText(page, 'Pro can’t be bought right now')).toBeVisible();
    await expect(getButton(page, SUBSCRIBE)).toBeHidden();
  });
});

test.describe('as a subscriber', () => {
  test.use({ scenario: { subscriptionEnd: FUTURE_END, health: 'denied' } });

  test('a failed check at launch keeps Pro', async ({ page }) => {
    await openAfterOnboarding(page, '/paywall');
    await expect(getText(page, 'You have Doseleaf Pro')).toBeVisible();
    await changeScenario(page, { store: 'unreachable' });

    await page.reload();

    await expect(getText(page, 'You have Doseleaf Pro')).toBeVisible();
  });

  test('Settings says when the subscription ends', async ({ page }) => {
    await completeOnboarding(page);

    await openSettings(page);

    await expect(getButton(page, /^Doseleaf Pro/)).toContainText('Active through Jul 7, 2027');
  });

  test('the check at launch ends an expired subscription', async ({ page }) => {
    await openAfterOnboarding(page, '/health-week');
    await changeScenario(page, { subscriptionEnd: PAST_END });

    await page.reload();

    await expect(getText(page, 'Your subscription expired')).toBeVisible();
  });

  test('denied health access is explained', async ({ page }) => {
    await openAfterOnboarding(page, '/health-week');

    await getButton(page, 'Continue').click();

    await expect(getText(page, 'Health access is off')).toBeVisible();
  });
});
