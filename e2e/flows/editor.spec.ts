import type { Page } from '@playwright/test';

import { addProfile, completeOnboarding, getButton, getField, getText } from '../support/appSteps';
import { advanceClock } from '../support/doseSteps';
import { expect, test } from '../support/fixtures';
import {
  addItem,
  fillEditor,
  finishSaving,
  getItemCard,
  getRadio,
  openNewItem,
  pickValue,
  saveEditor,
} from '../support/itemSteps';
import { getCandidateRows, openSampleLabel } from '../support/labelSteps';
import { dismissToast } from '../support/toastSteps';

const COURSE = { name: 'Amoxicillin', times: ['08:00', '20:00'], courseDays: 5 as const };

/** Returns the instants of the dose reminders that the notification stand-in holds. */
async function listReminderInstants(page: Page): Promise<string[]> {
  const state = await page.evaluate(() => localStorage.getItem('dev.notifications'));
  const pending: { category?: string; timestamp: number }[] = state
    ? JSON.parse(state).pending
    : [];
  return pending
    .filter(({ category }) => category === 'dose')
    .map(({ timestamp }) => new Date(timestamp).toISOString())
    .sort();
}

async function linkLabel(page: Page, name: string) {
  await getCandidateRows(page, name).first().click();
  await getButton(page, /^Link this label/).click();
  await dismissToast(page, 'Label linked');
}

test.beforeEach(({ page }) => completeOnboarding(page, { allergies: ['penicillin'] }));

test('acceptance 5: a 5-day course at 08:00 and 20:00 has exactly 10 doses', async ({ page }) => {
  await openNewItem(page);
  await fillEditor(page, COURSE);
  await expect(getText(page, /^10 doses$/)).toBeVisible();
  await expect(getText(page, 'Last: Jun 11, 8:00 PM')).toBeVisible();
  await saveEditor(page);

  const expectedInstants = [7, 8, 9, 10, 11].flatMap((day) =>
    [8, 20].map((hour) => new Date(Date.UTC(2027, 5, day, hour + 4)).toISOString()),
  );
  await expect.poll(() => listReminderInstants(page)).toEqual(expectedInstants);
  await advanceClock(page, '12:00', '2027-06-14');
  await expect(getText(page, '0 of 10 doses taken · ended Jun 11')).toBeVisible();
});

for (const [choice, progress] of [
  ['It was taken', '1 of 10 doses taken · ends Jun 11'],
  ['Start with the next dose', '0 of 10 doses taken · ends Jun 12'],
]) {
  test(`a course saved after its first dose keeps 10 doses with "${choice}"`, async ({ page }) => {
    await advanceClock(page, '12:00');
    await openNewItem(page);
    await fillEditor(page, COURSE);
    await getButton(page, 'Save').click();
    await getButton(page, choice).click();
    await finishSaving(page);
    await expect(getItemCard(page, 'Amoxicillin')).toContainText(progress);
  });
}

test('a once-daily item is saved from a Result in 3 taps', async ({ page }) => {
  await openSampleLabel(page, 'Low Dose Aspirin');
  await getButton(page, 'Add to Cabinet').click();
  await expect(getField(page, 'Dose')).toHaveValue('');
  await getField(page, 'Dose').fill('1 tablet');
  await getButton(page, 'Save').click();
  await getButton(page, 'Only on this phone').click();

  await expect(page).toHaveURL(/\/cabinet$/);
  await expect(getButton(page, /^Low Dose Aspirin/)).toContainText('Every day at 8:00 AM');
  await expect.poll(() => listReminderInstants(page)).toContain('2027-06-07T12:00:00.000Z');
});

test('leaving with unsaved changes asks first', async ({ page }) => {
  await openNewItem(page);
  await fillEditor(page, { name: 'Iron' });
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Name')).toHaveValue('Iron');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard changes').click();
  await expect(getText(page, 'Sam’s Cabinet is empty')).toBeVisible();
});

test('leaving an unchanged item asks nothing', async ({ page }) => {
  await addItem(page, { ...COURSE, supplyCount: 10 });
  await getItemCard(page, 'Amoxicillin').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Safety check')).toBeVisible();
});

test('a hand-added item is linked to a label, and unsaved edits survive', async ({ page }) => {
  await addItem(page, { name: 'Omeprazole' });
  await getItemCard(page, 'Omeprazole').click();
  await fillEditor(page, { dose: '1 capsule' });
  await getButton(page, 'Link a label').click();
  await linkLabel(page, 'Omeprazole');

  await expect(getField(page, 'Dose')).toHaveValue('1 capsule');
  await saveEditor(page);
  await getItemCard(page, 'Omeprazole').click();
  await expect(getButton(page, 'View label')).toBeVisible();
});

