import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerReminderTasks } from '@/startup/registerReminderTasks';
import { startApp } from '@/startup/startApp';

import { createDevServices } from './createDevServices';
import { DevFrame } from './DevFrame';

const getServices = startApp(createDevServices, DevFrame);
if (Platform.OS !== 'web') registerReminderTasks(getServices);
