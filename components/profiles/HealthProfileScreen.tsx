import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { GroupCaption } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import type { Profile } from '@/domain/profile';
import { goBack } from '@/hooks/goBack';
import { useHealthProfileForm } from '@/hooks/profiles/useHealthProfileForm';
import { useProfiles } from '@/hooks/useProfiles';

import { AllergyEditor } from './AllergyEditor';

export function HealthProfileScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useProfiles().profiles.find((candidate) => candidate.id === id);
  return profile ? <HealthProfileForm profile={profile} /> : <NotFoundScreen />;
}

function HealthProfileForm({ profile }: { profile: Profile }) {
  const { control, allergyNames, entry, isSaving, submit, removeAllergy, confirmDeletion } =
    useHealthProfileForm(profile, goBack);
  return (
    <Screen
      title="Health Profile"
      footer={<Button label="Save" isLoading={isSaving} onPress={submit} />}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <GroupCaption title="Allergies" />
      <QueryView query={allergyNames}>
        {(names) => <AllergyEditor names={names} entry={entry} onRemove={removeAllergy} />}
      </QueryView>
      <GroupCaption title="Notes" />
      <FormField
        control={control}
        name="notes"
        label="Notes"
        isLabelHidden
        placeholder="Conditions, doctor, pharmacy"
        multiline
      />
      <Text variant="caption" isSecondary>
        Notes are for you. They are not compared with labels.
      </Text>
      <Button
        label="Delete this profile"
        variant="danger"
        icon="trash-outline"
        onPress={confirmDeletion}
      />
    </Screen>
  );
}
