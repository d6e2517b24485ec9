import { router } from 'expo-router';

import { type Action, useAction } from '@/hooks/useAction';
import { eraseEverything } from '@/services/backup/eraseEverything';
import { loadReminderStatus } from '@/services/reminders/reminderSettings';
import { askChoice, showToast } from '@/stores/overlayStore';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { useClearCachedData } from './useClearCachedData';

/** Asks first. With no profile left, the root navigator returns to the tour by itself. */
export function useEraseEverything(): Action<[]> {
  const clearCachedData = useClearCachedData();

  return useAction(async (services) => {
    const choice = await askChoice({
      title: 'Erase everything?',
      message:
        'This removes every person, medicine, allergy and past dose from this phone, and stops all reminders. It can’t be undone without a backup.',
      choices: [
        { label: 'Save a backup first', value: 'backUp', variant: 'outline' },
        { label: 'Erase everything', value: 'erase', variant: 'danger' },
        { label: 'Cancel', value: 'cancel', variant: 'subtle' },
      ],
    });
    if (choice === 'backUp') router.push('/settings/export');
    if (choice !== 'erase') return;

    await eraseEverything(services);
    clearCachedData();
    usePreferencesStore.setState(usePreferencesStore.getInitialState());
    const { serverStatus } = await loadReminderStatus(services);
    showToast(
      serverStatus === 'deletionPending'
        ? 'Erased from this phone. Keep the app until it has been online, so it can delete your reminders from our server.'
        : 'Everything was erased',
    );
  });
}
