import { completeOnboarding, getButton, getField, getText, LONG_NAME } from '../support/appSteps';
import {
  advanceClock,
  getDoseRow,
  getNextDoseCard,
  startWithItems,
  changeTimeZone,
  TWICE_DAILY_ITEM,
} from '../support/doseSteps';
import { expect, test } from '../support/fixtures';

const EVENING_ITEM = { name: 'Metformin', dose: '1 tablet', times: ['20:00'] };

test('the empty state leads to the editor', async ({ page }) => {
  await completeOnboarding(page);
  await getButton(page, 'Add a medicine').click();
  await getButton(page, 'Add by hand').click();

  await expect(getField(page, 'Dose')).toBeVisible();
});

test('a dose marked by accident is next again after Undo', async ({ page }) => {
  await startWithItems(page, TWICE_DAILY_ITEM);
  await advanceClock(page, '08:01');
  await getButton(page, 'Taken').click();
  await expect(getDoseRow(page, 'Metformin, 8:00 AM, Taken')).toBeVisible();
  await expect(getNextDoseCard(page)).toContainText('8:00 PM');

  await getButton(page, 'Undo').click();

  await expect(getNextDoseCard(page)).toContainText('8:00 AM');
  await expect(getText(page, '2 doses planned')).toBeVisible();
});

test('a skipped dose is listed as skipped', async ({ page }) => {
  await startWithItems(page, TWICE_DAILY_ITEM);
  await getButton(page, 'Skip').click();

  await expect(getDoseRow(page, 'Metformin, 8:00 AM, Skipped')).toBeVisible();
});

test('after the last dose, the day is done and the card says Tomorrow', async ({ page }) => {
  await startWithItems(page, EVENING_ITEM);
  await advanceClock(page, '19:55');
  await getButton(page, 'Taken').click();

  await expect(getText(page, 'All done for today')).toBeVisible();
  await expect(getNextDoseCard(page)).toContainText('Tomorrow');
});

test('a second tap 300 ms after the first marks nothing', async ({ page }) => {
  await startWithItems(page, { name: 'Metformin' }, { name: 'Iron', times: ['08:30'] });
  await page.clock.pauseAt(new Date('2027-06-07T07:55:30-04:00'));
  await page.clock.runFor(1000);
  await getButton(page, 'Taken').click();
  const tappedAt = await page.evaluate(() => Date.now());
  await expect(async () => {
    await page.clock.runFor(1);
    expect(await getNextDoseCard(page).textContent()).toContain('Iron');
  }).toPass({ intervals: [100] });
  await page.clock.runFor(tappedAt + 300 - (await page.evaluate(() => Date.now())));

  await getButton(page, 'Taken').click({ force: true });
  await page.clock.resume();

  await expect(getButton(page, 'Taken')).toBeEnabled();
  await expect(getNextDoseCard(page)).toContainText('Iron');
  await expect(getText(page, '1 of 2 doses taken')).toBeVisible();
});

test('Taken is disabled right after Undo, which moves it under the finger', async ({ page }) => {
  await startWithItems(page, TWICE_DAILY_ITEM);
  await getButton(page, 'Taken').click();
  await getButton(page, 'Undo').click({ trial: true });
  await page.clock.pauseAt(new Date('2027-06-07T07:55:30-04:00'));
  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Taken')).toBeDisabled();
});

test('a dose more than 2 hours early is recorded only after a confirmation', async ({ page }) => {
  await startWithItems(page, EVENING_ITEM);
  await getButton(page, 'Taken').click();
  await getButton(page, 'Cancel').click();
  await expect(getText(page, '1 dose planned')).toBeVisible();

  await getButton(page, 'Taken').click();
  await getButton(page, 'Yes, mark as taken').click();

  await expect(getDoseRow(page, 'Metformin, 8:00 PM, Taken')).toBeVisible();
});

test('one tap marks every dose of one time, and no other', async ({ page }) => {
  await startWithItems(page, TWICE_DAILY_ITEM, { name: 'Iron' });
  await getButton(page, 'Mark both taken').click();

  await expect(getDoseRow(page, 'Metformin, 8:00 AM, Taken')).toBeVisible();
  await expect(getDoseRow(page, 'Iron, 8:00 AM, Taken')).toBeVisible();
  await expect(getText(page, '2 of 3 doses taken')).toBeVisible();
});

test('a logged as-needed dose shows as the last one until it is removed', async ({ page }) => {
  await startWithItems(page, { name: 'Antacid', isAsNeeded: true });
  await advanceClock(page, '09:15');
  await getButton(page, 'Log dose: Antacid').click();
  await getButton(page, 'Log this dose').click();
  await expect(getText(page, /^Last taken today, 9:1\d/)).toBeVisible();

  await getButton(page, /^Antacid, 9:1\d/).click();
  await getButton(page, 'Remove this dose').click();

  await expect(getText(page, 'No dose logged yet')).toBeVisible();
});

test('a low supply shows a refill notice', async ({ page }) => {
  await startWithItems(page, { name: 'Metformin', supplyCount: 8 });
  await getButton(page, 'Taken').click();

  await expect(getButton(page, /^Refill Metformin/)).toContainText('7 doses left');
});

