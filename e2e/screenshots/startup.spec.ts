import { completeOnboarding } from '../support/appSteps';
import { test } from '../support/fixtures';
import { reloadWithStartupFailure } from '../support/startupSteps';

test('failed start', async ({ page, saveScreenshot }) => {
  await completeOnboarding(page);
  await reloadWithStartupFailure(page);
  await saveScreenshot('startup-failure');
});
