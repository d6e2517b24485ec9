import { selectEventAt, updateEvents } from '@/db/doseEventRepository';
import { selectAllItemIds } from '@/db/itemRepository';
import { selectReminderSettings, updateReminderSettings } from '@/db/reminderSettingsRepository';
import { type DoseEvent, SNOOZE_MS } from '@/domain/doses/doseEvent';
import { getFormatter } from '@/domain/formatter';
import {
  type DoseReference,
  type NotificationResponse,
  parseDoseIdentifier,
  toEntryId,
} from '@/domain/reminders/notification';
import {
  describeOutcome,
  getOutcomeKind,
  type ResponseOutcome,
} from '@/domain/reminders/responseOutcome';
import { MINUTE_MS, parseLocalDateTime } from '@/domain/wallClock';
import { changeDoseState } from '@/services/doses/changeDoseState';
import { type DoseContext, writeDoses } from '@/services/doses/doseContext';
import { refreshEvents } from '@/services/doses/refreshEvents';

import { scheduleNotification } from './applyNotifications';
import { reconcileReminders } from './reconcileReminders';
import type { ReminderServices } from './reminderServices';
import { storeReminderSettings } from './storeReminderSettings';

const REFUSED_SNOOZE_IDENTIFIER = 'refusedSnooze';
/** An action that ran in the background is not reported when the app opens much later. */
const OUTCOME_LIFETIME_MS = MINUTE_MS;

async function findEvent(
  { connection }: DoseContext,
  { entryId, localDateTime }: DoseReference,
): Promise<DoseEvent | undefined> {
  const itemId = (await selectAllItemIds(connection)).find((id) => toEntryId(id) === entryId);
  return itemId ? selectEventAt(connection, itemId, parseLocalDateTime(localDateTime)) : undefined;
}

/** Returns null for a response that was already applied. */
async function applyResponse(
  context: DoseContext,
  reference: DoseReference,
  response: NotificationResponse,
): Promise<ResponseOutcome | null> {
  const { connection, now } = context;
  // A push can be for a dose whose event is not stored yet.
  await refreshEvents(context);
  const event = await findEvent(context, reference);
  const responseKey = `${response.action} ${response.deliveryTimestamp}`;
  if (event?.responseKeys.includes(responseKey)) return null;

  const kind = getOutcomeKind(event, response.action, now);
  if (event)
    await updateEvents(connection, [event.id], {
      responseKeys: [...event.responseKeys, responseKey],
    });
  if (event && kind === 'taken')
    await changeDoseState(context, event, { state: 'taken', actedAt: now.instant });
  if (event && kind === 'snoozed') {
    await updateEvents(connection, [event.id], {
      state: 'notYet',
      snoozeCount: event.snoozeCount + 1,
      snoozedUntil: new Date(+now.instant + SNOOZE_MS),
    });
  }

  const dose = event
    ? {
        id: event.id,
        profileId: event.profileId,
        itemName: event.itemName,
        date: event.date,
        time: event.time,
      }
    : null;
  const lastOutcome = { kind, dose, timestamp: +now.instant };
  await updateReminderSettings(connection, { lastOutcome });
  return lastOutcome;
}

/** The user expects another reminder, and on Android no screen is open to say that none will come. */
function announceRefusedSnooze(
  services: ReminderServices,
  outcome: ResponseOutcome,
): Promise<void> {
  const formatter = getFormatter(services.clock.getDisplayPreferences());
  return scheduleNotification(services, {
    identifier: REFUSED_SNOOZE_IDENTIFIER,
    title: 'No more reminders for this dose',
    body: describeOutcome(outcome, formatter) ?? '',
    triggerAt: services.clock.getNow(),
  });
}

/** Applies a tap on a notification. The same response can arrive several times and counts once. */
export async function handleResponse(
  services: ReminderServices,
  response: NotificationResponse,
): Promise<void> {
  const reference = parseDoseIdentifier(response.identifier);
  const outcome =
    reference &&
    (await writeDoses(services, (context) => applyResponse(context, reference, response)));
  // Android leaves a notification on screen after one of its buttons is tapped.
  if (outcome || !reference) await services.notifications.dismiss(response.identifier);

  const isRefused = outcome?.kind === 'missed' || outcome?.kind === 'snoozeLimitReached';
  if (isRefused && response.action === 'notYet') await announceRefusedSnooze(services, outcome);
  await reconcileReminders(services, 'clock');
}

/** Returns what the latest tap on a reminder did. Show it once, then call `clearResponseOutcome`. */
export async function loadResponseOutcome({
  clock,
  database,
}: ReminderServices): Promise<ResponseOutcome | null> {
  const { lastOutcome } = await database.read(selectReminderSettings);
  const isRecent = lastOutcome && +clock.getNow() - lastOutcome.timestamp < OUTCOME_LIFETIME_MS;
  return isRecent ? lastOutcome : null;
}

export function clearResponseOutcome(services: ReminderServices): Promise<void> {
  return storeReminderSettings(services, { lastOutcome: null });
}
