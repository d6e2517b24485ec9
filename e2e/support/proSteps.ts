import type { Page } from '@playwright/test';

import { completeOnboarding } from './appSteps';

export const FUTURE_END = '2027-07-07T12:00:00Z';
export const PAST_END = '2027-05-07T12:00:00Z';

export async function openAfterOnboarding(page: Page, path: '/paywall' | '/health-week') {
  await completeOnboarding(page);
  await page.goto(path);
}

export function getChart(page: Page, title: string) {
  return page.getByRole('img', { name: new RegExp(`^${title} chart`) });
}
