import type { Dose } from '@/domain/doses/dose';
import { useDoseAnswers } from '@/hooks/doses/useDoseAnswers';
import { useUndoableDoses } from '@/hooks/doses/useUndoableDoses';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useProfiles } from '@/hooks/useProfiles';
import { undoDoses } from '@/services/doses/answerDoses';
import { loadCurrentDoses } from '@/services/doses/loadCurrentDoses';

export interface CurrentDoses {
  /** Returns the item's dose that was just taken here, or else the one that is due or nearly so. */
  getDose(itemId: string): Dose | undefined;
  takeDose(dose: Dose): void;
  undoDose(dose: Dose): void;
  isLocked: boolean;
}

/** Lets the Cabinet record a dose through the same use cases as Today. */
export function useCurrentDoses(): CurrentDoses {
  const profileId = useProfiles().activeProfile.id;
  const answers = useDoseAnswers();
  const undo = useAction(undoDoses);
  const { data: openDoses = [] } = useDatabaseQuery(['currentDoses', profileId], (services) =>
    loadCurrentDoses(services, profileId),
  );
  const doses = [...useUndoableDoses(answers.lastAnsweredIds), ...openDoses];

  return {
    getDose: (itemId) => doses.find((dose) => dose.itemId === itemId),
    takeDose: (dose) => void answers.answer([dose], 'taken'),
    undoDose: (dose) => void undo.run([dose.id]),
    isLocked: answers.isLocked,
  };
}
