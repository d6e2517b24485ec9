import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { completeOnboarding, getButton, getText } from './appSteps';
import { addItem } from './itemSteps';

export function readSampleBackup() {
  return readFile(path.join(__dirname, '../../test/fixtures/version1Backup.json'), 'utf8');
}

export function getDialogButton(page: Page, name: string) {
  return page.getByRole('alertdialog').getByRole('button', { name, exact: true });
}

/** Opens Settings from a tab, and then one of its rows. */
export async function openSettings(page: Page, rowName?: string) {
  await getButton(page, 'Settings').last().click();
  if (rowName) await getButton(page, new RegExp(`^${rowName}`)).click();
}

/** Presses an export button and returns the file that the stand-in downloads. */
export async function exportFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

export async function chooseBackup(page: Page, text: string) {
  const chooserEvent = page.waitForEvent('filechooser');
  await getButton(page, 'Restore a backup').click();
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await chooserEvent).setFiles(file);
}

/** Opens a fresh install, restores `text` instead of creating a profile, and ends on Today. */
export async function startFromBackup(page: Page, text: string) {
  await page.goto('/');
  await getButton(page, 'Skip').click();
  await chooseBackup(page, text);
  await getDialogButton(page, 'Restore').click();
  await getDialogButton(page, 'Only on this phone').click();
  await expect(getButton(page, /^Switch person/)).toBeVisible();
}

/** Starts on the Settings screen. */
export async function eraseEverything(page: Page) {
  await getButton(page, 'Erase everything').click();
  await getDialogButton(page, 'Erase everything').click();
}

/** Opens a fresh install, registers `itemName` with the server, and ends on Settings. */
export async function openSettingsWithRegistration(page: Page, itemName: string) {
  await completeOnboarding(page);
  await addItem(page, { name: itemName, hasServerReminders: true });
  await openSettings(page);
  await expect(getText(page, /^On$/)).toBeVisible();
}
