import { selectReminderSettings, updateReminderSettings } from '@/db/reminderSettingsRepository';
import type { Handover } from '@/domain/reminders/doseWindow';
import { toEntryId } from '@/domain/reminders/notification';
import type { SyncFailure } from '@/domain/reminders/reminderSettings';
import { toLocalDateTime } from '@/domain/wallClock';
import {
  deleteReminderRegistration,
  putReminderRegistration,
  type ReminderRegistration,
} from '@/services/api';
import { ApiError } from '@/services/apiClient';

import { getReminderRuntime } from './reminderRuntime';
import type { ReminderServices } from './reminderServices';
import { storeReminderSettings } from './storeReminderSettings';

type PushAddress = Pick<ReminderRegistration, 'deviceAddress' | 'platform'>;
type RegistrationContent = Pick<ReminderRegistration, 'timeZone' | 'items'>;

const FAILURES_BY_CODE: Partial<Record<string, SyncFailure>> = {
  addressInUse: 'refused',
  invalidRequest: 'refused',
  offline: 'offline',
  pushUnavailable: 'pushUnavailable',
};

/** Returns the JSON that the server should hold, or null when the phone covers every dose. */
export function serializeRegistration(handovers: Handover[], timeZone: string): string | null {
  if (handovers.length === 0) return null;
  const items = handovers.map(({ item, firstDose, lastDose }) => ({
    entryId: toEntryId(item.id),
    itemName: item.name,
    times: item.times,
    daysOfWeek: item.daysOfWeek,
    courseEnd: item.courseEnd,
    intervalDays: item.intervalDays,
    pushStartAt: toLocalDateTime(firstDose),
    pushEndAt: lastDose && toLocalDateTime(lastDose),
  }));
  return JSON.stringify({ timeZone, items } satisfies RegistrationContent);
}

async function getOrCreateSecret({
  createId,
  registrationSecretStore,
}: ReminderServices): Promise<string> {
  const storedSecret = await registrationSecretStore.getSecret();
  if (storedSecret) return storedSecret;
  const secret = `${createId()}${createId()}`.replace(/-/g, '');
  await registrationSecretStore.setSecret(secret);
  return secret;
}

function toSyncFailure(error: unknown): SyncFailure {
  return (error instanceof ApiError && FAILURES_BY_CODE[error.code]) || 'serverError';
}

/** Stores that a request is starting, unless the user has switched the server off meanwhile. */
function beginUpload({ database }: ReminderServices): Promise<boolean> {
  return database.write(async (connection) => {
    if ((await selectReminderSettings(connection)).serverReminders !== 'on') return false;
    // The server can apply a request whose response is then lost.
    await updateReminderSettings(connection, { confirmedRegistration: null, mayBeOnServer: true });
    return true;
  });
}

function confirmUpload({ database }: ReminderServices, registration: string): Promise<void> {
  return database.write(async (connection) => {
    const isOn = (await selectReminderSettings(connection)).serverReminders === 'on';
    await updateReminderSettings(connection, {
      confirmedRegistration: isOn ? registration : null,
      syncFailure: null,
    });
  });
}

async function putRegistration(
  services: ReminderServices,
  address: PushAddress,
  registration: string,
): Promise<void> {
  const auth = await getOrCreateSecret(services);
  const body = { ...address, ...(JSON.parse(registration) as RegistrationContent) };
  await putReminderRegistration({ client: services.api, auth, body, throwOnError: true });
  getReminderRuntime(services).uploadedAddress = address.deviceAddress;
}

async function uploadRegistration(services: ReminderServices, registration: string): Promise<void> {
  const address = await services.notifications.getPushAddress().catch(() => null);
  if (!address) return storeReminderSettings(services, { syncFailure: 'noPushAddress' });
  if (!(await beginUpload(services))) return;
  await putRegistration(services, address, registration);
  await confirmUpload(services, registration);
}

/** The OS can replace the push token while the confirmed `registration` stays the same. */
async function updateAddress(services: ReminderServices, registration: string): Promise<void> {
  if (!(await services.network.getIsOnline())) return;
  const address = await services.notifications.getPushAddress();
  if (address.deviceAddress === getReminderRuntime(services).uploadedAddress) return;
  await putRegistration(services, address, registration);
}

async function removeRegistration(services: ReminderServices): Promise<void> {
  await storeReminderSettings(services, { confirmedRegistration: null });
  const auth = await getOrCreateSecret(services);
  await deleteReminderRegistration({ client: services.api, auth, throwOnError: true });
  const deletionConfirmedAt = services.clock.getNow();
  await storeReminderSettings(services, {
    mayBeOnServer: false,
    syncFailure: null,
    deletionConfirmedAt,
  });
}

/**
 * Makes the server hold the planned registration, or nothing. A failure is stored in the settings,
 * not thrown. A refused registration and the push address are checked only when `isResuming`.
 */
export function syncRegistration(services: ReminderServices, isResuming: boolean): Promise<void> {
  return getReminderRuntime(services).serverMutex.runExclusive(async () => {
    const settings = await services.database.read(selectReminderSettings);
    const {
      plannedRegistration: planned,
      confirmedRegistration,
      mayBeOnServer,
      syncFailure,
    } = settings;
    if (planned === null && !mayBeOnServer) return;
    if (planned !== null && planned === confirmedRegistration) {
      // A failure leaves the confirmed registration in force, and the next resume tries again.
      if (isResuming) await updateAddress(services, planned).catch(() => undefined);
      return;
    }
    const isRefused = syncFailure === 'pushUnavailable' || syncFailure === 'refused';
    if (planned !== null && isRefused && !isResuming) return;
    if (!(await services.network.getIsOnline()))
      return storeReminderSettings(services, { syncFailure: 'offline' });

    try {
      await (planned === null
        ? removeRegistration(services)
        : uploadRegistration(services, planned));
    } catch (error) {
      await storeReminderSettings(services, { syncFailure: toSyncFailure(error) });
    }
  });
}
