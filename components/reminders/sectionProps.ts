import type { ReminderActions } from '@/hooks/reminders/useReminderActions';
import type { ReminderStatus } from '@/services/reminders/reminderSettings';

export interface SectionProps {
  status: ReminderStatus;
  actions: ReminderActions;
}
