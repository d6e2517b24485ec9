import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SwitchRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { STORED_REMINDER_DATA } from '@/hooks/reminders/askAboutReminders';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { describeServerStatus } from './describeServerStatus';
import type { SectionProps } from './sectionProps';

export function ServerSection({ status, actions }: SectionProps) {
  const { canRetry, ...description } = describeServerStatus(status);
  useAnnouncement(description.title);
  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Server reminders"
          subtitle="Keep reminders coming when you don’t open the app for days."
          isStrong
          value={status.serverReminders === 'on'}
          onChange={actions.switchServerReminders.run}
        />
        <Text variant="small" isSecondary style={styles.explanation}>
          While this is on, our server stores your {STORED_REMINDER_DATA}. Turning it off deletes
          them there, and this phone still reminds you.
        </Text>
      </RowGroup>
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

const styles = StyleSheet.create({ explanation: { paddingVertical: spacing.md } });
