import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { QueryView } from '@/components/ui/QueryView';
import { goBack, Screen } from '@/components/ui/Screen';
import { GroupCaption } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { createProfileDetailsSchema, type Profile, type ProfileDetails } from '@/domain/profile';
import { useAction } from '@/hooks/useAction';
import { useAllergyEntry } from '@/hooks/useAllergyEntry';
import { useAllergyNames } from '@/hooks/useAllergyNames';
import { useProfiles } from '@/hooks/useProfiles';
import { useServices } from '@/hooks/useServices';
import { useUnsavedChangesPrompt } from '@/hooks/useUnsavedChangesPrompt';
import { addAllergies, removeAllergy } from '@/services/profiles/allergies';
import { deleteProfile, saveProfileDetails } from '@/services/profiles/profiles';
import { askConfirmation, showToast } from '@/stores/overlayStore';
import { clearRecentSearches } from '@/stores/recentSearchesStore';

import { AllergyEditor } from './AllergyEditor';

export function HealthProfileScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { profiles } = useProfiles();
  const profile = profiles.find((candidate) => candidate.id === id);
  if (!profile) return <NotFoundScreen />;
  return (
    <HealthProfileForm
      profile={profile}
      otherProfiles={profiles.filter((other) => other !== profile)}
    />
  );
}

/** Allergies are saved as they are added or removed; the name and notes with "Save". */
function HealthProfileForm({
  profile,
  otherProfiles,
}: {
  profile: Profile;
  otherProfiles: Profile[];
}) {
  const services = useServices();
  const allergyNames = useAllergyNames(profile.id);
  const entry = useAllergyEntry(allergyNames.data ?? [], (names) =>
    addAllergies(services, profile.id, names),
  );
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: profile.name, notes: profile.notes },
    resolver: zodResolver(createProfileDetailsSchema(otherProfiles)),
  });
  const hasTypedAllergy = entry.text.trim() !== '';
  const { allowLeaving } = useUnsavedChangesPrompt(formState.isDirty || hasTypedAllergy);

  const save = useAction(async (_, details: ProfileDetails) => {
    if (hasTypedAllergy && !(await entry.submit())) return;
    await saveProfileDetails(services, profile.id, details);
    allowLeaving();
    goBack();
    showToast('Health Profile saved');
  });

  const restoreAllergy = useAction((_, name: string) => addAllergies(services, profile.id, [name]));
  const remove = useAction(async (_, name: string) => {
    await removeAllergy(services, profile.id, name);
    showToast(`Removed ${name}`, { label: 'Undo', onPress: () => restoreAllergy.run(name) });
  });

  const confirmDeletion = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Delete ${profile.name}?`,
      message:
        'Their medicines, reminders, allergies, history and Aura chat are deleted from this phone. This can’t be undone.',
      confirmLabel: 'Delete everything of theirs',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    allowLeaving();
    goBack();
    await deleteProfile(services, profile.id);
    clearRecentSearches(profile.id);
    showToast(`Deleted ${profile.name}`);
  });

  return (
    <Screen
      title="Health Profile"
      footer={
        <Button
          label="Save"
          isLoading={save.isRunning}
          onPress={handleSubmit((details) => save.run(details))}
        />
      }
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
        {(names) => <AllergyEditor names={names} entry={entry} onRemove={remove.run} />}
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
        onPress={confirmDeletion.run}
      />
    </Screen>
  );
}
