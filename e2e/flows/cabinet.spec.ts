import { completeOnboarding, getButton, getText, openTab } from '../support/appSteps';
import { getDoseRow } from '../support/doseSteps';
import { expect, test } from '../support/fixtures';
import { addItem, getItemCard, openCabinet, swipeItem } from '../support/itemSteps';

test.beforeEach(({ page }) => completeOnboarding(page));

test('acceptance 8: offline, a dose is marked taken and Scan needs a connection', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await addItem(page, { name: 'Amoxicillin', times: ['08:00', '20:00'], courseDays: 5 });
  await getButton(page, /^Mark taken: Amoxicillin/).click();
  await expect(getItemCard(page, 'Amoxicillin')).toContainText('1 of 10 doses taken');
  await openTab(page, 'Today');
  await expect(getDoseRow(page, 'Amoxicillin, 8:00 AM, Taken')).toBeVisible();

  await openTab(page, 'Scan');
  await expect(getText(page, 'Needs a connection')).toBeVisible();
});

test('a dose marked in the Cabinet is undone', async ({ page }) => {
  await addItem(page, { name: 'Iron', supplyCount: 30 });
  await getButton(page, /^Mark taken: Iron/).click();
  await expect(getItemCard(page, 'Iron')).toContainText('29 doses left');
  await getButton(page, /^Undo: Iron/).click();
  await expect(getItemCard(page, 'Iron')).toContainText('30 doses left');
});

test('the empty Cabinet links to Scan', async ({ page }) => {
  await openCabinet(page);
  await getButton(page, 'Scan a medicine').click();
  await expect(page).toHaveURL(/\/scan$/);
});

test('a swipe deletes an item, and Undo restores it', async ({ page }) => {
  await addItem(page, { name: 'Iron', doseCount: 6 });
  await swipeItem(page, 'Iron');
  await getButton(page, 'Delete Iron').click();
  await expect(getText(page, 'Sam’s Cabinet is empty')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getItemCard(page, 'Iron')).toContainText('0 of 6 doses taken · ends Jun 12');
});

test('an item is deleted without a swipe', async ({ page }) => {
  await addItem(page, { name: 'Iron' });
  await getItemCard(page, 'Iron').click();
  await getButton(page, 'Delete from Cabinet').click();
  await expect(getText(page, 'Sam’s Cabinet is empty')).toBeVisible();
});

test('a low supply shows a refill badge', async ({ page }) => {
  await addItem(page, { name: 'Iron', supplyCount: 5 });
  await expect(getItemCard(page, 'Iron')).toContainText('5 doses left · refill soon');
});
