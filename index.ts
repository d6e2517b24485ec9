import { createDeviceServices } from '@/startup/createDeviceServices';
import { parseServerUrl } from '@/startup/parseServerUrl';
import { registerReminderTasks } from '@/startup/registerReminderTasks';
import { startApp } from '@/startup/startApp';

const serverUrl = parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);

registerReminderTasks(startApp(() => createDeviceServices(serverUrl)));
