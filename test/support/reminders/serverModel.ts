import {
  addDays,
  countDaysBetween,
  getDayOfWeek,
  parseLocalDateTime,
  toInstant,
  toLocalDateTime,
  toWallClock,
} from '@/domain/wallClock';
import type { RegistrationEntry, ReminderRegistration } from '@/services/api';
import type { createFakeApi } from '@/test/support/fakeApi';

export const PUT_ROUTE = 'PUT /v1/reminder-registration';
export const DELETE_ROUTE = 'DELETE /v1/reminder-registration';

export interface Push {
  identifier: string;
  timestamp: number;
}

function isPushed(entry: RegistrationEntry, date: string, time: string) {
  const localDateTime = toLocalDateTime({ date, time });
  const dayCount = countDaysBetween(parseLocalDateTime(entry.pushStartAt).date, date);
  return (
    localDateTime >= entry.pushStartAt &&
    localDateTime <= (entry.pushEndAt ?? localDateTime) &&
    date <= (entry.courseEnd ?? date) &&
    entry.daysOfWeek.includes(getDayOfWeek(date)) &&
    dayCount % (entry.intervalDays ?? 1) === 0
  );
}

/** The server's contract: it stores one registration and pushes each of its times once. */
export function createServerModel(server: ReturnType<typeof createFakeApi>['server']) {
  let registration: ReminderRegistration | null = null;

  const model = {
    getRegistration: () => registration,
    start() {
      server.setHandler(PUT_ROUTE, ({ body }) => {
        registration = body as ReminderRegistration;
        return { status: 204 };
      });
      server.setHandler(DELETE_ROUTE, () => {
        registration = null;
        return { status: 204 };
      });
    },
    /** Requests fail as if there were no network. Pushes continue. */
    stop() {
      server.removeHandler(PUT_ROUTE);
      server.removeHandler(DELETE_ROUTE);
    },
    /** Returns the pushes sent after `start`, up to and including `end`. */
    listPushes(start: Date, end: Date): Push[] {
      if (!registration) return [];
      const { items, timeZone } = registration;
      const pushes: Push[] = [];
      const lastDate = toWallClock(end, timeZone).date;
      for (
        let date = toWallClock(start, timeZone).date;
        date <= lastDate;
        date = addDays(date, 1)
      ) {
        for (const entry of items) {
          for (const time of entry.times.filter((candidate) => isPushed(entry, date, candidate))) {
            const timestamp = +toInstant({ date, time }, timeZone);
            const identifier = `dose:${entry.entryId}:${date}T${time}`;
            if (timestamp > +start && timestamp <= +end) pushes.push({ identifier, timestamp });
          }
        }
      }
      return pushes;
    },
  };
  model.start();
  return model;
}
