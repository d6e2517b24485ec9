import type { ReminderStatus } from '@/services/reminders/reminderSettings';

interface ReminderSummary {
  text: string;
  needsAttention: boolean;
}

/** The state on the Reminders row. A problem that silences the phone comes before the server's. */
export function summarizeReminders(status: ReminderStatus): ReminderSummary {
  const { permission, hasReminderItems, hasSchedulingFailed, serverStatus } = status;
  const warn = (text: string) => ({ text, needsAttention: true });

  if (hasReminderItems && permission !== 'granted') return warn('Notifications are off');
  if (hasSchedulingFailed) return warn('Some could not be set');
  if (serverStatus === 'deletionPending') return warn('Server deletion pending');
  if (!hasReminderItems) return { text: 'None set yet', needsAttention: false };
  if (serverStatus === 'updatePending') return warn('Server update pending');
  return {
    text: serverStatus === 'synced' ? 'On' : 'On, from this phone only',
    needsAttention: false,
  };
}
