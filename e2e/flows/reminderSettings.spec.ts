import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { completeOnboarding, getButton, getText } from '../support/appSteps';
import { getNotification } from '../support/doseSteps';
import { expect, test } from '../support/fixtures';
import { addItem } from '../support/itemSteps';
import { SERVER_PORT } from '../support/ports';

async function isRegistered(page: Page, itemName: string): Promise<boolean> {
  const response = await page.request.get(`http://127.0.0.1:${SERVER_PORT}/dev/registrations`);
  const registrations: { items: { itemName: string }[] }[] = await response.json();
  return registrations.some(({ items }) => items.some((item) => item.itemName === itemName));
}

/** Returns the name of an item with reminders. It is unique because flows share one server. */
async function openReminderSettings(page: Page, hasServerReminders: boolean): Promise<string> {
  const name = `Item ${randomUUID().slice(0, 8)}`;
  await completeOnboarding(page);
  await addItem(page, { name, hasServerReminders });
  await getButton(page, 'Settings').last().click();
  await getButton(page, /^Reminders/).click();
  await expect(
    getText(page, hasServerReminders ? 'Up to date' : 'Nothing is on the server'),
  ).toBeVisible();
  return name;
}

function getServerSwitch(page: Page) {
  return page.getByRole('switch', { name: /^Server reminders/ });
}

test('acceptance 12: turning reminders off deletes the registration, and the app confirms', async ({
  page,
}) => {
  const name = await openReminderSettings(page, true);
  expect(await isRegistered(page, name)).toBe(true);
  await getServerSwitch(page).click();
  await expect(getText(page, 'Deleted from the server')).toBeVisible();
  expect(await isRegistered(page, name)).toBe(false);
});

test('nothing is registered until the user agrees', async ({ page }) => {
  const name = await openReminderSettings(page, false);
  expect(await isRegistered(page, name)).toBe(false);
  await getServerSwitch(page).click();
  await expect.poll(() => isRegistered(page, name)).toBe(true);
});

test('a deletion made offline is pending until the server confirms it', async ({
  page,
  context,
}) => {
  const name = await openReminderSettings(page, true);
  await context.setOffline(true);
  await getButton(page, 'Delete server reminder data').click();
  await getButton(page, 'Delete from the server').click();
  await expect(getText(page, 'Not deleted yet')).toBeVisible();
  await expect(getText(page, 'Deletion pending')).toBeVisible();
  await context.setOffline(false);
  await expect(getText(page, 'Deleted from the server')).toBeVisible();
  expect(await isRegistered(page, name)).toBe(false);
});

test('a test reminder arrives', async ({ page }) => {
  await openReminderSettings(page, false);
  await getButton(page, 'Send a test reminder').click();
  await expect(getNotification(page, 'Test reminder')).toBeVisible();
});
