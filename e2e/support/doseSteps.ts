import { expect, type Page } from '@playwright/test';

import { completeOnboarding, getButton, openTab } from './appSteps';
import { addItem, type ItemEntry } from './itemSteps';

/** Item A of the reminder cases. */
export const TWICE_DAILY_ITEM = { name: 'Metformin', dose: '1 tablet', times: ['08:00', '20:00'] };

/** Creates the profile Sam with `items` and ends on Today. */
export async function startWithItems(page: Page, ...items: (ItemEntry & { name: string })[]) {
  await completeOnboarding(page);
  for (const item of items) await addItem(page, item);
  await openTab(page, 'Today');
  // A covered tab shows its earlier content until it has reloaded.
  await expect(
    getNextDoseCard(page)
      .or(getButton(page, /^Log dose/))
      .first(),
  ).toBeVisible();
}

/** Moves the clock to HH:mm in New York, on the first Monday unless `date` is given. */
export async function advanceClock(page: Page, time: string, date = '2027-06-07') {
  const now = await page.evaluate(() => Date.now());
  await page.clock.fastForward(Date.parse(`${date}T${time}:00-04:00`) - now);
}

export function getNextDoseCard(page: Page) {
  return page.getByRole('region', { name: 'Next dose' });
}

/** `summary` is a row's accessible name, such as "Metformin, 8:00 AM, Taken". */
export function getDoseRow(page: Page, summary: string) {
  return getButton(page, summary);
}

export function getHistoryDay(page: Page, dayName: string) {
  return page.getByRole('region', { name: dayName, exact: true });
}

export function getNotification(page: Page, title: string) {
  return page.getByRole('group', { name: `Notification: ${title}` });
}

/** Waits until the stand-in holds a reminder for the coming hour, which a clock jump would outrun. */
export async function waitForScheduledReminder(page: Page) {
  await page.waitForFunction(() => {
    const { pending } = JSON.parse(localStorage.getItem('dev.notifications') ?? '{"pending":[]}');
    return pending.some(
      ({ timestamp }: { timestamp: number }) => timestamp - Date.now() <= 3_600_000,
    );
  });
}

export async function answerNotification(page: Page, title: string, action: string | RegExp) {
  await getNotification(page, title).getByRole('button', { name: action }).click();
  await expect(getNotification(page, title)).toBeHidden();
}

/** Makes the browser report another zone, and opens the app again. */
export async function changeTimeZone(page: Page, timeZone: string) {
  await page.addInitScript((newTimeZone) => {
    const { DateTimeFormat } = Intl;
    Intl.DateTimeFormat = function (locale?: string, options?: Intl.DateTimeFormatOptions) {
      return new DateTimeFormat(locale, { timeZone: newTimeZone, ...options });
    } as typeof DateTimeFormat;
  }, timeZone);
  await page.reload();
}

/** From now on, every statement on the dose table fails, as on damaged storage. */
export async function breakDoseStorage(page: Page) {
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message: { data?: { source?: string } }) {
      if (message.data?.source?.includes('dose_events')) message.data.source = 'invalid';
      postMessage.call(this, message);
    };
  });
}
