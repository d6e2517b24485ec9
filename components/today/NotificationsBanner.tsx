import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useReminderActions } from '@/hooks/reminders/useReminderActions';
import { useReminderStatus } from '@/hooks/reminders/useReminderStatus';

interface BannerProps {
  title: string;
  message: string;
  buttonLabel: string;
  onPress(): void;
}

function Banner({ buttonLabel, onPress, ...wording }: BannerProps) {
  return (
    <Notice tone="warning" icon="notifications-off-outline" {...wording}>
      <Button label={buttonLabel} variant="outline" size="small" onPress={onPress} />
    </Notice>
  );
}

/** Warns when the phone will not show reminders. */
export function NotificationsBanner() {
  const { data: status } = useReminderStatus();
  const { openSystemSettings, requestPermission } = useReminderActions();

  if (status?.permission === 'denied') {
    return (
      <Banner
        title="Notifications are off"
        message="Doseleaf can’t remind you until you allow them in your phone’s Settings."
        buttonLabel="Open Settings"
        onPress={openSystemSettings.run}
      />
    );
  }
  if (!status?.hasReminderItems) return null;
  if (status.permission === 'undetermined') {
    return (
      <Banner
        title="Notifications are off"
        message="Doseleaf needs them to remind you of doses."
        buttonLabel="Turn on notifications"
        onPress={requestPermission.run}
      />
    );
  }
  if (!status.hasSchedulingFailed) return null;
  return (
    <Banner
      title="Some reminders aren’t set"
      message="Your phone didn’t accept them. Doseleaf keeps trying."
      buttonLabel="Check reminders"
      onPress={() => router.push('/settings/reminders')}
    />
  );
}
