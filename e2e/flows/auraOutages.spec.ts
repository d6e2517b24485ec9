import { addProfile, getButton, getText, openTab, switchProfile } from '../support/appSteps';
import {
  ANSWERS_ROUTE,
  askAura,
  CALL_BUTTON_NAMES,
  getWaitingBubble,
  holdQuestion,
  openEmptyChat,
  PHARMACIST_REPLY,
  refuseNextQuestion,
} from '../support/auraSteps';
import { expect, test } from '../support/fixtures';

test('offline, Aura needs a connection and shows the numbers', async ({ page, context }) => {
  await openEmptyChat(page);

  await context.setOffline(true);

  await expect(getText(page, 'Needs a connection')).toBeVisible();
  for (const name of CALL_BUTTON_NAMES) await expect(getButton(page, name)).toBeVisible();
});

test('a question asked offline is retried without retyping', async ({ page, context }) => {
  await openEmptyChat(page);
  await context.setOffline(true);
  await askAura(page, 'Can I take two?');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await context.setOffline(false);

  await getButton(page, 'Try again').click();

  await expect(getText(page, PHARMACIST_REPLY)).toBeVisible();
  await expect(getText(page, 'Can I take two?')).toHaveCount(1);
});

test('a server failure shows its cause and the numbers', async ({ page }) => {
  await openEmptyChat(page);
  await page.route(ANSWERS_ROUTE, (route) => route.fulfill({ status: 500, json: {} }));

  await askAura(page, 'She is not breathing');

  await expect(getText(page, 'Doseleaf’s service had a problem')).toBeVisible();
  for (const name of CALL_BUTTON_NAMES) await expect(getButton(page, name)).toBeVisible();
});

test('a slow reply shows the numbers before the request times out', async ({ page }) => {
  await openEmptyChat(page);
  await page.route(ANSWERS_ROUTE, () => undefined);

  await askAura(page, 'She is not breathing');

  await expect(getText(page, 'Still looking…')).toBeVisible();
  for (const name of CALL_BUTTON_NAMES) await expect(getButton(page, name)).toBeVisible();
});

for (const [status, code] of [
  [429, 'rateLimited'],
  [503, 'serverBusy'],
] as const) {
  test(`a ${status} says how long to wait, and a retry is answered`, async ({ page }) => {
    await openEmptyChat(page);
    await refuseNextQuestion(page, status, code);
    await askAura(page, 'Can I take two?');
    await expect(getText(page, 'Try again in 30 seconds.')).toBeVisible();

    await getButton(page, 'Try again').click();

    await expect(getText(page, PHARMACIST_REPLY)).toBeVisible();
  });
}

test('a slow emergency answer is kept when a newer question is answered first', async ({
  page,
}) => {
  await openEmptyChat(page);
  const releaseRequest = await holdQuestion(page, 'She is not breathing');
  await askAura(page, 'She is not breathing');
  await askAura(page, 'Can I take two?');
  await expect(getText(page, PHARMACIST_REPLY)).toBeVisible();

  releaseRequest();

  await expect(getText(page, /^Call 911 now/)).toBeVisible();
});

test('a question still waits for its reply after a switch of profile and back', async ({
  page,
}) => {
  await openEmptyChat(page);
  await addProfile(page, { name: 'Mum' });
  await openTab(page, 'Aura');
  const releaseRequest = await holdQuestion(page, 'Can I take two?');
  await askAura(page, 'Can I take two?');
  await switchProfile(page, 'Sam');
  await expect(getText(page, 'How can I help?')).toBeVisible();

  await switchProfile(page, 'Mum');

  await expect(getWaitingBubble(page)).toBeVisible();
  releaseRequest();
  await expect(getText(page, PHARMACIST_REPLY)).toBeVisible();
});

test.describe('on a small screen with the largest text', () => {
  test.use({ viewport: { width: 320, height: 640 }, hasLargestText: true });

  test('a failed question shows its retry and every number without scrolling', async ({ page }) => {
    await openEmptyChat(page);
    await page.route(ANSWERS_ROUTE, (route) => route.abort());

    await askAura(page, 'My grandson swallowed the whole bottle');

    for (const name of ['Try again', ...CALL_BUTTON_NAMES]) {
      await expect(getButton(page, name)).toBeInViewport({ ratio: 0.9 });
    }
  });
});
