import {
  addProfile,
  completeOnboarding,
  getButton,
  getField,
  getText,
  openProfileSwitcher,
} from '../support/appSteps';
import { expect, test } from '../support/fixtures';

test('acceptance 1: a fresh install finishes the tour and shows an empty Today', async ({
  page,
}) => {
  await page.goto('/');
  for (const title of ['Read the real label', 'Spot your allergies', 'Take each dose on time']) {
    await expect(getText(page, title)).toBeVisible();
    await getButton(page, 'Next').click();
  }
  await expect(getText(page, 'not a medical device')).toBeVisible();
  await getButton(page, 'Create profile').click();
  await getField(page, 'Name').fill('Sam');
  await getButton(page, 'Create profile').click();

  await expect(getButton(page, 'Switch person. Now showing Sam')).toBeVisible();
  await expect(getButton(page, 'Add a medicine')).toBeVisible();
});

test('an allergy that is typed but not added is saved with the profile', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Skip').click();
  await getField(page, 'Name').fill('Sam');
  await getField(page, 'Allergy').fill('lactose');
  await getButton(page, 'Create profile').click();

  await openProfileSwitcher(page);
  await getButton(page, 'Health Profile').click();
  await expect(getButton(page, 'Remove lactose')).toBeVisible();
});

test('a list of allergies is split, corrected and extended with a brand’s ingredient', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Skip').click();
  await getField(page, 'Allergy').fill('penicilin, Advil');
  for (const label of ['Add', 'Add separately', 'Use penicillin', 'Add it too']) {
    await getButton(page, label).click();
  }

  await expect(getButton(page, /^Remove /)).toHaveText([/penicillin/, /Advil/, /ibuprofen/]);
});

test('a food group is extended with the names that labels use', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Skip').click();
  await getField(page, 'Allergy').fill('gluten');
  await getButton(page, 'Add').click();
  await getButton(page, 'Add them too').click();

  await expect(getButton(page, /^Remove /)).toHaveText([/gluten/, /barley/, /rye/, /wheat/]);
});

test('deleting the active profile switches to the remaining one', async ({ page }) => {
  await completeOnboarding(page);
  await addProfile(page, { name: 'Mum' });
  await openProfileSwitcher(page);
  await getButton(page, 'Health Profile').click();
  await getButton(page, 'Delete this profile').click();
  await getButton(page, 'Delete everything of theirs').click();

  await expect(getButton(page, 'Switch person. Now showing Sam')).toBeVisible();
});

test('deleting the last profile returns to the tour', async ({ page }) => {
  await completeOnboarding(page);
  await openProfileSwitcher(page);
  await getButton(page, 'Health Profile').click();
  await getButton(page, 'Delete this profile').click();
  await getButton(page, 'Delete everything of theirs').click();

  await expect(getText(page, 'Read the real label')).toBeVisible();
});
