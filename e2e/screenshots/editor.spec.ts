import { completeOnboarding, getButton, getField, getText, LONG_NAME } from '../support/appSteps';
import { test } from '../support/fixtures';
import { fillEditor, finishSaving, getItemCard, getRadio, openNewItem } from '../support/itemSteps';
import { openSampleLabel } from '../support/labelSteps';

test('adding by hand', async ({ page, saveScreenshot, hasLargestText }) => {
  const name = hasLargestText ? LONG_NAME : 'Amoxicillin';
  const height = hasLargestText ? 2400 : 1900;
  await completeOnboarding(page, { allergies: ['penicillin'] });
  await openNewItem(page);
  await getField(page, 'Dose').waitFor();
  await saveScreenshot('editor-empty');
  await getRadio(page, 'Every few days').click();
  await getRadio(page, 'Until a date').click();
  await getField(page, 'Doses left').fill('2.5');
  await getButton(page, 'Save').click();
  await saveScreenshot('editor-errors', { height });
  await getRadio(page, 'Set days').click();
  await fillEditor(page, {
    name,
    dose: '1 capsule',
    times: ['06:00', '14:00', '22:00'],
    courseDays: 7,
    supplyCount: 21,
  });
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await saveScreenshot('editor-course', { height });
  await getButton(page, /^Change 2:00/).click();
  await saveScreenshot('editor-time-picker');
  await getButton(page, 'Done').click();
  await getButton(page, /^Last day/).click();
  await saveScreenshot('editor-date-picker');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'It was taken').waitFor();
  await saveScreenshot('editor-past-doses-question');
  await getButton(page, 'Start with the next dose').click();
  await getText(page, 'Turn on reminders').waitFor();
  await saveScreenshot('editor-reminder-question');
  await finishSaving(page);

  await openNewItem(page);
  await fillEditor(page, { name: 'Penicillin V', isAsNeeded: true });
  await saveScreenshot('editor-allergy-match');
  await getField(page, 'Name').fill(name);
  await getButton(page, 'Save').click();
  await getButton(page, 'Add a second entry').waitFor();
  await saveScreenshot('editor-duplicate-question');
});

test('editing a linked item', async ({ page, saveScreenshot, hasLargestText }) => {
  await completeOnboarding(page, { allergies: ['lactose'] });
  await openSampleLabel(page, 'Sample Allergy Relief');
  await getButton(page, 'Add to Cabinet').click();
  await fillEditor(page, { name: 'Allergy Relief', dose: '1 tablet' });
  await saveScreenshot('editor-from-label');
  await getButton(page, 'Save').click();
  await finishSaving(page);
  await getItemCard(page, 'Allergy Relief').click();
  await fillEditor(page, { doseCount: 14 });
  await saveScreenshot('editor-existing', { height: hasLargestText ? 2500 : 2050 });
  await fillEditor(page, { times: ['06:00'] });
  await getButton(page, 'Save').click();
  await getButton(page, 'No, change now').waitFor();
  await saveScreenshot('editor-dropped-dose-question');
  await getButton(page, 'No, change now').click();
  await finishSaving(page);
  await page.goto('/items/missing');
  await getButton(page, 'Go to Cabinet').waitFor();
  await saveScreenshot('editor-missing');
});
