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
