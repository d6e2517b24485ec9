import {
  addProfile,
  completeOnboarding,
  getButton,
  getField,
  openProfileSwitcher,
} from '../support/appSteps';
import { test } from '../support/fixtures';

test('tour and first profile', async ({ page, saveScreenshot }) => {
  await page.goto('/');
  for (const cardNumber of [1, 2, 3, 4]) {
    await page.getByRole('img', { name: `Card ${cardNumber} of 4` }).waitFor();
    await saveScreenshot(`tour-${cardNumber}`);
    await getButton(page, cardNumber === 4 ? 'Create profile' : 'Next').click();
  }
  await saveScreenshot('profile-create');
  await getButton(page, 'Create profile').click();
  await saveScreenshot('profile-create-error');
  await getField(page, 'Allergy').fill('sulfa, penicillin');
  await getButton(page, 'Add').click();
  await saveScreenshot('profile-split-question');
  await getButton(page, 'Add separately').click();
  await getButton(page, 'Remove penicillin').waitFor();
  await getField(page, 'Allergy').fill('tree nuts');
  await getButton(page, 'Add').click();
  await saveScreenshot('profile-food-group-question');
});

test('people', async ({ page, saveScreenshot, hasLargestText }) => {
  await completeOnboarding(page);
  const name = hasLargestText
    ? 'Great-aunt Wilhelmina-Alexandrina on the second floor, at no'
    : 'Mum';
  await addProfile(page, { name, allergies: ['penicillin', 'lactose', 'Red 40'] });
  await openProfileSwitcher(page);
  await saveScreenshot('profile-switcher');
  await getButton(page, 'Health Profile').click();
  await saveScreenshot('profile-health', { height: 1000 });
  await getButton(page, 'Delete this profile').click();
  await saveScreenshot('profile-delete-question');
  await page.goto('/profiles');
  await getButton(page, 'Add a person').waitFor();
  await saveScreenshot('profile-list');
  await page.goto('/missing');
  await getButton(page, 'Go to Today').waitFor();
  await saveScreenshot('page-not-found');
});
