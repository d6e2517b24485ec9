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
  dismissToast,
  getNextDoseCard,
  startWithItems,
  travelTo,
  TWICE_DAILY_ITEM,
} from '../support/doseSteps';
import { test } from '../support/fixtures';
import { addItem, getRadio } from '../support/itemSteps';

const TALL = { height: 1700 };

test('Today and History of a family', async ({ page, saveScreenshot }) => {
  await startWithSampleFamily(page);
  await advanceClock(page, '08:05');
  await getText(page, 'Due now').waitFor();
  await saveScreenshot('today-several-due');
  await getButton(page, 'Mark all 3 taken').click();
  await getButton(page, 'Undo').click({ trial: true });
  await saveScreenshot('today-whole-day', TALL);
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

  test('Today’s questions', async ({ page, saveScreenshot }) => {
    await startWithItems(page, { ...TWICE_DAILY_ITEM, doseCount: 2 });
    await travelTo(page, 'Europe/London');
    await getText(page, 'Your time zone changed').waitFor();
    await saveScreenshot('today-zone-change', { height: 1200 });
    await getButton(page, 'Got it').click();
    await advanceClock(page, '17:30');
    await getText(page, 'Did you take these 2 doses?').waitFor();
    await saveScreenshot('today-course-overrun', { height: 1200 });
  });
});
