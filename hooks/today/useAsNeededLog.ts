import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import { toInstant, type WallClock } from '@/domain/wallClock';
import { useAction } from '@/hooks/useAction';
import { useWallClock } from '@/hooks/useClock';
import { logAsNeededDose } from '@/services/doses/logAsNeededDose';
import { showToast } from '@/stores/overlayStore';

/** The form state for logging an as-needed dose. Its time follows the clock until it is edited. */
export function useAsNeededLog(itemId: string, onDone: () => void) {
  const now = useWallClock();
  const [editedTakenAt, setTakenAt] = useState<WallClock | null>(null);

  const save = useAction(async (services) => {
    const instant = editedTakenAt && toInstant(editedTakenAt, services.clock.getTimeZone());
    await logAsNeededDose(services, itemId, instant ?? undefined);
    void notificationAsync(NotificationFeedbackType.Success);
    onDone();
    showToast('Dose logged');
  });

  return { takenAt: editedTakenAt ?? now, setTakenAt, save };
}
