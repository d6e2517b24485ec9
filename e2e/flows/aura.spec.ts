import { listSuggestedQuestions } from '@/domain/aura/questions';

import {
  addProfile,
  completeOnboarding,
  getButton,
  getField,
  getText,
  openTab,
  switchProfile,
} from '../support/appSteps';
import {
  askAura,
  CALL_BUTTON_NAMES,
  getMicrophoneState,
  openEmptyChat,
  openSampleFamilyChat,
  PHARMACIST_REPLY,
} from '../support/auraSteps';
import { expect, test } from '../support/fixtures';
import { openSampleLabel } from '../support/labelSteps';
import { SERVER_PORT } from '../support/ports';

test('acceptance 11: “Is this safe for me?” is referred to the pharmacist', async ({ page }) => {
  await openEmptyChat(page);

  await askAura(page, 'Is this safe for me?');

  await expect(page.getByText(PHARMACIST_REPLY, { exact: true })).toBeVisible();
  await expect(getText(page, /\bsafe\b/i)).toHaveText(['Is this safe for me?']);
});

test('a help answer’s button opens the screen that it describes', async ({ page }) => {
  await openEmptyChat(page);

  await getButton(page, 'How do I record an allergy?').click();
  await getButton(page, 'Open Health Profile').click();

  await expect(getField(page, 'Allergy')).toBeVisible();
});

for (const [kind, label] of [
  ['help', null],
  ['label', { source: 'drugLabel', id: 'label-1', productName: 'Sample Antacid' }],
] as const) {
  test(`the server routes every suggested ${kind} question as such`, async ({ request }) => {
    for (const question of listSuggestedQuestions(label, [])) {
      const url = `http://127.0.0.1:${SERVER_PORT}/v1/assistant/answers`;
      const response = await request.post(url, { data: { question } });
      expect(await response.json(), question).toMatchObject({ kind });
    }
  });
}

test('Ask Aura on a label quotes it with its source', async ({ page }) => {
  await completeOnboarding(page);
  await openSampleLabel(page, 'Sample Allergy Relief');
  await getButton(page, 'Ask Aura').click();

  await getButton(page, 'What are the directions?').click();

  await expect(getText(page, 'The label says:')).toBeVisible();
  await expect(getText(page, /1 tablet/).first()).toBeVisible();
  await expect(getText(page, /^FDA label · Directions · \w+ \d+, \d{4}$/)).toBeVisible();
});

test('the label in context is not carried to another profile', async ({ page }) => {
  await completeOnboarding(page);
  await addProfile(page, { name: 'Mum' });
  await openSampleLabel(page, 'Sample Allergy Relief');
  await getButton(page, 'Ask Aura').click();
  await expect(getButton(page, 'Stop asking about Sample Allergy Relief')).toBeVisible();

  await switchProfile(page, 'Sam');

  await expect(getButton(page, 'How do I add a medicine?')).toBeVisible();
  await expect(getButton(page, 'Pick a medicine')).toBeVisible();
});

test('a label question with no label is asked again after a Cabinet pick', async ({ page }) => {
  await openSampleFamilyChat(page);
  await askAura(page, 'What are the warnings?');

  await getButton(page, 'Pick from Cabinet').click();
  await getButton(page, 'Ask about Metformin').click();

  await expect(getText(page, /lactic acidosis/i).first()).toBeVisible();
  await expect(getButton(page, 'Stop asking about Metformin')).toBeVisible();
});

test('an emergency shows the three numbers without scrolling', async ({ page }) => {
  await openEmptyChat(page);

  await askAura(page, 'My grandson swallowed the whole bottle');

  for (const name of CALL_BUTTON_NAMES) {
    await expect(getButton(page, name)).toBeInViewport({ ratio: 0.9 });
  }
});

test('each profile keeps its own history across a restart', async ({ page }) => {
  await openEmptyChat(page);
  await askAura(page, 'Can I take two?');
  await expect(getText(page, PHARMACIST_REPLY)).toBeVisible();
  await addProfile(page, { name: 'Mum' });
  await page.goto('/aura');
  await expect(getText(page, 'How can I help?')).toBeVisible();

  await switchProfile(page, 'Sam');

  await expect(getText(page, 'Can I take two?')).toBeVisible();
  await expect(getText(page, PHARMACIST_REPLY)).toBeVisible();
});

test('each profile keeps its own unsent text', async ({ page }) => {
  await openEmptyChat(page);
  await getField(page, 'Your question').fill('Half a question');
  await addProfile(page, { name: 'Mum' });
  await openTab(page, 'Aura');
  await expect(getField(page, 'Your question')).toHaveValue('');

  await switchProfile(page, 'Sam');

  await expect(getField(page, 'Your question')).toHaveValue('Half a question');
});

test('scrolling back loads older messages', async ({ page }) => {
  await openEmptyChat(page);
  for (let count = 1; count <= 22; count += 1) {
    await askAura(page, `Can I take ${count} tablets?`);
    await expect(getText(page, `Can I take ${count} tablets?`)).toBeVisible();
  }
  await page.reload();
  await getText(page, 'Can I take 22 tablets?').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(getText(page, 'Can I take 1 tablets?')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('clearing the chat returns to the suggestions', async ({ page }) => {
  await openEmptyChat(page);
  await askAura(page, 'Can I take two?');

  await getButton(page, 'Clear this chat').click();
  await getButton(page, 'Clear chat').click();

  await expect(getText(page, 'How can I help?')).toBeVisible();
});

test('holding the microphone fills the box and sends nothing', async ({ page }) => {
  await openEmptyChat(page);
  await getButton(page, 'Ask by voice').hover();

  await page.mouse.down();
  await expect(getText(page, 'Listening…')).toBeVisible();
  await expect(getField(page, 'Your question')).toHaveValue('How do I set a reminder?');
  await page.mouse.up();

  await expect(getButton(page, 'Send')).toBeVisible();
  await expect(getText(page, 'How can I help?')).toBeVisible();
  expect(await getMicrophoneState(page)).toBe('off');
});

test('dictation stops when the screen is left', async ({ page }) => {
  await openEmptyChat(page);
  await getButton(page, 'Ask by voice').click();
  await expect.poll(() => getMicrophoneState(page)).toBe('on');

  await openTab(page, 'Cabinet');

  await expect.poll(() => getMicrophoneState(page)).toBe('off');
});

test.describe(() => {
  test.use({ scenario: { dictation: 'denied' } });

  test('a denied microphone offers the Settings link', async ({ page }) => {
    await openEmptyChat(page);

    await getButton(page, 'Ask by voice').click();

    await expect(getButton(page, 'Open Settings')).toBeVisible();
    expect(await getMicrophoneState(page)).toBeNull();
  });
});
