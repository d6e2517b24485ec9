import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { GroupCaption } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { createProfileDetailsSchema, type ProfileDetails } from '@/domain/profile';
import { goBack } from '@/hooks/goBack';
import { useAllergyEntry } from '@/hooks/profiles/useAllergyEntry';
import { useRestoreBackup } from '@/hooks/settings/useRestoreBackup';
import { useAction } from '@/hooks/useAction';
import { useProfileList } from '@/hooks/useProfiles';
import { useUnsavedChangesPrompt } from '@/hooks/useUnsavedChangesPrompt';
import { createProfile } from '@/services/profiles/profiles';
import { setActiveProfile } from '@/stores/preferencesStore';

import { AllergyEditor } from './AllergyEditor';

export function CreateProfileScreen() {
  const { data: profiles = [] } = useProfileList();
  const [isFirstProfile] = useState(profiles.length === 0);
  const [allergyNames, setAllergyNames] = useState<string[]>([]);
  const entry = useAllergyEntry(allergyNames, (names) =>
    setAllergyNames([...allergyNames, ...names]),
  );
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: '', notes: '' },
    resolver: zodResolver(createProfileDetailsSchema(profiles)),
  });
  const { allowLeaving } = useUnsavedChangesPrompt(formState.isDirty || allergyNames.length > 0);
  const restore = useRestoreBackup(allowLeaving);

  const save = useAction(async (services, details: ProfileDetails) => {
    // An allergy that was typed but not yet added must not be lost.
    const typedNames = entry.text.trim() ? await entry.submit() : [];
    if (!typedNames) return;
    const profile = await createProfile(services, {
      ...details,
      allergyNames: [...allergyNames, ...typedNames],
    });
    allowLeaving();
    setActiveProfile(profile.id);
    // After the first profile, the root navigator replaces onboarding by itself.
    if (!isFirstProfile) goBack();
  });

  return (
    <Screen
      title={isFirstProfile ? 'Create profile' : 'Add a person'}
      footer={
        <Button
          label="Create profile"
          isLoading={save.isRunning}
          onPress={handleSubmit((details) => save.run(details))}
        />
      }
    >
      <Text role="heading" variant="headline">
        {isFirstProfile ? 'Who takes the medicines?' : 'Who do you care for?'}
      </Text>
      <Text isSecondary>
        {isFirstProfile
          ? 'Start with yourself or someone you care for. You can add more people later.'
          : 'Each person has their own medicines, allergies and reminders.'}
      </Text>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="First name or nickname"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <GroupCaption title="Allergies (optional)" />
      <AllergyEditor
        names={allergyNames}
        entry={entry}
        onRemove={(removedName) =>
          setAllergyNames(allergyNames.filter((name) => name !== removedName))
        }
      />
      <Notice
        icon="lock-closed-outline"
        message="Names and allergies stay on this phone. There is no account."
      />
      {isFirstProfile && (
        <Button
          label="Restore a backup"
          variant="plain"
          size="small"
          icon="folder-open-outline"
          isLoading={restore.isRunning}
          onPress={restore.run}
        />
      )}
    </Screen>
  );
}
