import {
  completeOnboarding,
  getButton,
  getText,
  LONG_NAME,
  startWithSampleFamily,
} from '../support/appSteps';
import { test } from '../support/fixtures';
import {
  chooseBackup,
  eraseEverything,
  exportFile,
  getDialogButton,
  openSettings,
  openSettingsWithRegistration,
  readSampleBackup,
} from '../support/settingsSteps';

test('settings pages', async ({ page, saveScreenshot, hasLargestText }) => {
  await completeOnboarding(page, { name: hasLargestText ? LONG_NAME : 'Sam' });
  await openSettings(page);
  await getText(page, 'None set yet').waitFor();
  await saveScreenshot('settings', { height: hasLargestText ? 1500 : 1250 });
  for (const [rowName, name, height] of [
    ['Text size', 'settings-text-size', 850],
    ['Export and restore', 'settings-export', 1150],
    ['Privacy', 'settings-privacy', 2400],
    ['About', 'settings-about', 1050],
  ] as const) {
    await getButton(page, new RegExp(`^${rowName}`)).click();
    await saveScreenshot(name, { height: hasLargestText ? Math.round(height * 1.5) : height });
    await getButton(page, 'Back').click();
  }
  await getButton(page, 'Erase everything').click();
  await saveScreenshot('settings-erase-question');
});

test('erasing offline', async ({ page, context, saveScreenshot }) => {
  await openSettingsWithRegistration(page, 'Metformin');
  await context.setOffline(true);
  await eraseEverything(page);
  await getDialogButton(page, 'OK').waitFor();
  await saveScreenshot('settings-erase-offline');
});

test('restore', async ({ page, saveScreenshot }) => {
  const backup = await readSampleBackup();
  await page.goto('/');
  await getButton(page, 'Skip').click();
  await saveScreenshot('restore-first-profile');
  await chooseBackup(page, backup.replace('"08:00"', '"8 am"'));
  await saveScreenshot('restore-damaged');
  await getDialogButton(page, 'OK').click();
  await chooseBackup(page, backup);
  await getDialogButton(page, 'Restore').click();
  await getDialogButton(page, 'Only on this phone').click();
  await openSettings(page, 'Export and restore');
  await getText(page, 'Backup restored').waitFor({ state: 'hidden' });
  await saveScreenshot('settings-export-family', { height: 1150 });
  await chooseBackup(page, backup);
  await saveScreenshot('restore-question');
});

test('list for a doctor', async ({ page, saveScreenshot }) => {
  await startWithSampleFamily(page);
  await openSettings(page);
  await getText(page, 'Notifications are off').last().waitFor();
  await saveScreenshot('settings-notifications-off');
  await getButton(page, 'Export and restore').click();
  const { text } = await exportFile(page, 'Share PDF');

  await page.route('**/medicine-list', (route) =>
    route.fulfill({ contentType: 'text/html', body: text }),
  );
  await page.goto('/medicine-list');
  await page.addStyleTag({ content: 'body { padding: 42pt }' });
  await page.setViewportSize({ width: 816, height: 1056 });
  await saveScreenshot('export-pdf');
});
