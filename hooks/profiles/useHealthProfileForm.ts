import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { createProfileDetailsSchema, type Profile, type ProfileDetails } from '@/domain/profile';
import { useAction } from '@/hooks/useAction';
import { useAllergyNames } from '@/hooks/useAllergyNames';
import { useProfiles } from '@/hooks/useProfiles';
import { useServices } from '@/hooks/useServices';
import { useUnsavedChangesPrompt } from '@/hooks/useUnsavedChangesPrompt';
import { addAllergies, removeAllergy } from '@/services/profiles/allergies';
import { deleteProfile, saveProfileDetails } from '@/services/profiles/profiles';
import { askConfirmation, showToast } from '@/stores/overlayStore';
import { clearRecentSearches } from '@/stores/recentSearchesStore';

import { useAllergyEntry } from './useAllergyEntry';

/** Allergies are saved as they are added or removed; the name and notes with `submit`. */
export function useHealthProfileForm(profile: Profile, closeScreen: () => void) {
  const otherProfiles = useProfiles().profiles.filter(({ id }) => id !== profile.id);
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
    closeScreen();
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
    closeScreen();
    await deleteProfile(services, profile.id);
    clearRecentSearches(profile.id);
    showToast(`Deleted ${profile.name}`);
  });

  return {
    control,
    allergyNames,
    entry,
    isSaving: save.isRunning,
    submit: handleSubmit((details) => save.run(details)),
    removeAllergy: remove.run,
    confirmDeletion: confirmDeletion.run,
  };
}
