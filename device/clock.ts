import { getCalendars, getLocales } from 'expo-localization';

import type { DisplayPreferences } from '@/domain/formatter';

export interface Clock {
  getNow(): Date;
  getTimeZone(): string;
  getDisplayPreferences(): DisplayPreferences;
}

// The JavaScript engine can keep its start-up zone after a flight, so ask the OS every time.
const getTimeZone = () =>
  getCalendars()[0].timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const deviceClock: Clock = {
  getNow: () => new Date(),
  getTimeZone,
  getDisplayPreferences: () => ({
    locale: getLocales()[0].languageTag,
    uses24HourClock: getCalendars()[0].uses24hourClock,
    timeZone: getTimeZone(),
  }),
};
