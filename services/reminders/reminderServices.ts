import type { ReminderDevices } from '@/device/reminders/reminderDevices';
import type { DoseServices } from '@/services/doses/doseContext';
import type { Services } from '@/services/services';

export type ReminderServices = DoseServices & ReminderDevices & Pick<Services, 'api' | 'network'>;
