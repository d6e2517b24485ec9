import { router } from 'expo-router';

import { type Action, useAction } from '@/hooks/useAction';
import { eraseEverything } from '@/services/backup/eraseEverything';
import { retryServerSync } from '@/services/reminders/reminderSettings';
import { askChoice, showMessage, showToast } from '@/stores/overlayStore';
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
    showToast('Everything was erased from this phone');
    // The erase is committed, so a failure here must not be reported as its failure.
    const serverStatus = await retryServerSync(services).catch(() => 'deletionPending');
    if (serverStatus !== 'deletionPending') return;
    await showMessage({
      title: 'Reminders are still on our server',
      message:
        'Doseleaf couldn’t reach it to delete them, so they may still arrive. Keep the app, and open it again when you are online.',
    });
  });
}
