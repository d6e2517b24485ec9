import { completeOnboarding, getButton, getText } from '../support/appSteps';
import { test } from '../support/fixtures';
import { addItem } from '../support/itemSteps';
import { dismissToast } from '../support/toastSteps';

test('server states', async ({ page, context, saveScreenshot, hasLargestText }) => {
  const options = { height: hasLargestText ? 1500 : 950 };
  const serverSwitch = page.getByRole('switch', { name: /^Server reminders/ });
  await completeOnboarding(page);
  await addItem(page, { name: 'Metformin', hasServerReminders: true });
  await page.goto('/settings/reminders');
  await getText(page, 'Up to date').waitFor();
  await saveScreenshot('reminders-synced', options);

  await context.setOffline(true);
  await serverSwitch.click();
  await getText(page, 'Deletion pending').waitFor();
  await serverSwitch.click();
  await getText(page, 'Latest changes not confirmed').waitFor();
  await saveScreenshot('reminders-update-pending', options);
  await getButton(page, 'Delete server reminder data').click();
  await saveScreenshot('reminders-delete-question');
  await getButton(page, 'Delete from the server').click();
  await dismissToast(page, 'Not deleted yet');
  await saveScreenshot('reminders-deletion-pending', options);
  await context.setOffline(false);
  await getText(page, 'Deleted from the server').waitFor();
  await saveScreenshot('reminders-deleted', options);

  await page.route('**/v1/reminder-registration', (route) =>
    route.fulfill({
      status: 503,
      headers: { 'access-control-allow-origin': '*' },
      json: { code: 'pushUnavailable', message: 'No push credentials are set.' },
    }),
  );
  await serverSwitch.click();
  await getText(page, 'Server reminders aren’t available').waitFor();
  await saveScreenshot('reminders-no-push', options);
});

test.describe('with notifications denied', () => {
  test.use({ scenario: { notificationPermission: 'denied' } });

  test('the notice', async ({ page, saveScreenshot, hasLargestText }) => {
    await completeOnboarding(page);
    await page.goto('/settings/reminders');
    await getButton(page, 'Open Settings').waitFor();
    await saveScreenshot('reminders-denied', { height: hasLargestText ? 1800 : 1100 });
  });
});
