import type { Dose } from '@/domain/doses/dose';
import { useFormatter } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import type { AnswerOptions } from '@/services/doses/answerDoses';
import { loadPrecedingMisses } from '@/services/doses/missedDoses';
import { askChoice, askConfirmation } from '@/stores/overlayStore';

import { useDayWording } from './useDayWording';

/** Returns a function that asks about doses answered early, and resolves with those to record. */
export function useEarlyAnswerQuestion() {
  const services = useServices();
  const { formatTime } = useFormatter();
  const { getDayPhrase } = useDayWording();
  const describeDueTime = ({ date, time }: Dose) => `${formatTime(time)} ${getDayPhrase(date)}`;

  return async (doses: Dose[], state: AnswerOptions['state']): Promise<Dose[] | undefined> => {
    const names = doses.map(({ itemName }) => itemName).join(', ');
    const dueTime = describeDueTime(doses[0]);
    const misses = state === 'taken' ? await loadPrecedingMisses(services, doses) : [];
    if (misses.length > 0) {
      const missedTimes = [...new Set(misses.map(describeDueTime))].join(' and ');
      return askChoice({
        title: 'Which dose was taken?',
        message: `${names}: missed at ${missedTimes}, and next due at ${dueTime}.`,
        choices: [
          { label: 'The missed one', value: misses, variant: 'primary' },
          { label: 'The next one, early', value: doses, variant: 'outline' },
          { label: 'Cancel', value: undefined, variant: 'subtle' },
        ],
      });
    }
    const isConfirmed = await askConfirmation({
      title: state === 'taken' ? 'Taken this early?' : 'Skip this early?',
      message: `${names}: not due until ${dueTime}. You won’t be reminded then.`,
      confirmLabel: state === 'taken' ? 'Yes, mark as taken' : 'Yes, skip',
    });
    return isConfirmed ? doses : undefined;
  };
}
