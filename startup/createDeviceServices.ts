import { randomUUID } from 'expo-crypto';

import { openDatabase } from '@/db/database';
import { openExpoSqliteDriver } from '@/db/expoSqliteDriver';
import { unavailableBilling } from '@/device/billing';
import { deviceClock } from '@/device/clock';
import { DeviceDateTimePicker } from '@/device/dateTimePicker';
import { deviceDictation } from '@/device/dictation';
import { deviceFiles } from '@/device/files';
import { createHealthSource } from '@/device/health/createHealthSource';
import { deviceLinks } from '@/device/links';
import { deviceNetwork } from '@/device/network';
import { devicePhotos } from '@/device/photos';
import { createReminderDevices } from '@/device/reminders/createReminderDevices';
import { createApiClient } from '@/services/apiClient';
import type { Services } from '@/services/services';

export async function createDeviceServices(serverUrl: string): Promise<Services> {
  return {
    ...createReminderDevices(),
    api: createApiClient(serverUrl),
    billing: unavailableBilling,
    clock: deviceClock,
    createId: randomUUID,
    database: await openDatabase(await openExpoSqliteDriver()),
    DateTimePicker: DeviceDateTimePicker,
    dictation: deviceDictation,
    files: deviceFiles,
    health: createHealthSource(),
    links: deviceLinks,
    network: deviceNetwork,
    photos: devicePhotos,
  };
}
