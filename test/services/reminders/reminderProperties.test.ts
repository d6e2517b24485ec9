import fc from 'fast-check';

import { selectActiveItems } from '@/db/itemRepository';
import { type DoseEvent, isAnswered, isOpen } from '@/domain/doses/doseEvent';
import { groupBy } from '@/domain/groupBy';
import type { Item } from '@/domain/items/item';
import { MAX_PENDING_NOTIFICATIONS, toDoseIdentifier } from '@/domain/reminders/notification';
import { OPEN_APP_IDENTIFIER } from '@/domain/reminders/reminderPlan';
import {
  addDays,
  countDaysBetween,
  DAY_MS,
  getDayOfWeek,
  MINUTE_MS,
  toInstant,
  toLocalDateTime,
  toWallClock,
} from '@/domain/wallClock';
import { loadReminderStatus } from '@/services/reminders/reminderSettings';
import { createPhone, type Phone } from '@/test/support/reminders/createPhone';
import { runStep, saveChoice } from '@/test/support/reminders/runStep';
import { scenarios } from '@/test/support/reminders/simulationSteps';

const DURATION_MS = 60 * DAY_MS;

const getIdentifier = (event: DoseEvent) => toDoseIdentifier(event.itemId, toLocalDateTime(event));

/** The schedule rules, written independently of the code under test. */
function isDoseDay(item: Item, date: string) {
  if (date < (item.courseStart ?? date) || date > (item.courseEnd ?? date)) return false;
  if (item.intervalDays) return countDaysBetween(item.courseStart!, date) % item.intervalDays === 0;
  return item.daysOfWeek.includes(getDayOfWeek(date));
}

/** Each coming day has as many events as the schedule has times, whatever was edited or answered. */
async function checkOneEventPerDose(phone: Phone) {
  const { clock, database } = phone.services;
  const today = toWallClock(clock.getNow(), clock.getTimeZone()).date;
  const eventsByItem = groupBy(await phone.listEvents(), ({ itemId }) => itemId);

  for (const item of await database.read(selectActiveItems)) {
    const events = eventsByItem.get(item.id) ?? [];
    if (item.courseDoseCount !== null) {
      const takenCount = events.filter(
        ({ state, date }) => state === 'taken' && date >= item.courseStart!,
      ).length;
      expect(events.filter(isOpen).length).toBeLessThanOrEqual(
        Math.max(0, item.courseDoseCount - takenCount),
      );
      continue;
    }
    for (let date = addDays(today, 1); date <= addDays(today, 13); date = addDays(date, 1)) {
      if (date <= item.scheduledFrom.slice(0, 10)) continue;
      const timeCount = (date === item.courseEnd && item.lastDayDoseCount) || item.times.length;
      const doseCount = isDoseDay(item, date) ? Math.min(timeCount, item.times.length) : 0;
      const dayEvents = events.filter((event) => event.date === date);
      const answeredCount = dayEvents.filter(isAnswered).length;
      expect([date, dayEvents.length]).toEqual([date, Math.max(doseCount, answeredCount)]);
    }
  }
}

/** Lets time pass with the app closed, then checks every alert of that period. */
async function checkAlertsUntil(phone: Phone, end: Date) {
  const { clock, database, notifications } = phone.services;
  const start = clock.getNow();
  const isSynced = (await loadReminderStatus(phone.services)).serverStatus === 'synced';
  const items = await database.read(selectActiveItems);
  const remindedIds = new Set(items.filter(({ remindersOn }) => remindersOn).map(({ id }) => id));
  const eventsBefore = new Map(
    (await phone.listEvents()).map((event) => [getIdentifier(event), event]),
  );
  const earlierAlerts = new Set(phone.listAlerts());
  const pendingIdentifiers = new Set(
    (await notifications.listPending()).map(({ identifier }) => identifier),
  );

  phone.advanceTo(end);
  const alerts = phone.listAlerts().filter((alert) => !earlierAlerts.has(alert));
  const localAlerts = alerts.filter((alert) => !phone.pushes.includes(alert));
  const alertsByDose = groupBy(alerts, ({ identifier }) => identifier);
  const openAppAt = alertsByDose.get(OPEN_APP_IDENTIFIER)?.[0].timestamp ?? Infinity;

  const answered = (isSynced ? alerts : localAlerts).filter(({ identifier }) => {
    const event = eventsBefore.get(identifier);
    return event && isAnswered(event);
  });
  expect(answered).toEqual([]);
  if (isSynced) expect(openAppAt).toBe(Infinity);

  await phone.openApp();
  const events = (await phone.listEvents()).filter(({ itemId }) => remindedIds.has(itemId));
  const identifiers = new Set([...events.map(getIdentifier), ...eventsBefore.keys()]);
  const unknown = alerts.filter(
    ({ identifier }) => identifier.startsWith('dose:') && !identifiers.has(identifier),
  );
  if (isSynced) expect(unknown).toEqual([]);

  for (const event of events) {
    const identifier = getIdentifier(event);
    const dueAt = +toInstant(event, clock.getTimeZone());
    if (dueAt <= +start || dueAt > +end || isAnswered(event) || event.snoozeCount > 0) continue;
    // Opening the app extends a dose-count course, possibly by a dose in that very minute.
    if (dueAt === +end && !eventsBefore.has(identifier)) continue;
    const alertCount = alertsByDose.get(identifier)?.length ?? 0;

    if (event.zoneChangeEffect === 'postponed') {
      // It was due before a westward move, so it alerts now only if that alert is still pending.
      const expectedCount = pendingIdentifiers.has(identifier) ? 1 : 0;
      if (isSynced) expect([identifier, alertCount]).toEqual([identifier, expectedCount]);
    } else if (isSynced) {
      expect([identifier, alertCount]).toEqual([identifier, 1]);
    } else if (dueAt < openAppAt) {
      expect([identifier, alertCount >= 1]).toEqual([identifier, true]);
    }
  }
}

test('60 days of random use give one event and one first alert per dose', async () => {
  const property = fc.asyncProperty(scenarios, async ({ start, schedules, steps }) => {
    const phone = await createPhone({ now: start });
    const { clock, notifications } = phone.services;
    const endTimestamp = +clock.getNow() + DURATION_MS;
    // The stand-in drops requests over the limit, as iOS does, so count at each attempt.
    let maxPendingCount = 0;
    const schedule = notifications.schedule.bind(notifications);
    notifications.schedule = async (notification) => {
      await schedule(notification);
      maxPendingCount = Math.max(maxPendingCount, (await notifications.listPending()).length);
    };

    for (const choice of schedules) await saveChoice(phone, choice);
    for (const step of steps) {
      if (step.type === 'wait') {
        const end = Math.min(+clock.getNow() + step.minutes * MINUTE_MS, endTimestamp);
        await checkAlertsUntil(phone, new Date(end));
      } else {
        await runStep(phone, step);
      }
      await checkOneEventPerDose(phone);
      if (+clock.getNow() >= endTimestamp) break;
    }
    await checkAlertsUntil(phone, new Date(Math.max(endTimestamp, +clock.getNow())));
    expect(maxPendingCount).toBeLessThan(MAX_PENDING_NOTIFICATIONS);
  });

  await fc.assert(property, {
    seed: Number(process.env.SEED ?? 20270607),
    numRuns: Number(process.env.RUNS ?? 5),
    endOnFailure: true,
  });
}, 900_000);
