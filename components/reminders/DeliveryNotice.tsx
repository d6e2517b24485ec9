import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useReminderStatus } from '@/hooks/reminders/useReminderStatus';
import type { Action } from '@/hooks/useAction';

interface ProblemNoticeProps {
  title: string;
  message: string;
  buttonLabel: string;
  action: Action<[]>;
}

function ProblemNotice({ buttonLabel, action, ...wording }: ProblemNoticeProps) {
  return (
    <Notice tone="warning" icon="notifications-off-outline" {...wording}>
      <Button
        label={buttonLabel}
        variant="outline"
        size="small"
        isLoading={action.isRunning}
        onPress={action.run}
      />
    </Notice>
  );
}

/** Says what keeps this phone from showing reminders. It renders nothing when they work. */
export function DeliveryNotice() {
  const { data: status } = useReminderStatus();
  const { openSystemSettings, requestPermission, retrySync } = useReminderActions();

  if (status?.permission === 'denied') {
    return (
      <ProblemNotice
        title="Notifications are off"
        message="Doseleaf can’t remind you until you allow them in your phone’s Settings."
        buttonLabel="Open Settings"
        action={openSystemSettings}
      />
    );
  }
  if (!status?.hasReminderItems) return null;
  if (status.permission === 'undetermined') {
    return (
      <ProblemNotice
        title="Notifications are off"
        message="Doseleaf needs them to remind you of doses."
        buttonLabel="Turn on notifications"
        action={requestPermission}
      />
    );
  }
  if (!status.hasSchedulingFailed) return null;
  return (
    <ProblemNotice
      title="Some reminders aren’t set"
      message="Your phone didn’t accept them. If trying again doesn’t help, restart it."
      buttonLabel="Set them again"
      action={retrySync}
    />
  );
}
