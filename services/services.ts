import type { Database } from '@/db/database';
import type { Billing } from '@/device/billing';
import type { Clock } from '@/device/clock';
import type { DateTimePickerComponent } from '@/device/dateTimePicker';
import type { Dictation } from '@/device/dictation';
import type { Files } from '@/device/files';
import type { HealthSource } from '@/device/health/healthSource';
import type { Links } from '@/device/links';
import type { Network } from '@/device/network';
import type { Photos } from '@/device/photos';
import type { ReminderDevices } from '@/device/reminders/reminderDevices';

import type { ApiClient } from './apiClient';

/** Everything outside the JavaScript process. Each entry point builds its own. */
export interface Services extends ReminderDevices {
  api: ApiClient;
  billing: Billing;
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
  database: Database;
  DateTimePicker: DateTimePickerComponent;
  dictation: Dictation;
  files: Files;
  health: HealthSource;
  links: Links;
  network: Network;
  photos: Photos;
}
