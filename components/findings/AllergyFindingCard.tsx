import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfileSheet } from '@/components/profiles/ProfileSheet';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/constants/layout';
import { abbreviateList } from '@/domain/abbreviateList';
import {
  type AllergyFinding,
  type AllergyMatch,
  checkAllergies,
} from '@/domain/allergies/checkAllergies';
import type { LabelSummary } from '@/domain/label';
import { useAllergyNames } from '@/hooks/useAllergyNames';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useProfiles } from '@/hooks/useProfiles';
import { useColors } from '@/hooks/useTheme';

import { FindingRow } from './FindingRow';
import {
  describeMatches,
  getAllergyBadge,
  listAllergyNames,
  PHARMACIST_NOTE,
  UNCHECKED_ALLERGY_REASONS,
} from './findingWording';

const MAX_LISTED_NAME_COUNT = 6;

interface AllergyFindingCardProps {
  label: LabelSummary | null;
  itemName?: string;
  /** False where the screen shows an item that belongs to the active profile. */
  canSwitchProfile?: boolean;
}

/** The active profile's allergy finding for one product. */
export function AllergyFindingCard(props: AllergyFindingCardProps) {
  const allergyNames = useAllergyNames(useProfiles().activeProfile.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <QueryView query={allergyNames}>
        {(names) => (
          <Finding {...props} allergyNames={names} onSwitchProfile={() => setIsSheetOpen(true)} />
        )}
      </QueryView>
      {isSheetOpen && <ProfileSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

interface FindingProps extends AllergyFindingCardProps {
  allergyNames: string[];
  onSwitchProfile(): void;
}

function describeAbsence(
  finding: AllergyFinding,
  profileName: string,
  allergyNames: string[],
): string {
  if (finding.status === 'noAllergies')
    return `${profileName} has none recorded, so nothing was compared.`;
  if (finding.status === 'notChecked') {
    return `Not checked for ${profileName}. ${UNCHECKED_ALLERGY_REASONS[finding.reason]} Check with your pharmacist.`;
  }
  return `Compared by name with ${profileName}’s allergies: ${abbreviateList(allergyNames, MAX_LISTED_NAME_COUNT)}. Related medicines and foods are not compared. Check with your pharmacist.`;
}

function Finding({
  label,
  itemName,
  canSwitchProfile = true,
  allergyNames,
  onSwitchProfile,
}: FindingProps) {
  const { profiles, activeProfile } = useProfiles();
  const finding = useMemo(
    () => checkAllergies(allergyNames, { label, itemName }),
    [allergyNames, itemName, label],
  );
  const switchLink = canSwitchProfile && profiles.length > 1 && (
    <TextLink label="Check for someone else" icon="people-outline" onPress={onSwitchProfile} />
  );

  if (finding.status === 'match') {
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        body={<Matches matches={finding.matches} profileName={activeProfile.name} />}
      >
        {switchLink}
      </Notice>
    );
  }
  return (
    <Card>
      <FindingRow
        title="Allergies"
        icon="person-outline"
        status={<Badge {...getAllergyBadge(finding)} />}
        detail={describeAbsence(finding, activeProfile.name, allergyNames)}
      />
      {finding.status === 'noAllergies' && (
        <TextLink
          label="Add allergies"
          icon="add"
          onPress={() => router.push(`/profiles/${activeProfile.id}`)}
        />
      )}
      {switchLink}
    </Card>
  );
}

function Matches({ matches, profileName }: { matches: AllergyMatch[]; profileName: string }) {
  const color = useColors().tones.danger.text;
  const descriptions = describeMatches(matches);
  useAnnouncement(descriptions.map(({ title }) => title).join('. '));
  return (
    <View style={styles.matches}>
      {descriptions.map(({ title, quotes }) => (
        <View key={title}>
          <Text role="heading" variant="bodyStrong" color={color}>
            {title}
          </Text>
          {quotes.length > 0 && <Text variant="small">{quotes.join('\n')}</Text>}
        </View>
      ))}
      <Text variant="small">
        {profileName}’s allergies include {listAllergyNames(matches)}. {PHARMACIST_NOTE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ matches: { gap: spacing.sm } });
