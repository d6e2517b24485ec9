import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { loadReminderStatus, type ReminderStatus } from '@/services/reminders/reminderSettings';

export function useReminderStatus(): UseQueryResult<ReminderStatus> {
  return useDatabaseQuery(['reminderStatus'], loadReminderStatus);
}
