import {
  completeOnboarding,
  getButton,
  getText,
  LONG_NAME,
  openTab,
  startWithSampleFamily,
  switchProfile,
} from '../support/appSteps';
import {
  advanceClock,
  breakDoseStorage,
  getNextDoseCard,
  getNotification,
  startWithItems,
  changeTimeZone,
  TWICE_DAILY_ITEM,
  waitForScheduledReminder,
} from '../support/doseSteps';
import { test } from '../support/fixtures';
import { addItem, getRadio } from '../support/itemSteps';
import { dismissToast } from '../support/toastSteps';

const TALL = { height: 1700 };

test('Today and History of a family', async ({ page, saveScreenshot }) => {
  await startWithSampleFamily(page);
  await advanceClock(page, '08:05');
  await getText(page, 'Due now').waitFor();
  await saveScreenshot('today-several-due');
  await getButton(page, 'Mark all 3 taken').click();
  await getButton(page, 'Undo').click({ trial: true });
  await saveScreenshot('today-whole-day', TALL);
  await getButton(page, /^Refill /).click();
  await saveScreenshot('today-refill');
  await getButton(page, 'Close').click();
  await getButton(page, /^Log dose/).click();
  await saveScreenshot('today-log-dose');
  await getButton(page, 'Log this dose').click();
  await dismissToast(page, 'Dose logged');
  await getButton(page, /^Sample Antacid, /).scrollIntoViewIfNeeded();
  await saveScreenshot('today-as-needed');
  await getButton(page, /^Sunday, June 6/).click();
  await getButton(page, 'Back to today').waitFor();
  await saveScreenshot('today-other-day');

  await openTab(page, 'History');
  await getText(page, 'Last 7 days').waitFor();
  await saveScreenshot('history-list', { height: 1000 });
  await getButton(page, 'Metformin, 8:00 AM, Taken').first().click();
  await saveScreenshot('history-correction');
  await getButton(page, 'Close').click();
  await getRadio(page, 'Calendar').click();
  await getButton(page, 'Previous month').click();
  await getButton(page, /^Monday, May 31, /)
    .last()
    .waitFor();
  await saveScreenshot('history-calendar', { height: 1000 });

  await openTab(page, 'Today');
  await switchProfile(page, 'Walter');
  await getButton(page, /^Tuesday, June 8/).click();
  await getButton(page, /^Eye drops, 9:00 PM/).click();
  await saveScreenshot('today-upcoming-dose');
});

test('a reminder', async ({ page, saveScreenshot, hasLargestText }) => {
  const name = hasLargestText ? LONG_NAME : 'Metformin';
  await startWithItems(page, { name, dose: '1 tablet' });
  await waitForScheduledReminder(page);
  await advanceClock(page, '08:00');
  await getNotification(page, `${name} due 8:00 AM`).waitFor();
  await saveScreenshot('today-notification');
  await getButton(page, 'Not yet').click();
  await getText(page, /^Reminder at/).waitFor();
  await saveScreenshot('today-snoozed');
});

test('failed reads', async ({ page, saveScreenshot }) => {
  await startWithItems(page, TWICE_DAILY_ITEM);
  await getNextDoseCard(page).waitFor();
  await breakDoseStorage(page);
  await advanceClock(page, '07:30');
  for (const tab of ['Today', 'Cabinet', 'History']) {
    await openTab(page, tab);
    await getButton(page, 'Try again').first().waitFor();
    await saveScreenshot(`${tab.toLowerCase()}-error`);
  }
});

test.describe('on a phone that refuses reminders', () => {
  test.use({ scenario: { notificationScheduling: 'refused' } });

  test('the notice', async ({ page, saveScreenshot }) => {
    await startWithItems(page, TWICE_DAILY_ITEM);
    await getText(page, 'Some reminders aren’t set').waitFor();
    await saveScreenshot('today-reminders-not-set', { height: 1000 });
  });
});

test.describe('with notifications denied', () => {
  test.use({ scenario: { notificationPermission: 'denied' } });

  test('Today from empty to done', async ({ page, saveScreenshot, hasLargestText }) => {
    await completeOnboarding(page);
    await getButton(page, 'Add a medicine').waitFor();
    await saveScreenshot('today-empty');
    await openTab(page, 'History');
    await getText(page, 'No history yet').waitFor();
    await saveScreenshot('history-empty');

    await addItem(page, { name: hasLargestText ? LONG_NAME : 'Amoxicillin', dose: '1 capsule' });
    await openTab(page, 'Today');
    await getNextDoseCard(page).waitFor();
    await saveScreenshot('today-next-dose');
    await getButton(page, 'Taken').click();
    await getText(page, 'All done for today').waitFor();
    await getButton(page, 'Undo').click({ trial: true });
    await saveScreenshot('today-all-done', { height: 1200 });
    await getButton(page, 'Taken').click();
    await page.getByRole('alertdialog').waitFor();
    await saveScreenshot('today-early-question');
  });

  test('missed doses and a later group', async ({ page, saveScreenshot, hasLargestText }) => {
    const times = ['08:00', '14:00', '20:00'];
    const name = hasLargestText ? LONG_NAME : 'Metformin';
    await startWithItems(page, { name, dose: '1 tablet', times }, { name: 'Iron', times });
    await advanceClock(page, '10:30');
    await getText(page, 'Missed today').waitFor();
    await saveScreenshot('today-missed', { height: hasLargestText ? 2100 : 1500 });
    await getButton(page, 'Mark both taken').click();
    await getButton(page, 'The missed one').waitFor();
    await saveScreenshot('today-missed-question');
  });

  test('Today’s questions', async ({ page, saveScreenshot }) => {
    await startWithItems(page, { ...TWICE_DAILY_ITEM, doseCount: 2 });
    await changeTimeZone(page, 'Europe/London');
    await getText(page, 'Your time zone changed').waitFor();
    await saveScreenshot('today-zone-change', { height: 1200 });
    await getButton(page, 'Got it').click();
    await advanceClock(page, '17:30');
    await getText(page, 'Did you take these 2 doses?').waitFor();
    await saveScreenshot('today-course-overrun', { height: 1200 });
  });
});
