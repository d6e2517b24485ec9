import { completeOnboarding, getButton } from '../support/appSteps';
import { expect, test } from '../support/fixtures';
import { reloadWithStartupFailure } from '../support/startupSteps';

test('after a failed start, “Try again” opens the saved data', async ({ page }) => {
  await completeOnboarding(page);
  await reloadWithStartupFailure(page);

  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Switch person. Now showing Sam')).toBeVisible();
});