test('a refill is added from its notice', async ({ page }) => {
  await startWithItems(page, { name: 'Metformin', supplyCount: 4 });
  await getButton(page, /^Refill Metformin/).click();
  await getField(page, 'Doses in the refill').fill('30');
  await getButton(page, 'Add refill').click();

  await expect(page.getByRole('status')).toContainText('34 doses left');
  await expect(getButton(page, /^Refill Metformin/)).toBeHidden();
});

test('another day is viewed from the week strip, with a way back', async ({ page }) => {
  await startWithItems(page, TWICE_DAILY_ITEM);
  await getButton(page, 'Tuesday, June 8, 2 doses planned').click();
  await expect(getDoseRow(page, 'Metformin, 8:00 AM, Upcoming')).toBeVisible();

  await getButton(page, 'Back to today').click();

  await expect(getNextDoseCard(page)).toBeVisible();
});

test.describe('with notifications denied', () => {
  test.use({ scenario: { notificationPermission: 'denied' } });

  test('a banner links to the phone’s settings', async ({ page }) => {
    await startWithItems(page, TWICE_DAILY_ITEM);
    await expect(getText(page, 'Notifications are off')).toBeVisible();
    await getButton(page, 'Open Settings').click();

    await expect(page.getByRole('status')).toContainText('opens Doseleaf’s page in Settings');
  });

  test('Today rolls over at midnight', async ({ page }) => {
    await startWithItems(page, TWICE_DAILY_ITEM);
    await advanceClock(page, '23:59');
    await expect(getNextDoseCard(page)).toContainText('Tomorrow');

    await advanceClock(page, '00:00', '2027-06-08');

    await expect(getButton(page, /^Today, Tuesday, June 8/)).toBeVisible();
    await expect(getNextDoseCard(page)).not.toContainText('Tomorrow');
  });

  test('Taken after a miss can record the missed dose, and the next stays open', async ({
    page,
  }) => {
    await startWithItems(page, TWICE_DAILY_ITEM);
    await advanceClock(page, '10:30');
    await expect(getText(page, 'Missed today')).toBeVisible();

    await getButton(page, 'Taken').click();
    await getButton(page, 'The missed one').click();

    await expect(getDoseRow(page, 'Metformin, 8:00 AM, Taken')).toContainText('at 10:3');
    await expect(getNextDoseCard(page)).toContainText('8:00 PM');
  });

  test('a second time that is due is listed under the next dose', async ({ page }) => {
    await startWithItems(page, { name: 'Metformin' }, { name: 'Iron', times: ['09:00'] });
    await advanceClock(page, '09:05');

    await expect(getText(page, 'Also due now')).toBeVisible();
    await expect(getDoseRow(page, 'Iron, 9:00 AM, Due now')).toBeInViewport();
  });

  test('one tap corrects the missed doses of one time', async ({ page }) => {
    await startWithItems(page, TWICE_DAILY_ITEM, { name: 'Iron' });
    await advanceClock(page, '07:00', '2027-06-08');
    await getButton(page, /^Monday, June 7/).click();
    await getButton(page, 'These were taken, 8:00 AM').click();

    await expect(getText(page, 'Yesterday: 2 of 3 doses taken')).toBeVisible();
  });

  test('a dose that a zone change put in the past can be answered', async ({ page }) => {
    await startWithItems(page, TWICE_DAILY_ITEM);
    await changeTimeZone(page, 'Europe/London');
    await expect(getText(page, 'The clock moved 5 hr forward')).toBeVisible();

    await getButton(page, 'Mark taken: Metformin, 8:00 AM').first().click();
    await getButton(page, 'Got it').click();

    await expect(getText(page, 'Your time zone changed')).toBeHidden();
    await expect(getDoseRow(page, 'Metformin, 8:00 AM, Taken')).toBeVisible();
  });

  test('an overrun course ends once its missed doses are confirmed as taken', async ({ page }) => {
    await startWithItems(page, { ...TWICE_DAILY_ITEM, doseCount: 2 });
    await advanceClock(page, '22:30');
    await getButton(page, 'Yes, I took them all').click();

    await expect(getText(page, 'All done for today')).toBeVisible();
    await expect(getNextDoseCard(page)).toBeHidden();
  });
});

test.describe('with the largest text on a 320-point screen', () => {
  test.use({ hasLargestText: true, viewport: { width: 320, height: 640 } });

  test('a dose with a 60-character name is unclipped and marked in one tap', async ({ page }) => {
    await startWithItems(page, { name: LONG_NAME, dose: '1 tablet' });
    const card = getNextDoseCard(page);
    const takenButton = getButton(page, 'Taken');
    for (const part of [card.getByText(LONG_NAME), card.getByText('1 tablet'), takenButton]) {
      await expect(part).toBeInViewport({ ratio: 1 });
    }
    expect((await takenButton.boundingBox())!.height).toBeGreaterThanOrEqual(44);

    await takenButton.click();

    await expect(getDoseRow(page, `${LONG_NAME}, 8:00 AM, Taken`)).toContainText('Taken');
  });
});
