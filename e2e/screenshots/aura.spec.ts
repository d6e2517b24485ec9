import { completeOnboarding, getButton, getField, getText, LONG_NAME } from '../support/appSteps';
import {
  ANSWERS_ROUTE,
  askAura,
  getWaitingBubble,
  openEmptyChat,
  openSampleFamilyChat,
  pickCabinetLabel,
  refuseNextQuestion,
} from '../support/auraSteps';
import { expect, test } from '../support/fixtures';
import { openSampleLabel } from '../support/labelSteps';
import { changeScenario } from '../support/scenarioSteps';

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
  await getButton(page, 'Ask about Vitamin D3').waitFor();
  await saveScreenshot('aura-picker');
  await getButton(page, 'Ask about Vitamin D3').click();
  await getButton(page, 'Open the full label').waitFor();
  await askAura(page, 'Is this safe for me?');
  await getText(page, 'That is a question for your pharmacist.').waitFor();
  await saveScreenshot('aura-quote');
  await pickCabinetLabel(page, 'Metformin');
  await askAura(page, 'Does the label mention alcohol?');
  await getButton(page, 'Open the full label').nth(1).waitFor();
  await saveScreenshot('aura-long-quote');
  await askAura(page, 'Does the label mention licorice?');
  await expect(getText(page, /licorice/)).toHaveCount(2);
  await saveScreenshot('aura-not-mentioned');
  await askAura(page, 'My grandson swallowed the whole bottle');
  await getButton(page, 'Call Emergency, 911').waitFor();
  await saveScreenshot('aura-emergency');
  await getButton(page, 'Clear this chat').click();
  await saveScreenshot('aura-clear-question');
});

test('Aura with a long product name', async ({ page, saveScreenshot }) => {
  await page.route('**/v1/labels/**', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), productName: LONG_NAME } });
  });
  await completeOnboarding(page);
  await openSampleLabel(page, 'Metformin');
  await getButton(page, 'Ask Aura').click();
  await getButton(page, 'What are the directions?').click();
  await getButton(page, 'Open the full label').waitFor();
  await saveScreenshot('aura-long-name');
});

test('Aura’s failures and voice', async ({ page, context, saveScreenshot }) => {
  await openEmptyChat(page);
  await getButton(page, 'Pick a medicine').click();
  await getButton(page, 'Scan a product').waitFor();
  await saveScreenshot('aura-picker-empty');
  await getButton(page, 'Close').click();
  await getButton(page, 'Ask by voice').click();
  await expect(getField(page, 'Your question')).not.toBeEmpty();
  await saveScreenshot('aura-listening');
  await getButton(page, 'Stop listening').click();
  await getField(page, 'Your question').fill('Where are my medicines? '.repeat(25));
  await saveScreenshot('aura-too-long');
  await getField(page, 'Your question').fill('');
  for (const dictation of ['denied', 'unsupported', 'silent']) {
    await changeScenario(page, { dictation });
    await getButton(page, 'Ask by voice').click();
    await getButton(page, 'Dismiss').waitFor();
    await saveScreenshot(`aura-voice-${dictation}`);
    await getButton(page, 'Dismiss').click();
  }
  await context.setOffline(true);
  await saveScreenshot('aura-offline');
  await context.setOffline(false);
  await page.route(ANSWERS_ROUTE, () => undefined);
  await askAura(page, 'How do I export my history?');
  await getWaitingBubble(page).waitFor();
  await saveScreenshot('aura-waiting');
  await getText(page, 'Still looking…').waitFor();
  await saveScreenshot('aura-waiting-long');
  await page.route(ANSWERS_ROUTE, (route) => route.abort());
  await askAura(page, 'How do I set a reminder?');
  await getText(page, 'Needs a connection').waitFor();
  await saveScreenshot('aura-failed');
  await refuseNextQuestion(page, 503, 'serverBusy');
  await getButton(page, 'Try again').click();
  await getText(page, 'Try again in 30 seconds.').waitFor();
  await saveScreenshot('aura-busy');
  await page.reload();
  await getText(page, 'Not answered yet').waitFor();
  await saveScreenshot('aura-unanswered');
});
