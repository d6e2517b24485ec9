import type { Page } from '@playwright/test';

import type { Identification } from '@/services/api';

import { getButton } from './appSteps';

/** Selects Label mode, takes a photo and stops at its preview. */
export async function takeLabelPhoto(page: Page) {
  await page.getByRole('radio', { name: 'Label' }).click();
  // The fake camera's first frames are blank.
  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0.5);
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use this photo').waitFor();
}

export async function chooseLibraryPhoto(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Answers every photo lookup with the result of a search for ibuprofen, changed by `overrides`. */
export async function overridePhotoResult(page: Page, overrides: Partial<Identification>) {
  await page.route('**/v1/identifications/photo', async (route) => {
    const url = route
      .request()
      .url()
      .replace(/photo$/, 'name');
    const response = await page.request.post(url, { data: { query: 'ibuprofen' } });
    await route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { ...(await response.json()), ...overrides },
    });
  });
}

/** Leaves matching API requests unanswered, to keep a loading state on screen. */
export async function stallRequests(page: Page, pathPattern: string) {
  await page.route(`**/v1/${pathPattern}`, () => undefined);
}
