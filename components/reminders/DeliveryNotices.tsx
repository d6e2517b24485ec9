import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

import type { SectionProps } from './sectionProps';

/** What keeps this phone from showing reminders, if anything. */
export function DeliveryNotices({ status, actions }: SectionProps) {
  return (
    <>
      {status.permission === 'denied' && (
        <Notice
          tone="danger"
          icon="notifications-off-outline"
          title="Notifications are off"
          message="No reminder can show until you allow Doseleaf’s notifications in your phone’s settings."
        >
          <Button
            label="Open phone settings"
            size="small"
            onPress={actions.openSystemSettings.run}
          />
        </Notice>
      )}
      {status.permission === 'undetermined' && (
        <Notice
          tone="warning"
          icon="notifications-outline"
          title="Notifications aren’t on yet"
          message="Doseleaf needs them to tell you when a dose is due."
        >
          <Button
            label="Allow notifications"
            size="small"
            onPress={actions.requestPermission.run}
          />
        </Notice>
      )}
      {status.hasSchedulingFailed && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title="Some reminders could not be set"
          message="Check Today for your doses. If trying again doesn’t help, restart your phone."
        >
          <Button
            label="Set them again"
            size="small"
            isLoading={actions.retrySync.isRunning}
            onPress={actions.retrySync.run}
          />
        </Notice>
      )}
    </>
  );
}
