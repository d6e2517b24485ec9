import type { Page } from '@playwright/test';

import { completeOnboarding, getButton, getField, getText } from '../support/appSteps';
import { askAura, openSampleFamilyChat, pickCabinetLabel } from '../support/auraSteps';
import { expect, test } from '../support/fixtures';
import {
  chooseBackup,
  eraseEverything,
  exportFile,
  getDialogButton,
  openSettings,
  openSettingsWithRegistration,
  readSampleBackup,
  startFromBackup,
} from '../support/settingsSteps';

async function expectActiveProfile(page: Page, name: string) {
  await expect(getButton(page, new RegExp(`^Switch person. Now showing ${name}`))).toBeVisible();
}

test('a backup restored on a fresh install exports the same rows', async ({ page }) => {
  const backup = await readSampleBackup();
  await startFromBackup(page, backup);
  await openSettings(page, 'Export and restore');

  const { text } = await exportFile(page, 'Save a backup');

  expect(JSON.parse(text).tables).toMatchObject(JSON.parse(backup).tables);
});

test('a half-typed profile does not block a restore', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Skip').click();
  await getField(page, 'Name').fill('Jo');

  await chooseBackup(page, await readSampleBackup());
  await getDialogButton(page, 'Restore').click();
  await getDialogButton(page, 'Only on this phone').click();

  await expectActiveProfile(page, 'José');
});

test('a restore shows the contents, then replaces the data', async ({ page }) => {
  await completeOnboarding(page);
  await openSettings(page, 'Export and restore');

  await chooseBackup(page, await readSampleBackup());
  await expect(page.getByRole('alertdialog')).toContainText(/José, Mum.*4 medicines.*2 allergies/s);
  await getDialogButton(page, 'Replace and restore').click();
  await getDialogButton(page, 'Only on this phone').click();

  await expectActiveProfile(page, 'José');
});

test('a cancelled restore changes nothing', async ({ page }) => {
  await completeOnboarding(page);
  await openSettings(page, 'Export and restore');

  await chooseBackup(page, await readSampleBackup());
  await getDialogButton(page, 'Cancel').click();

  await page.goto('/');
  await expectActiveProfile(page, 'Sam');
});

test('a damaged backup is refused with its cause', async ({ page }) => {
  await completeOnboarding(page);
  await openSettings(page, 'Export and restore');

  await chooseBackup(page, (await readSampleBackup()).slice(0, 2000));

  await expect(page.getByRole('alertdialog', { name: 'This backup is damaged' })).toBeVisible();
});

test('the history is exported for the chosen person', async ({ page }) => {
  await startFromBackup(page, await readSampleBackup());
  await openSettings(page, 'Export and restore');
  expect((await exportFile(page, 'Share CSV')).text).toContain('José,2027-06-05,08:00');

  await getButton(page, 'Mum').click();

  const { name, text } = await exportFile(page, 'Share CSV');
  expect(name).toBe('Doseleaf-history-Mum-2027-06-07.csv');
  expect(text).not.toContain('José');
});

test('the text size persists', async ({ page }) => {
  await completeOnboarding(page);
  await openSettings(page, 'Text size');

  await page.getByRole('radio', { name: /^Extra large/ }).click();
  await page.reload();

  await expect(page.getByRole('radio', { name: /^Extra large/ })).toBeChecked();
  await expect(getText(page, 'Choose the size')).toHaveCSS('font-size', '22px');
});

test('erasing everything returns to the tour and forgets the preferences', async ({ page }) => {
  await startFromBackup(page, await readSampleBackup());
  await openSettings(page, 'Text size');
  await page.getByRole('radio', { name: /^Extra large/ }).click();
  await getButton(page, 'Back').click();

  await eraseEverything(page);

  await expect(getButton(page, 'Skip')).toBeVisible();
  await expect(getText(page, 'Everything was erased')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /extraLarge|Allergy Relief/,
  );
  await completeOnboarding(page, { name: 'Mum' });
});

test('an offline erase says that the server’s copy remains, and deletes it later', async ({
  page,
  context,
}) => {
  await openSettingsWithRegistration(page, 'Metformin');
  await context.setOffline(true);
  await eraseEverything(page);
  await expect(getText(page, 'Reminders are still on our server')).toBeVisible();
  const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE');

  await context.setOffline(false);

  expect((await deletion).ok()).toBe(true);
});

test('a family’s backup brings back its chat after an erase', async ({ page }) => {
  await openSampleFamilyChat(page);
  await pickCabinetLabel(page, 'Metformin');
  await askAura(page, 'What are the directions?');
  await expect(getButton(page, 'Open the full label')).toBeVisible();
  await openSettings(page, 'Export and restore');
  const { text } = await exportFile(page, 'Save a backup');
  await getButton(page, 'Back').click();
  await eraseEverything(page);
  await expect(getButton(page, 'Skip')).toBeVisible();

  await startFromBackup(page, text);

  await page.goto('/aura');
  await expect(getText(page, /^Take with meals/)).toBeVisible();
});
