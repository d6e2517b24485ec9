import type { Page } from '@playwright/test';

import {
  addProfile,
  completeOnboarding,
  getButton,
  getText,
  openProfileSwitcher,
  openTab,
  switchProfile,
} from '../support/appSteps';
import {
  advanceClock,
  answerNotification,
  getDoseRow,
  getNextDoseCard,
  getNotification,
  startWithItems,
  TWICE_DAILY_ITEM,
  waitForScheduledReminder,
} from '../support/doseSteps';
import { expect, test } from '../support/fixtures';
import {
  addItem,
  fillEditor,
  getItemCard,
  openCabinet,
  openNewItem,
  saveEditor,
} from '../support/itemSteps';
import { dismissToast } from '../support/toastSteps';

const MORNING_REMINDER = 'Metformin due 8:00 AM';

test('acceptance 6: “I took it” in the notification takes the dose, and 20:00 is next', async ({
  page,
}) => {
  await startWithItems(page, TWICE_DAILY_ITEM);
  await waitForScheduledReminder(page);
  await advanceClock(page, '08:00');
  await answerNotification(page, MORNING_REMINDER, 'I took it');

  await expect(page.getByRole('status')).toContainText('marked as taken');
  await expect(getDoseRow(page, 'Metformin, 8:00 AM, Taken')).toBeVisible();
  await expect(getNextDoseCard(page)).toContainText('8:00 PM');
});

test('acceptance 7: after three snoozes there is no fourth, and the dose is missed', async ({
  page,
}) => {
  await startWithItems(page, TWICE_DAILY_ITEM);
  await waitForScheduledReminder(page);
  await advanceClock(page, '08:00');
  for (let snoozeCount = 0; snoozeCount < 3; snoozeCount += 1) {
    await answerNotification(page, MORNING_REMINDER, 'Not yet');
    await dismissToast(page, 'in 10 minutes');
    await waitForScheduledReminder(page);
    await page.clock.fastForward('10:00');
  }
  await expect(getButton(page, 'I took it')).toBeVisible();
  await expect(getButton(page, 'Not yet')).toBeHidden();
  await answerNotification(page, MORNING_REMINDER, 'Dismiss notification');

  await page.clock.fastForward('02:00:00');

  await expect(getDoseRow(page, 'Metformin, 8:00 AM, Missed')).toBeVisible();
  await expect(getNotification(page, MORNING_REMINDER)).toBeHidden();
});

test('acceptance 9: switching profiles shows only that person’s items and allergies', async ({
  page,
}) => {
  await completeOnboarding(page, { allergies: ['lactose'] });
  await addItem(page, { name: 'Iron' });
  await addProfile(page, { name: 'Mum', allergies: ['penicillin'] });
  await addItem(page, { name: 'Metformin' });

  await switchProfile(page, 'Sam');
  await openTab(page, 'Today');
  await expect(getNextDoseCard(page)).toContainText('Iron');
  await expect(page.getByText('Metformin')).toHaveCount(0);

  await switchProfile(page, 'Mum');
  await expect(getNextDoseCard(page)).toContainText('Metformin');
  await openCabinet(page);
  await expect(getItemCard(page, 'Metformin')).toBeVisible();
  await expect(page.getByText('Iron')).toHaveCount(0);
  await openProfileSwitcher(page);
  await getButton(page, 'Health Profile').click();
  await expect(getButton(page, /^Remove /)).toHaveText([/penicillin/]);
});

test.describe('with a reminder for someone else', () => {
  async function openHistoryOfSecondProfile(page: Page) {
    await startWithItems(page, TWICE_DAILY_ITEM);
    await waitForScheduledReminder(page);
    await addProfile(page, { name: 'Mum' });
    await openTab(page, 'History');
    await getText(page, 'No history yet').waitFor();
  }

  test('the switcher says that a dose is due', async ({ page }) => {
    await openHistoryOfSecondProfile(page);
    await advanceClock(page, '08:00');

    await expect(getButton(page, /Now showing Mum. Someone else has a dose due$/)).toBeVisible();
  });

  test('“I took it” names the person and keeps the active profile', async ({ page }) => {
    await openHistoryOfSecondProfile(page);
    await advanceClock(page, '08:00');
    await getButton(page, 'I took it').click();

    await expect(page.getByRole('status')).toContainText('For Sam: Metformin');
    await expect(getButton(page, 'Switch person. Now showing Mum')).toBeVisible();
  });

  test('a tap on it opens that person’s Today from another tab', async ({ page }) => {
    await openHistoryOfSecondProfile(page);
    await advanceClock(page, '08:00');
    await getButton(page, /^Doseleaf notification/).click();

    await expect(getButton(page, 'Switch person. Now showing Sam')).toBeVisible();
    await expect(getNextDoseCard(page)).toContainText('Due now');
  });

  test('a tap on it opens that person’s Today from Settings', async ({ page }) => {
    await openHistoryOfSecondProfile(page);
    await getButton(page, 'Settings').click();
    await advanceClock(page, '08:00');
    await getButton(page, /^Doseleaf notification/).click();

    await expect(getButton(page, 'Switch person. Now showing Sam')).toBeVisible();
    await expect(getNextDoseCard(page)).toContainText('Due now');
  });

  test('a tap on it leaves an unsaved item with the person that it was typed for', async ({
    page,
  }) => {
    await openHistoryOfSecondProfile(page);
    await openNewItem(page);
    await fillEditor(page, { name: 'Iron' });
    await advanceClock(page, '08:00');
    await getButton(page, /^Doseleaf notification/).click();
    await getButton(page, 'Keep editing').click();
    await saveEditor(page);

    await expect(getButton(page, /^Switch person. Now showing Mum/)).toBeVisible();
    await expect(getItemCard(page, 'Iron')).toBeVisible();
  });
});