test('the toast after adding by hand leads to linking', async ({ page }) => {
  await openNewItem(page);
  await fillEditor(page, { name: 'Omeprazole', isAsNeeded: true });
  await getButton(page, 'Save').click();
  await getButton(page, 'Link a label').click();
  await linkLabel(page, 'Omeprazole');
  await getItemCard(page, 'Omeprazole').click();
  await expect(getButton(page, 'View label')).toBeVisible();
});

test('a label is unlinked', async ({ page }) => {
  await openSampleLabel(page, 'Omeprazole');
  await getButton(page, 'Add to Cabinet').click();
  await saveEditor(page, { name: 'Omeprazole' });
  await getItemCard(page, 'Omeprazole').click();
  await getButton(page, 'Unlink label').click();
  await expect(getButton(page, 'Link a label')).toBeVisible();
});

test('a label unlinked before the first save is not stored', async ({ page }) => {
  await openSampleLabel(page, 'Omeprazole');
  await getButton(page, 'Add to Cabinet').click();
  await getButton(page, 'Unlink label').click();
  await saveEditor(page, { name: 'Omeprazole' });
  await getItemCard(page, 'Omeprazole').click();
  await expect(getButton(page, 'Link a label')).toBeVisible();
});

test('adding an item twice offers the existing one', async ({ page }) => {
  await addItem(page, { name: 'Metformin', dose: '1 tablet' });
  await openNewItem(page);
  await fillEditor(page, { name: 'metformin 500 mg' });
  await getButton(page, 'Save').click();
  await getButton(page, 'Open the existing one').click();
  await expect(getField(page, 'Dose')).toHaveValue('1 tablet');
});

test('a hand-typed name that matches an allergy is flagged', async ({ page }) => {
  await openNewItem(page);
  await fillEditor(page, { name: 'Penicillin V' });
  await expect(getText(page, 'Matches your recorded allergy: Penicillin')).toBeVisible();
});

test('a new item goes to the person that the editor names', async ({ page }) => {
  await addProfile(page, { name: 'Mum' });
  await openNewItem(page);
  await fillEditor(page, { name: 'Iron' });
  await getButton(page, 'Change person').click();
  await page.getByRole('radio', { name: /^Sam/ }).click();
  await saveEditor(page);
  await expect(getButton(page, /^Switch person. Now showing Sam/)).toBeVisible();
  await expect(getItemCard(page, 'Iron')).toBeVisible();
});

test('changing times a day keeps edited times', async ({ page }) => {
  await openNewItem(page);
  await fillEditor(page, { times: ['07:15', '21:45'] });
  await getButton(page, 'Fewer times a day').click();
  await getButton(page, 'More times a day').click();
  await getButton(page, 'More times a day').click();
  await expect(getButton(page, /^Change \d/)).toHaveText([/7:15/, /2:00/, /9:45/]);
});

test('an error below the fold scrolls into view', async ({ page }) => {
  await openNewItem(page);
  await fillEditor(page, { supplyCount: 2.5 });
  await fillEditor(page, { name: 'Iron' });
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Enter a whole number from 0 to 9999.')).toBeInViewport();
});

test('correcting the first day clears the error on the last day', async ({ page }) => {
  const error = getText(page, 'The last day can’t be before the first day.');
  await openNewItem(page);
  await fillEditor(page, COURSE);
  await getButton(page, /^First day/).click();
  await pickValue(page, '2027-06-20');
  await getButton(page, 'Save').click();
  await expect(error).toBeVisible();
  await getButton(page, /^First day/).click();
  await pickValue(page, '2027-06-08');
  await expect(error).toBeHidden();
});

test('an as-needed item becomes one that is taken every 3 days', async ({ page }) => {
  await addItem(page, { name: 'Iron', isAsNeeded: true });
  await getItemCard(page, 'Iron').click();
  await getRadio(page, 'Every few days').click();
  await getField(page, 'Every how many days').fill('3');
  await saveEditor(page);
  await expect(getItemCard(page, 'Iron')).toContainText('Every 3 days at 8:00 AM');
});

test('a dose taken while the editor is open still counts against the supply', async ({ page }) => {
  await addItem(page, { name: 'Iron', supplyCount: 30 });
  await getItemCard(page, 'Iron').click();
  await fillEditor(page, { dose: '1 tablet' });
  await advanceClock(page, '08:01');
  await getButton(page, /^I took it/).click();
  await expect(getField(page, 'Doses left')).toHaveValue('29');
  await saveEditor(page);
  await expect(getItemCard(page, 'Iron')).toContainText('29 doses left');
});

test('moving today’s dose to a time that has passed can keep it for today', async ({ page }) => {
  await addItem(page, { name: 'Iron' });
  await getItemCard(page, 'Iron').click();
  await fillEditor(page, { times: ['06:00'] });
  await getButton(page, 'Save').click();
  await getButton(page, 'Yes, change from tomorrow').click();
  await finishSaving(page);

  await expect(getItemCard(page, 'Iron')).toContainText('Every day at 6:00 AM');
  await expect(getButton(page, 'Mark taken: Iron, 8:00 AM')).toBeVisible();
});
