import {
  completeOnboarding,
  getButton,
  getText,
  LONG_NAME,
  startWithSampleFamily,
  switchProfile,
} from '../support/appSteps';
import { test } from '../support/fixtures';
import { addItem, openCabinet, swipeItem } from '../support/itemSteps';

test('a new Cabinet', async ({ page, saveScreenshot }) => {
  await completeOnboarding(page);
  await openCabinet(page);
  await saveScreenshot('cabinet-empty');
  await getButton(page, 'Add a medicine').last().click();
  await saveScreenshot('cabinet-add');
  await getButton(page, 'Close').click();
  await addItem(page, { name: LONG_NAME, dose: '1 tablet', supplyCount: 0 });
  await swipeItem(page, LONG_NAME);
  await saveScreenshot('cabinet-swiped');
  await getButton(page, `Delete ${LONG_NAME}`).click();
  await getText(page, 'Cabinet is empty').waitFor();
  await saveScreenshot('cabinet-deleted');
});

test('a family’s Cabinets', async ({ page, saveScreenshot, hasLargestText }) => {
  const height = hasLargestText ? 1900 : 1600;
  await startWithSampleFamily(page);
  await openCabinet(page);
  await getButton(page, /^Mark taken: Lisinopril/).click();
  await getButton(page, /^Undo: Lisinopril/).click({ trial: true });
  await saveScreenshot('cabinet', { height });
  await switchProfile(page, 'Walter');
  await getText(page, 'Reminders off').waitFor();
  await saveScreenshot('cabinet-findings', { height });
  await switchProfile(page, 'Nina');
  await getText(page, 'Finished courses').waitFor();
  await saveScreenshot('cabinet-finished');
});
