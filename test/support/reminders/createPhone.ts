import { doseEvents } from '@/db/schema/doseEvents';
import { type ItemDetails, NEW_ITEM_DETAILS } from '@/domain/items/item';
import { type NotificationResponse, toDoseIdentifier } from '@/domain/reminders/notification';
import { parseLocalDateTime, toInstant, toLocalDateTime, toWallClock } from '@/domain/wallClock';
import { answerDoses } from '@/services/doses/answerDoses';
import { loadToday } from '@/services/doses/loadToday';
import { saveItem, type SaveItemRequest } from '@/services/items/saveItem';
import { createProfile } from '@/services/profiles/profiles';
import { handleResponse } from '@/services/reminders/handleResponse';
import { reconcileReminders } from '@/services/reminders/reconcileReminders';
import { setServerReminders } from '@/services/reminders/reminderSettings';
import { createTestServices } from '@/test/support/createTestServices';

import { createServerModel, type Push } from './serverModel';

/** Item A of the reminder cases. */
export const ITEM_A = { ...NEW_ITEM_DETAILS, name: 'A', times: ['08:00', '20:00'] };

interface PhoneOptions {
  /** A local date and time. Defaults to Monday 2027-06-07 at 07:00. */
  now?: string;
  timeZone?: string;
  hasServerReminders?: boolean;
}

/** A phone with one profile and notifications permitted. The app runs only during these calls. */
export async function createPhone(options: PhoneOptions = {}) {
  const {
    now = '2027-06-07T07:00',
    timeZone = 'America/New_York',
    hasServerReminders = true,
  } = options;
  const services = await createTestServices();
  const { clock, notifications } = services;
  const server = createServerModel(services.server);
  const pushes: Push[] = [];
  const parseInstant = (local: string) => toInstant(parseLocalDateTime(local), clock.getTimeZone());
  const formatInstant = (timestamp: number) =>
    toLocalDateTime(toWallClock(new Date(timestamp), clock.getTimeZone()));

  clock.setTimeZone(timeZone);
  clock.setNow(parseInstant(now));
  notifications.setPermission('granted');
  const profile = await createProfile(services, { name: 'P' });
  await setServerReminders(services, hasServerReminders);

  const phone = {
    services,
    server,
    profile,
    pushes,
    parseInstant,
    openApp: () => reconcileReminders(services, 'resume'),
    /** What `startReminders` does after a write. */
    reconcileAfterWrite: () => reconcileReminders(services, 'write'),

    /** Moves the clock without running the app. */
    advanceTo(target: string | Date) {
      const end = typeof target === 'string' ? parseInstant(target) : target;
      pushes.push(...server.listPushes(clock.getNow(), end));
      clock.setNow(end);
      notifications.getDeliveries();
    },
    async openAppAt(local: string) {
      phone.advanceTo(local);
      await phone.openApp();
    },

    async saveItem(details: Partial<ItemDetails> = {}, request: Partial<SaveItemRequest> = {}) {
      const result = await saveItem(services, {
        profileId: profile.id,
        details: { ...ITEM_A, ...details },
        ...request,
      });
      if (result.status !== 'saved') throw new Error(`saveItem returned ${result.status}`);
      await phone.reconcileAfterWrite();
      return result.item;
    },

    async listEvents(itemId?: string) {
      const events = await services.database.read((connection) =>
        connection.select().from(doseEvents).orderBy(doseEvents.date, doseEvents.time),
      );
      return events.filter((event) => !itemId || event.itemId === itemId);
    },
    async getEvent(local: string, itemId?: string) {
      const event = (await phone.listEvents(itemId)).find(
        (candidate) => toLocalDateTime(candidate) === local,
      );
      if (!event) throw new Error(`No event at ${local}`);
      return event;
    },
    async listTimesOn(date: string) {
      return (await phone.listEvents())
        .filter((event) => event.date === date)
        .map(({ time }) => time);
    },
    async getNextDoseTime() {
      const [nextDose] = (await loadToday(services, profile.id)).nextDoses;
      return nextDose && toLocalDateTime(nextDose);
    },

    async takeDose(local: string, itemId?: string) {
      const { id } = await phone.getEvent(local, itemId);
      await answerDoses(services, [id], { state: 'taken', isEarlyConfirmed: true });
      await phone.reconcileAfterWrite();
      return id;
    },

    /** Taps the latest alert for a dose, whether local or pushed. */
    async respond(itemId: string, local: string, action: NotificationResponse['action']) {
      const identifier = toDoseIdentifier(itemId, local);
      const alert = phone.listAlerts().findLast((candidate) => candidate.identifier === identifier);
      if (!alert) throw new Error(`No alert for ${local}`);
      await handleResponse(services, { identifier, action, deliveryTimestamp: alert.timestamp });
    },

    /** Local notifications and pushes together, oldest first. */
    listAlerts: (): Push[] =>
      [...notifications.getDeliveries(), ...pushes].sort(
        (first, second) => first.timestamp - second.timestamp,
      ),
    /** Returns the local times of all dose alerts, or of one item's. */
    listAlertTimes(itemId?: string) {
      const prefix = itemId ? toDoseIdentifier(itemId, '') : 'dose:';
      const alerts = phone.listAlerts().filter(({ identifier }) => identifier.startsWith(prefix));
      return alerts.map(({ timestamp }) => formatInstant(timestamp));
    },
  };
  return phone;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
