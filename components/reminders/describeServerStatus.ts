import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import type { SyncFailure } from '@/domain/reminders/reminderSettings';
import type { ReminderStatus } from '@/services/reminders/reminderSettings';

export interface StatusDescription {
  title: string;
  message: string;
  tone: Tone;
  icon: IconName;
  canRetry?: boolean;
}

const FAILURE_REASONS: Record<SyncFailure, string> = {
  offline: 'The server could not be reached.',
  pushUnavailable: 'The server can’t send notifications.',
  noPushAddress: 'This phone got no notification address.',
  refused: 'The server didn’t accept them.',
  serverError: 'The server had a problem.',
};

function describePending(title: string, outlook: string, failure: SyncFailure | null) {
  const message = `${failure ? FAILURE_REASONS[failure] : 'Waiting for the server.'} ${outlook}`;
  return { title, message, tone: 'warning', icon: 'time-outline', canRetry: true } as const;
}

function describeSynced({ hasReminderItems }: ReminderStatus): StatusDescription {
  if (hasReminderItems) {
    const message = 'The server takes over where this phone’s own reminders end.';
    return { title: 'Up to date', message, tone: 'info', icon: 'cloud-done-outline' };
  }
  const message = 'No medicine has reminders yet.';
  return { title: 'Nothing to send', message, tone: 'neutral', icon: 'cloud-outline' };
}

export function describeServerStatus(status: ReminderStatus): StatusDescription {
  switch (status.serverStatus) {
    case 'synced':
      return describeSynced(status);
    case 'updatePending':
      return describePending(
        'Latest changes not confirmed',
        'This phone still reminds you, and Doseleaf keeps trying.',
        status.syncFailure,
      );
    case 'deletionPending':
      return describePending(
        'Deletion pending',
        'Doseleaf keeps trying until the server confirms.',
        status.syncFailure,
      );
    case 'deleted':
      return {
        title: 'Deleted from the server',
        message: 'The server confirmed it. This phone still reminds you.',
        tone: 'info',
        icon: 'checkmark-circle-outline',
      };
    case 'unavailable':
      return {
        title: 'Server reminders aren’t available',
        message: `${FAILURE_REASONS.pushUnavailable} It stored nothing, and this phone still reminds you.`,
        tone: 'warning',
        icon: 'cloud-offline-outline',
        canRetry: true,
      };
    case 'off':
      return {
        title: 'Nothing is on the server',
        message: 'Open Doseleaf every few days, so that this phone can set your next reminders.',
        tone: 'neutral',
        icon: 'phone-portrait-outline',
      };
  }
}
