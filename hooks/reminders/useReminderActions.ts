import { useAction } from '@/hooks/useAction';
import { openAppSettings } from '@/services/openLink';
import {
  deleteServerReminderData,
  openExactAlarmSettings,
  requestNotificationPermission,
  retryServerSync,
  sendTestReminder,
  setLockScreenOn,
  setServerReminders,
  TEST_REMINDER_DELAY_SECONDS,
} from '@/services/reminders/reminderSettings';
import { askConfirmation, showToast } from '@/stores/overlayStore';

const DELETION_MESSAGES = {
  deleted: 'Deleted from the server. This phone still reminds you.',
  deletionPending: 'Not deleted yet. Doseleaf will keep trying.',
  off: 'The server has nothing of yours to delete.',
};

/** The actions of the reminder settings screen. Their results show through `useReminderStatus`. */
export function useReminderActions() {
  return {
    switchServerReminders: useAction(setServerReminders),
    switchLockScreen: useAction(setLockScreenOn),
    retrySync: useAction(retryServerSync),
    requestPermission: useAction(requestNotificationPermission),
    openSystemSettings: useAction(openAppSettings),
    openAlarmSettings: useAction(openExactAlarmSettings),

    sendTest: useAction(async (services) => {
      const permission = await sendTestReminder(services);
      showToast(
        permission === 'granted'
          ? `A test reminder arrives in ${TEST_REMINDER_DELAY_SECONDS} seconds.`
          : 'Not sent. Turn on notifications first.',
      );
    }),

    deleteServerData: useAction(async (services) => {
      const isConfirmed = await askConfirmation({
        title: 'Delete server reminder data?',
        message:
          'This turns off server reminders. Your medicines stay on this phone, and it still reminds you.',
        confirmLabel: 'Delete from the server',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const status = await deleteServerReminderData(services);
      showToast(
        DELETION_MESSAGES[status === 'deleted' || status === 'off' ? status : 'deletionPending'],
      );
    }),
  };
}

export type ReminderActions = ReturnType<typeof useReminderActions>;
