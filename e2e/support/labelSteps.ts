import { expect, type Page } from '@playwright/test';

import type { Identification } from '@/services/api';

import { getButton, getField, openTab } from './appSteps';
import { openCabinet, saveEditor } from './itemSteps';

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

/** From a tab, adds a sample product as an as-needed item. Ends on the Cabinet. */
export async function addSampleItem(page: Page, name: string) {
  await openSampleLabel(page, name);
  await getButton(page, 'Add to Cabinet').click();
  await saveEditor(page, { isAsNeeded: true });
  await openCabinet(page);
}

/** The sample records fill no more than one page, so this repeats a search's first row. */
export async function serveLongList(page: Page, overrides: Partial<Identification>) {
  const pageSize = 20;
  await page.route('**/v1/identifications/name', async (route) => {
    const { offset, ...request } = route.request().postDataJSON();
    const response = await route.fetch({ postData: request });
    const result: Identification = { ...(await response.json()), ...overrides };
    const candidates = Array.from({ length: result.total ?? 0 }, (_, index) => ({
      ...result.candidates[0],
      maker: `Maker ${index + 1}`,
    })).slice(offset, offset + pageSize);
    await route.fulfill({ response, json: { ...result, candidates } });
  });
}
