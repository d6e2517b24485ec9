import type { Services } from '@/services/services';
import { createDeviceServices } from '@/startup/createDeviceServices';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getScenario } from './scenario';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import { createBillingStandIn } from './standIns/billing';
import { createDictationStandIn } from './standIns/dictation';
import { browserFiles } from './standIns/files';
import { createHealthStandIn } from './standIns/health';
import { browserLinks } from './standIns/links';
import { browserPhotos } from './standIns/photos';
import { createReminderStandIns } from './standIns/reminders/createReminderStandIns';

const DEFAULT_SERVER_PORT = '8000';

/** The server runs on the computer that served the bundle, so a phone finds it unaided. */
async function getServerUrl(): Promise<string> {
  const hostname =
    Platform.OS === 'web'
      ? window.location.hostname
      : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
  const port = (await getScenario('serverPort')) ?? Constants.expoConfig?.extra?.serverPort;
  return `http://${hostname}:${port ?? DEFAULT_SERVER_PORT}`;
}

export async function createDevServices(): Promise<Services> {
  const deviceServices = await createDeviceServices(await getServerUrl());
  const services = {
    ...deviceServices,
    billing: createBillingStandIn(deviceServices.clock),
    health: createHealthStandIn(),
  };
  if (Platform.OS !== 'web') return services;
  return {
    ...services,
    ...createReminderStandIns(services.clock),
    DateTimePicker: BrowserDateTimePicker,
    dictation: createDictationStandIn(),
    files: browserFiles,
    links: browserLinks,
    photos: browserPhotos,
  };
}
