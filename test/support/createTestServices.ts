import { randomUUID } from 'node:crypto';

import { openDatabase } from '@/db/database';
import { createBillingStandIn } from '@/dev/standIns/billing';
import { createDictationStandIn } from '@/dev/standIns/dictation';
import { createHealthStandIn } from '@/dev/standIns/health';
import { createReminderStandIns } from '@/dev/standIns/reminders/createReminderStandIns';
import type { Services } from '@/services/services';

import { createFakeApi } from './fakeApi';
import { openSqlJsDriver } from './sqlJsDriver';

/** Starts on Monday 2027-06-07 at 07:00 in New York. */
export function createTestClock(initialInstant = '2027-06-07T07:00:00-04:00') {
  let now = new Date(initialInstant);
  let timeZone = 'America/New_York';
  return {
    getNow: () => now,
    getTimeZone: () => timeZone,
    getDisplayPreferences: () => ({ locale: 'en-US', uses24HourClock: false, timeZone }),
    setNow: (instant: Date | string) => void (now = new Date(instant)),
    setTimeZone: (newTimeZone: string) => void (timeZone = newTimeZone),
  };
}

function createTestNetwork() {
  let isOnline = true;
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    getIsOnline: async () => isOnline,
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setIsOnline(value: boolean) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/** Services on an empty in-memory database. `server` sets the API's responses. */
export async function createTestServices<Overrides extends Partial<Services>>(
  overrides?: Overrides,
) {
  const clock = createTestClock();
  const { api, server } = createFakeApi();
  return {
    ...createReminderStandIns(overrides?.clock ?? clock),
    api,
    server,
    billing: createBillingStandIn(clock),
    clock,
    createId: randomUUID,
    database: await openDatabase(await openSqlJsDriver()),
    DateTimePicker: () => null,
    dictation: createDictationStandIn(),
    files: {},
    health: createHealthStandIn(),
    links: { openUrl: jest.fn(), openSettings: jest.fn() },
    network: createTestNetwork(),
    photos: {},
    ...overrides,
  };
}
