import { router } from 'expo-router';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { GroupCaption } from '@/components/ui/SectionHeading';
import { WrapRow } from '@/components/ui/WrapRow';
import { formatCount } from '@/domain/formatter';
import { useProStatus } from '@/hooks/pro/useProStatus';
import { useReminderStatus } from '@/hooks/reminders/useReminderStatus';
import { useEraseEverything } from '@/hooks/settings/useEraseEverything';
import { useProfiles } from '@/hooks/useProfiles';
import { useIsCompact } from '@/hooks/useTheme';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { SettingsRow } from './SettingsRow';
import { summarizeReminders } from './reminderSummary';
import { TEXT_SIZE_NAMES } from './textSizeNames';

export function SettingsScreen() {
  const { profiles, activeProfile } = useProfiles();
  const textSize = usePreferencesStore((preferences) => preferences.textSize);
  const isCompact = useIsCompact();
  const proStatus = useProStatus();
  const erase = useEraseEverything();

  return (
    <Screen title="Settings">
      <RowGroup>
        <ListRow
          isStrong
          title={activeProfile.name}
          subtitle="Health Profile"
          leading={!isCompact && <Avatar name={activeProfile.name} size={56} />}
          onPress={() => router.push(`/profiles/${activeProfile.id}`)}
        />
      </RowGroup>

      <GroupCaption title="General" />
      <RowGroup>
        <SettingsRow
          icon="people-outline"
          tone="success"
          title="People"
          subtitle={formatCount(profiles.length, 'person', 'people')}
          onPress={() => router.push('/profiles')}
        />
        <RemindersRow />
        <SettingsRow
          icon="text-outline"
          tone="success"
          title="Text size"
          subtitle={TEXT_SIZE_NAMES[textSize]}
          onPress={() => router.push('/settings/text-size')}
        />
      </RowGroup>

      <GroupCaption title="Pro" />
      <RowGroup>
        <SettingsRow
          icon="pulse-outline"
          tone="accent"
          title="Health Week"
          subtitle="Steps, sleep and heart rate"
          onPress={() => router.push('/health-week')}
        />
        <SettingsRow
          icon="star-outline"
          tone="accent"
          title="Doseleaf Pro"
          subtitle={proStatus.summary}
          onPress={() => router.push('/paywall')}
        />
      </RowGroup>

      <GroupCaption title="Your data" />
      <RowGroup>
        <SettingsRow
          icon="share-outline"
          tone="info"
          title="Export and restore"
          onPress={() => router.push('/settings/export')}
        />
        <SettingsRow
          icon="lock-closed-outline"
          tone="info"
          title="Privacy"
          onPress={() => router.push('/settings/privacy')}
        />
      </RowGroup>

      <GroupCaption title="Help" />
      <RowGroup>
        <SettingsRow
          icon="play-circle-outline"
          tone="neutral"
          title="Replay the tour"
          onPress={() => router.push('/tour')}
        />
        <SettingsRow
          icon="information-circle-outline"
          tone="neutral"
          title="About"
          onPress={() => router.push('/settings/about')}
        />
      </RowGroup>

      <GroupCaption title="Start over" />
      <RowGroup>
        <SettingsRow
          isDestructive
          icon="trash-outline"
          tone="danger"
          title="Erase everything"
          trailing={null}
          onPress={erase.run}
        />
      </RowGroup>
    </Screen>
  );
}

function RemindersRow() {
  const { data: status, isError } = useReminderStatus();
  const { text, needsAttention } = status
    ? summarizeReminders(status)
    : { text: isError ? 'Not checked' : 'Checking…', needsAttention: isError };
  return (
    <SettingsRow
      icon="notifications-outline"
      tone="success"
      title="Reminders"
      subtitle={needsAttention ? undefined : text}
      onPress={() => router.push('/settings/reminders')}
    >
      {needsAttention && (
        <WrapRow>
          <Badge tone="warning" icon="alert-circle" label={text} />
        </WrapRow>
      )}
    </SettingsRow>
  );
}
