import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { GroupCaption } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { STORED_REMINDER_DATA } from '@/hooks/reminders/askAboutReminders';
import type { ReminderActions } from '@/hooks/reminders/useReminderActions';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ReminderStatus } from '@/services/reminders/reminderSettings';

import { describeServerStatus } from './describeServerStatus';

export interface SectionProps {
  status: ReminderStatus;
  actions: ReminderActions;
}

export function BackupSection({ status, actions }: SectionProps) {
  const { canRetry, ...description } = describeServerStatus(status);
  useAnnouncement(description.title);
  return (
    <>
      <GroupCaption title="From the server" />
      <RowGroup>
        <SwitchRow
          title="Backup reminders"
          subtitle="They continue when you don’t open the app for days. Off deletes your data from the server, and this phone still reminds you."
          isStrong
          value={status.serverReminders === 'on'}
          onChange={actions.switchServerReminders.run}
        />
      </RowGroup>
      <Text variant="small" isSecondary>
        While this is on, our server stores your {STORED_REMINDER_DATA}. It never gets people’s
        names, allergies or history.
      </Text>
      <Notice {...description}>
        {canRetry && (
          <Button
            label="Try again"
            variant="outline"
            size="small"
            icon="refresh"
            isLoading={actions.retrySync.isRunning}
            onPress={actions.retrySync.run}
          />
        )}
      </Notice>
    </>
  );
}
