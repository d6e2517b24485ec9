import { expect, type Page } from '@playwright/test';

import { getButton, getField, getText, openTab } from './appSteps';
import { closeToast, getToast } from './toastSteps';

export interface ItemEntry {
  /** Omit it to keep the name that a label filled in. */
  name?: string;
  dose?: string;
  /** HH:mm, in ascending order. The editor starts with 08:00. */
  times?: string[];
  /** The length of a course that starts today. */
  courseDays?: 5 | 7 | 10;
  doseCount?: number;
  isAsNeeded?: boolean;
  supplyCount?: number;
  /** The answer to the first-reminder question. It defaults to false: only on this phone. */
  hasServerReminders?: boolean;
}

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).filter({ visible: true });
}

export function getItemCard(page: Page, name: string) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }), visible: true });
}

/** Completes the open picker with an HH:mm time or a YYYY-MM-DD date. */
export async function pickValue(page: Page, value: string) {
  await page.getByLabel(value.includes(':') ? 'Time' : 'Date', { exact: true }).fill(value);
  await getButton(page, 'Done').last().click();
}

async function setTimes(page: Page, times: string[]) {
  const timeButtons = getButton(page, /^Change \d/);
  for (let count = await timeButtons.count(); count < times.length; count += 1) {
    await getButton(page, 'More times a day').click();
  }
  // The editor sorts its times, so each one is found by the name that it had at the start.
  const initialNames = await timeButtons.evaluateAll((buttons) =>
    buttons.map((button) => button.ariaLabel!),
  );
  for (const [index, time] of times.entries()) {
    await getButton(page, initialNames[index]).first().click();
    await pickValue(page, time);
  }
}

export async function fillEditor(page: Page, entry: ItemEntry) {
  await expect(getField(page, 'Dose')).toBeVisible();
  if (entry.name) await getField(page, 'Name').fill(entry.name);
  if (entry.dose) await getField(page, 'Dose').fill(entry.dose);
  if (entry.times) await setTimes(page, entry.times);
  if (entry.isAsNeeded) await getRadio(page, 'As needed').click();
  if (entry.courseDays) {
    await getRadio(page, 'Until a date').click();
    await getButton(page, `${entry.courseDays} days`).click();
  }
  if (entry.doseCount) {
    await getRadio(page, 'Dose count').click();
    await getField(page, 'Number of doses').fill(String(entry.doseCount));
  }
  if (entry.supplyCount !== undefined) {
    await getField(page, 'Doses left').fill(String(entry.supplyCount));
  }
}

/** Answers the first-reminder question if it comes, and dismisses the toast that follows a save. */
export async function finishSaving(page: Page, { hasServerReminders }: ItemEntry = {}) {
  const answer = getButton(
    page,
    hasServerReminders ? 'Use phone and server' : 'Only on this phone',
  );
  const toast = getToast(page, /^(Added|Saved) /);
  await expect(answer.or(toast)).toBeVisible();
  if (await answer.isVisible()) {
    await answer.click();
    await toast.waitFor();
  }
  await closeToast(toast);
}

/** Fills in the open editor and saves. */
export async function saveEditor(page: Page, entry: ItemEntry = {}) {
  await fillEditor(page, entry);
  await getButton(page, 'Save').click();
  await finishSaving(page, entry);
}

export async function openCabinet(page: Page) {
  await openTab(page, 'Cabinet');
  await expect(getText(page, /^(Safety check|.+’s Cabinet is empty)$/)).toBeVisible();
}

export async function openNewItem(page: Page) {
  await openCabinet(page);
  await getButton(page, 'Add a medicine').last().click();
  await getButton(page, 'Add by hand').last().click();
}

/** From a tab, adds an item by hand to the active profile. Ends on the Cabinet. */
export async function addItem(page: Page, entry: ItemEntry & { name: string }) {
  await openNewItem(page);
  await saveEditor(page, entry);
}

/** Drags an item's card to the left with a finger, which uncovers its Delete button. */
export async function swipeItem(page: Page, name: string) {
  const card = getItemCard(page, name);
  await card.scrollIntoViewIfNeeded();
  const box = (await card.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let distance = 0; distance <= 160; distance += 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: box.x + box.width - 40 - distance, y: box.y + 30 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(getButton(page, `Delete ${name}`)).toBeVisible();
}
