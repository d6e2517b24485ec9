import '@expo/metro-runtime';

import { registerReminderTasks } from '@/startup/registerReminderTasks';
import { startApp } from '@/startup/startApp';
import { Platform } from 'react-native';

import { DevFrame } from './DevFrame';
import { createDevServices } from './createDevServices';

const getServices = startApp(createDevServices, DevFrame);
if (Platform.OS !== 'web') registerReminderTasks(getServices);
