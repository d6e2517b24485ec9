import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Dose } from '@/domain/doses/dose';
import type { DoseAnswers } from '@/hooks/doses/useDoseAnswers';
import { useAction } from '@/hooks/useAction';
import { undoDoses } from '@/services/doses/answerDoses';
import { correctMissedDoses } from '@/services/doses/missedDoses';
import { showToast } from '@/stores/overlayStore';

/** Returns a function that records missed doses as taken on time, and offers Undo in a toast. */
export function useMissedDoseCorrection(answers: DoseAnswers): (doses: Dose[]) => Promise<void> {
  const undo = useAction(undoDoses);
  return (doses) =>
    answers.runLocked(async (services) => {
      const doseIds = doses.map(({ id }) => id);
      await correctMissedDoses(services, doseIds);
      void notificationAsync(NotificationFeedbackType.Success);
      showToast(`${doses.length} doses saved as taken on time`, {
        label: 'Undo',
        onPress: () => undo.run(doseIds),
      });
    });
}
