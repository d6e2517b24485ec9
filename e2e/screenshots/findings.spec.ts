import {
  completeOnboarding,
  getButton,
  getField,
  getText,
  startWithSampleFamily,
  switchProfile,
} from '../support/appSteps';
import { test } from '../support/fixtures';
import { openSampleLabel } from '../support/labelSteps';

test('safety check', async ({ page, context, saveScreenshot }) => {
  await startWithSampleFamily(page);
  const recallRoute = '**/v1/recall-checks';
  await page.route(recallRoute, () => undefined);
  await page.goto('/safety-check');
  await getText(page, 'Looking for recalls').waitFor();
  await saveScreenshot('safety-check-progress');
  await page.unroute(recallRoute);

  await page.reload();
  await getButton(page, 'Check again').waitFor();
  await saveScreenshot('safety-check', { height: 1500 });

  await context.setOffline(true);
  await getButton(page, 'Check again').click();
  await getText(page, 'could not be done').waitFor();
  await saveScreenshot('safety-check-offline', { height: 1500 });
  await context.setOffline(false);

  await getButton(page, 'Back').click();
  await switchProfile(page, 'Walter');
  await page.goto('/safety-check');
  await getButton(page, 'Check again').waitFor();
  await saveScreenshot('safety-check-unlinked-items', { height: 1500 });
});

test('safety check of an empty Cabinet', async ({ page, saveScreenshot }) => {
  await completeOnboarding(page);
  await page.goto('/safety-check');
  await getText(page, 'Nothing to check yet').waitFor();
  await saveScreenshot('safety-check-empty');
});

test('recall details', async ({ page, saveScreenshot }) => {
  await completeOnboarding(page);
  await openSampleLabel(page, 'Sample Antacid');
  await getButton(page, 'See the recall and check your lot').waitFor();
  await page.goto(`${page.url()}&lot=A2291&expiryDate=2027-01-31`);
  await getText(page, /^Found · names your lot$/).waitFor();
  await saveScreenshot('label-recalled-and-expired', { height: 1000 });
  await getButton(page, 'See the recall and check your lot').click();
  await getField(page, 'Lot on your package').clear();
  await saveScreenshot('recall-details');
  await getField(page, 'Lot on your package').fill('A2291');
  await saveScreenshot('recall-lot-named');
  await getField(page, 'Lot on your package').fill('B1000');
  await saveScreenshot('recall-lot-not-named', { height: 1500 });
});
