import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import type { Dose } from '@/domain/doses/dose';
import { getMsUntilDue, isOpen } from '@/domain/doses/doseEvent';
import { resolveTakenAt } from '@/domain/doses/resolveTakenAt';
import { toMoment, toWallClock } from '@/domain/wallClock';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { correctDose, type DoseCorrection, undoDoses } from '@/services/doses/answerDoses';
import { showToast } from '@/stores/overlayStore';

export type CorrectedState = DoseCorrection['state'];

/** The form state of the dose sheet. `onDone` runs after a successful change. */
export function useDoseCorrection(dose: Dose, onDone: () => void) {
  const { clock } = useServices();
  const now = toMoment(clock.getNow(), clock.getTimeZone());
  const recordedAt = dose.state === 'taken' ? dose.actedAt : null;
  const recordedTime = recordedAt && toWallClock(recordedAt, now.timeZone).time;

  const [state, setState] = useState<CorrectedState>(
    dose.state === 'skipped' || dose.state === 'missed' ? dose.state : 'taken',
  );
  const isAhead = getMsUntilDue(dose, now) > 0;
  const [time, setTime] = useState(
    recordedTime ?? (isOpen(dose) || isAhead ? now.time : dose.time),
  );
  const takenAt =
    recordedAt && time === recordedTime ? recordedAt : resolveTakenAt(dose, time, now);

  function finishChange(message: string): void {
    void notificationAsync(NotificationFeedbackType.Success);
    onDone();
    showToast(message);
  }

  const save = useAction(async (services) => {
    await correctDose(services, dose.id, state === 'taken' ? { state, takenAt } : { state });
    finishChange(`Dose saved as ${state}`);
  });
  const undo = useAction(async (services) => {
    await undoDoses(services, [dose.id]);
    finishChange(dose.isAsNeeded ? 'Dose removed' : 'Answer cleared');
  });

  const canBeMissed = !isOpen(dose) && !isAhead;
  const takenDate = toWallClock(takenAt, now.timeZone).date;
  return { state, setState, time, setTime, takenDate, canBeMissed, save, undo };
}
