import { getButton, getText, openTab, startWithSampleFamily } from '../support/appSteps';
import {
  advanceClock,
  getDoseRow,
  getHistoryDay,
  getNextDoseCard,
  startWithItems,
  TWICE_DAILY_ITEM,
} from '../support/doseSteps';
import { expect, test } from '../support/fixtures';
import { getItemCard, getRadio, openCabinet, pickValue } from '../support/itemSteps';

// Keeps reminders from covering the screen.
test.use({ scenario: { notificationPermission: 'denied' } });

test.describe('at 17:00, with the 08:00 dose missed', () => {
  test.beforeEach(async ({ page }) => {
    await startWithItems(page, TWICE_DAILY_ITEM);
    await advanceClock(page, '17:00');
    await openTab(page, 'History');
    await getDoseRow(page, 'Metformin, 8:00 AM, Missed').click();
    await getRadio(page, 'Taken').click();
    await getButton(page, /^Taken at/).click();
  });

  test('it is corrected to taken at 08:05, and 20:00 is untouched', async ({ page }) => {
    await pickValue(page, '08:05');
    await getButton(page, 'Save').click();

    await expect(getDoseRow(page, 'Metformin, 8:00 AM, Taken')).toContainText('at 8:05 AM');
    await expect(getText(page, '100%')).toBeVisible();
    await openTab(page, 'Today');
    await expect(getNextDoseCard(page)).toContainText('8:00 PM');
  });

  test('a time in the future is refused', async ({ page }) => {
    await pickValue(page, '18:00');
    await getButton(page, 'Save').click();

    await expect(getText(page, 'That time hasn’t come yet')).toBeVisible();
    await getButton(page, 'Close').click();
    await expect(getDoseRow(page, 'Metformin, 8:00 AM, Missed')).toBeVisible();
  });
});

test('the filter shows one item’s doses, also after it is deleted', async ({ page }) => {
  await startWithItems(page, { name: 'Metformin' }, { name: 'Iron' });
  await getButton(page, 'Mark both taken').click();
  await openCabinet(page);
  await getItemCard(page, 'Iron').click();
  await getButton(page, 'Delete from Cabinet').click();
  await openTab(page, 'History');

  await getButton(page, 'Iron (deleted)').click();

  await expect(getHistoryDay(page, 'Today').getByRole('button')).toHaveText([/Iron/]);
});

test('the calendar opens a day of an earlier month', async ({ page }) => {
  await startWithSampleFamily(page);
  await openTab(page, 'History');
  await getRadio(page, 'Calendar').click();
  await getButton(page, 'Previous month').click();
  await getButton(page, /^Tuesday, May 4, \d of 4 doses taken$/).click();

  await expect(getHistoryDay(page, 'Tue, May 4').getByRole('button')).toHaveCount(4);
});

test('scrolling loads the days beyond the first page', async ({ page }) => {
  await startWithSampleFamily(page);
  await openTab(page, 'History');
  await getButton(page, 'Atorvastatin').click();
  await getHistoryDay(page, 'Yesterday').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 500);
    expect(await getHistoryDay(page, 'Tue, May 18').count()).toBe(1);
  }).toPass({ intervals: [200] });
});
