import { summarizeReminders } from '@/components/settings/reminderSummary';
import type { ReminderStatus } from '@/services/reminders/reminderSettings';

const WORKING_STATUS = {
  permission: 'granted',
  hasReminderItems: true,
  hasSchedulingFailed: false,
  serverStatus: 'synced',
} as ReminderStatus;

test.each<[Partial<ReminderStatus>, string, boolean]>([
  [{}, 'On', false],
  [{ serverStatus: 'deleted' }, 'On, from this phone only', false],
  [{ hasReminderItems: false, permission: 'undetermined' }, 'None set yet', false],
  [{ permission: 'denied', serverStatus: 'updatePending' }, 'Notifications are off', true],
  [{ hasSchedulingFailed: true }, 'Some could not be set', true],
  [{ hasReminderItems: false, serverStatus: 'deletionPending' }, 'Server deletion pending', true],
])('%j reads "%s"', (changes, text, needsAttention) => {
  expect(summarizeReminders({ ...WORKING_STATUS, ...changes })).toEqual({ text, needsAttention });
});
