import { getButton, getField, getText } from '../support/appSteps';
import {
  ANSWERS_ROUTE,
  askAura,
  openEmptyChat,
  openSampleFamilyChat,
  pickCabinetLabel,
} from '../support/auraSteps';
import { test } from '../support/fixtures';
import { changeScenario } from '../support/proSteps';

test('Aura’s answers', async ({ page, saveScreenshot }) => {
  await openSampleFamilyChat(page);
  await saveScreenshot('aura-empty');
  await getButton(page, 'How do I add a medicine?').click();
  await getButton(page, 'Add a medicine').waitFor();
  await saveScreenshot('aura-help');
  await askAura(page, 'What are the directions?');
  await getButton(page, 'Pick from Cabinet').waitFor();
  await saveScreenshot('aura-needs-label');
  await getButton(page, 'Pick from Cabinet').click();
  await saveScreenshot('aura-picker');
  await getButton(page, 'Ask about Sample Antacid').click();
  await getButton(page, 'Open the full label').waitFor();
  await askAura(page, 'Is this safe for me?');
  await getText(page, 'That is a question for your pharmacist.').waitFor();
  await saveScreenshot('aura-quote');
  await pickCabinetLabel(page, 'Metformin');
  await askAura(page, 'Does the label mention alcohol?');
  await getButton(page, 'Open the full label').nth(1).waitFor();
  await saveScreenshot('aura-long-quote');
  await askAura(page, 'My grandson swallowed the whole bottle');
  await getButton(page, 'Call Emergency, 911').waitFor();
  await saveScreenshot('aura-emergency');
  await getButton(page, 'Clear this chat').click();
  await saveScreenshot('aura-clear-question');
});

test('Aura’s failures and voice', async ({ page, context, saveScreenshot }) => {
  await openEmptyChat(page);
  await getButton(page, 'Pick a medicine').click();
  await saveScreenshot('aura-picker-empty');
  await getButton(page, 'Close').click();
  await getButton(page, 'Ask by voice').click();
  await page.waitForTimeout(700);
  await saveScreenshot('aura-listening');
  await getButton(page, 'Stop listening').click();
  await getField(page, 'Your question').fill('Where are my medicines? '.repeat(25));
  await saveScreenshot('aura-too-long');
  await getField(page, 'Your question').fill('');
  for (const dictation of ['denied', 'unsupported']) {
    await changeScenario(page, { dictation });
    await getButton(page, 'Ask by voice').click();
    await page.waitForTimeout(700);
    await saveScreenshot(`aura-voice-${dictation}`);
    await getButton(page, 'Dismiss').click();
  }
  await context.setOffline(true);
  await saveScreenshot('aura-offline');
  await context.setOffline(false);
  await page.route(ANSWERS_ROUTE, () => undefined);
  await askAura(page, 'How do I export my history?');
  await saveScreenshot('aura-waiting');
  await page.route(ANSWERS_ROUTE, (route) => route.abort());
  await askAura(page, 'How do I set a reminder?');
  await getButton(page, 'Try again').waitFor();
  await saveScreenshot('aura-failed');
});
