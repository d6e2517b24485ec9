import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { GroupCaption } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { WrapRow } from '@/components/ui/WrapRow';
import { spacing } from '@/constants/layout';
import { RECENT_DOSE_DAY_COUNT } from '@/domain/export/medicineList';
import { useRestoreBackup } from '@/hooks/settings/useRestoreBackup';
import { useAction } from '@/hooks/useAction';
import { useProfiles } from '@/hooks/useProfiles';
import { shareBackup } from '@/services/backup/shareBackup';
import { shareHistory, shareMedicineList } from '@/services/export/shareRecords';

export function ExportScreen() {
  const { profiles, activeProfile } = useProfiles();
  const [profileId, setProfileId] = useState(activeProfile.id);
  const profile = profiles.find(({ id }) => id === profileId) ?? activeProfile;

  const backup = useAction(shareBackup);
  const medicineList = useAction(shareMedicineList);
  const history = useAction(shareHistory);
  const restore = useRestoreBackup(() => router.dismissTo('/'));
  // The phone shows one share sheet or file picker at a time.
  const isBusy = [backup, medicineList, history, restore].some(({ isRunning }) => isRunning);

  return (
    <Screen title="Export and restore">
      <GroupCaption title="Keep a copy" />
      <ExportCard
        icon="archive-outline"
        title="Backup"
        description="Everyone’s medicines, allergies and history in one file. Keep it somewhere other than this phone."
      >
        <Button
          label="Save a backup"
          icon="share-outline"
          isLoading={backup.isRunning}
          isDisabled={isBusy}
          onPress={backup.run}
        />
        <Button
          label="Restore a backup"
          variant="outline"
          icon="folder-open-outline"
          isLoading={restore.isRunning}
          isDisabled={isBusy}
          onPress={restore.run}
        />
      </ExportCard>

      <GroupCaption title="Share one person’s records" />
      {profiles.length > 1 && (
        <WrapRow>
          {profiles.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === profile.id}
              onPress={() => setProfileId(id)}
            />
          ))}
        </WrapRow>
      )}
      <ExportCard
        icon="document-text-outline"
        title="List for a doctor"
        description={`${profile.name}’s medicines, allergies, notes and last ${RECENT_DOSE_DAY_COUNT} days of doses, ready to print.`}
      >
        <Button
          label="Share PDF"
          variant="outline"
          icon="share-outline"
          isLoading={medicineList.isRunning}
          isDisabled={isBusy}
          onPress={() => medicineList.run(profile)}
        />
      </ExportCard>
      <ExportCard
        icon="grid-outline"
        title="Dose history"
        description={`Every dose recorded for ${profile.name}, for Excel, Numbers or Sheets.`}
      >
        <Button
          label="Share CSV"
          variant="outline"
          icon="share-outline"
          isLoading={history.isRunning}
          isDisabled={isBusy}
          onPress={() => history.run(profile)}
        />
      </ExportCard>

      <Notice
        icon="lock-open-outline"
        message="These files have no password. Anyone you give one to can read it."
      />
    </Screen>
  );
}

interface ExportCardProps {
  icon: IconName;
  title: string;
  description: string;
  children: ReactNode;
}

function ExportCard({ icon, title, description, children }: ExportCardProps) {
  return (
    <Card>
      <View style={styles.titleRow}>
        <IconTile icon={icon} tone="info" />
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </View>
      <Text variant="small" isSecondary>
        {description}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
