import { expect, type Locator, type Page } from '@playwright/test';

export function getToast(page: Page, message: string | RegExp) {
  return page.getByRole('status').getByText(message);
}

/** Closes a toast that has appeared. Unlike `click`, it passes if the toast has just timed out. */
export async function closeToast(toast: Locator) {
  await toast.evaluateAll((elements: HTMLElement[]) => elements[0]?.click());
  await expect(toast).toBeHidden();
}

export async function dismissToast(page: Page, message: string | RegExp) {
  const toast = getToast(page, message);
  await toast.waitFor();
  await closeToast(toast);
}
