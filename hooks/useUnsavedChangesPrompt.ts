import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { askConfirmation } from '@/stores/overlayStore';

/** Asks before the screen closes with unsaved changes. Call `allowLeaving` after a save. */
export function useUnsavedChangesPrompt(hasChanges: boolean): { allowLeaving(): void } {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isLeavingAllowed.current ||
      (await askConfirmation({
        title: 'Leave without saving?',
        message: 'Your changes will be lost.',
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
