import { expect, type Page } from '@playwright/test';

import {
  completeOnboarding,
  getButton,
  getField,
  getText,
  openTab,
  startWithSampleFamily,
} from './appSteps';

export const ANSWERS_ROUTE = '**/v1/assistant/answers';

export const PHARMACIST_REPLY = 'That is a question for your pharmacist.';
export const CALL_BUTTON_NAMES = [
  'Call Emergency, 911',
  'Call Poison Help, 1-800-222-1222',
  'Call Suicide & Crisis Lifeline, 988',
];

async function openAuraTab(page: Page) {
  await openTab(page, 'Aura');
  await expect(getText(page, 'How can I help?')).toBeVisible();
}

export async function openEmptyChat(page: Page) {
  await completeOnboarding(page);
  await openAuraTab(page);
}

export async function openSampleFamilyChat(page: Page) {
  await startWithSampleFamily(page);
  await openAuraTab(page);
}

export async function askAura(page: Page, question: string) {
  await getField(page, 'Your question').fill(question);
  await getButton(page, 'Send').click();
  await expect(getField(page, 'Your question')).toHaveValue('');
}

export async function pickCabinetLabel(page: Page, itemName: string) {
  await getButton(page, /Pick (a|another) medicine$/).click();
  await getButton(page, `Ask about ${itemName}`).click();
}

/** Returns `on` or `off`, as the dictation stand-in reports it. */
export function getMicrophoneState(page: Page) {
  return page.evaluate(() => localStorage.getItem('dev.microphone'));
}

/** Holds back the request for `question`. Returns the function that lets it through. */
export async function holdQuestion(page: Page, question: string) {
  let releaseRequest!: () => void;
  const released = new Promise<void>((resolve) => (releaseRequest = resolve));
  await page.route(ANSWERS_ROUTE, async (route) => {
    if (route.request().postDataJSON().question === question) await released;
    await route.fallback();
  });
  return releaseRequest;
}

/** Answers the next question as a server under load does. */
export async function refuseNextQuestion(page: Page, status: number, code: string) {
  const headers = { 'Retry-After': '30', 'Access-Control-Expose-Headers': 'Retry-After' };
  await page.route(ANSWERS_ROUTE, (route) => route.fulfill({ status, headers, json: { code } }), {
    times: 1,
  });
}

export function getWaitingBubble(page: Page) {
  return page.getByRole('progressbar', { name: 'Aura is looking it up' });
}
