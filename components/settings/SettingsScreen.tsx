import { router } from 'expo-router';

import { Avatar } from '@/components/ui/Avatar';
import { Badge, WrapRow } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { GroupCaption } from '@/components/ui/SectionHeading';
import { formatCount } from '@/domain/formatter';
import { useReminderStatus } from '@/hooks/reminders/useReminderStatus';
import { useEraseEverything } from '@/hooks/settings/useEraseEverything';
import { useProfiles } from '@/hooks/useProfiles';
import { useIsCompact } from '@/hooks/useTheme';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { TEXT_SIZE_NAMES } from './TextSizeScreen';
import { summarizeReminders } from './reminderSummary';

export function SettingsScreen() {
  const { profiles, activeProfile } = useProfiles();
  const textSize = usePreferencesStore((preferences) => preferences.textSize);
  const isCompact = useIsCompact();
  const erase = useEraseEverything();

  return (
    <Screen title="Settings">
      <RowGroup>
        <ListRow
          isStrong
          title={activeProfile.name}
          subtitle="Health Profile"
          leading={<Avatar name={activeProfile.name} size={isCompact ? 44 : 56} />}
          onPress={() => router.push(`/profiles/${activeProfile.id}`)}
        />
      </RowGroup>

      <GroupCaption title="General" />
      <RowGroup>
        <ListRow
          icon="people-outline"
          title="People"
          subtitle={formatCount(profiles.length, 'person', 'people')}
          onPress={() => router.push('/profiles')}
        />
        <RemindersRow />
        <ListRow
          icon="text-outline"
          title="Text size"
          subtitle={TEXT_SIZE_NAMES[textSize]}
          onPress={() => router.push('/settings/text-size')}
        />
      </RowGroup>

      <GroupCaption title="Pro" />
      <RowGroup>
        <ListRow
          icon="pulse-outline"
          title="Health Week"
          onPress={() => router.push('/health-week')}
        />
        <ListRow icon="star-outline" title="Doseleaf Pro" onPress={() => router.push('/paywall')} />
      </RowGroup>

      <GroupCaption title="Your data" />
      <RowGroup>
        <ListRow
          icon="share-outline"
          title="Export and restore"
          onPress={() => router.push('/settings/export')}
        />
        <ListRow
          icon="lock-closed-outline"
          title="Privacy"
          onPress={() => router.push('/settings/privacy')}
        />
      </RowGroup>

      <GroupCaption title="Help" />
      <RowGroup>
        <ListRow
          icon="play-circle-outline"
          title="Replay the tour"
          onPress={() => router.push('/tour')}
        />
        <ListRow
          icon="information-circle-outline"
          title="About"
          onPress={() => router.push('/settings/about')}
        />
      </RowGroup>

      <GroupCaption title="Start over" />
      <RowGroup>
        <ListRow
          isDestructive
          icon="trash-outline"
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
    <ListRow
      icon="notifications-outline"
      title="Reminders"
      subtitle={needsAttention ? undefined : text}
      onPress={() => router.push('/settings/reminders')}
    >
      {needsAttention && (
        <WrapRow>
          <Badge tone="warning" icon="alert-circle" label={text} />
        </WrapRow>
      )}
    </ListRow>
  );
}
