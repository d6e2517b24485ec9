import { expect, type Page } from '@playwright/test';

import { getButton, getField, openTab } from './appSteps';

export async function searchByName(page: Page, query: string) {
  await openTab(page, 'Scan');
  await getButton(page, 'Type a name').click();
  await getField(page, 'Name or code').fill(query);
}

/** Returns the search rows of the products whose name is exactly `name`. */
export function getCandidateRows(page: Page, name: string) {
  return getButton(page, new RegExp(`^${name},`));
}

/** From a tab, searches for a sample product and opens the first row with that name. */
export async function openSampleLabel(page: Page, name: string) {
  await searchByName(page, name);
  await getCandidateRows(page, name).first().click();
  await expect(getButton(page, 'Ask Aura')).toBeVisible();
}
