import type { Page } from '@playwright/test';

import { completeOnboarding, getButton, getField, getText } from '../support/appSteps';
import { expect, test } from '../support/fixtures';
import { addItem } from '../support/itemSteps';
import { addSampleItem } from '../support/labelSteps';

async function runSafetyCheck(page: Page) {
  await getButton(page, /^Safety check/).click();
  await expect(getButton(page, 'Check again')).toBeVisible();
}

test.beforeEach(({ page }) => completeOnboarding(page, { allergies: ['lactose'] }));

test('an allergy match is listed with the label’s words', async ({ page }) => {
  await addSampleItem(page, 'Sample Allergy Relief');
  await runSafetyCheck(page);

  await expect(getText(page, /^1 thing to ask your pharmacist$/).first()).toBeVisible();
  await expect(getText(page, /The label lists lactose monohydrate/i)).toBeVisible();
});

test('two items with one active ingredient name each other', async ({ page }) => {
  await addSampleItem(page, 'Acetaminophen Extra Strength');
  await addSampleItem(page, 'Cold and Flu Relief');
  await runSafetyCheck(page);

  await expect(getText(page, /^Acetaminophen is in this and in/)).toHaveCount(2);
});

test('an item with no label is not checked', async ({ page }) => {
  await addItem(page, { name: 'Eye drops', isAsNeeded: true });
  await runSafetyCheck(page);

  await expect(getText(page, /^Not checked$/)).toHaveCount(2);
  await expect(getText(page, /No name match|None found/)).toHaveCount(0);
});

test('a recall stays listed when the next check fails', async ({ page }) => {
  await addSampleItem(page, 'Sample Antacid');
  await runSafetyCheck(page);
  await page.route('**/v1/**', (route) => route.abort());
  await getButton(page, 'Check again').click();

  await expect(getText(page, /Class II recall[^]*Last checked/)).toBeVisible();
});

test('a lot typed in the recall details is saved with the item', async ({ page }) => {
  await addSampleItem(page, 'Sample Antacid');
  await runSafetyCheck(page);
  await getButton(page, /^Sample Antacid/).click();
  await getButton(page, 'See the recall and check your lot').click();
  await getField(page, 'Lot on your package').fill('a2291');
  await getButton(page, 'Close').click();
  await getText(page, 'Lot saved').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Check again')).toBeVisible();
  await expect(getText(page, /^Found · names your lot$/)).toBeVisible();
});
