import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import type { Dose } from '@/domain/doses/dose';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useClock';
import { type AnswerOptions, answerDoses } from '@/services/doses/answerDoses';
import type { Services } from '@/services/services';
import { askConfirmation } from '@/stores/overlayStore';

import { useDayWording } from './useDayWording';

/** After an answer, another dose moves under the finger. A second tap this soon is ignored. */
const REPEAT_TAP_WINDOW_MS = 900;
/** Keeps the second tap of a double tap off the question's buttons. */
const CONFIRMATION_DELAY_MS = 450;

type AnswerState = AnswerOptions['state'];
type Change = (services: Services) => Promise<unknown>;

export interface DoseAnswers {
  /** `doses` share one date and time. */
  answer(doses: Dose[], state: AnswerState): Promise<void>;
  /** For any other tap that moves the layout: runs `change`, if given, and locks the buttons briefly. */
  runLocked(change?: Change): Promise<void>;
  /** While true, every button that changes a dose must be disabled. */
  isLocked: boolean;
  lastAnsweredIds: string[];
}

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Takes or skips open doses. A screen shares one instance, so that one lock covers every button. */
export function useDoseAnswers(): DoseAnswers {
  const formatter = useFormatter();
  const { getDayPhrase } = useDayWording();
  const [lastAnsweredIds, setLastAnsweredIds] = useState<string[]>([]);

  async function confirmEarlyAnswer(doses: Dose[], state: AnswerState): Promise<boolean> {
    const [{ date, time }] = doses;
    const names = doses.map(({ itemName }) => itemName).join(', ');
    await sleep(CONFIRMATION_DELAY_MS);
    return askConfirmation({
      title: state === 'taken' ? 'Taken this early?' : 'Skip this early?',
      message: `${names}: not due until ${formatter.formatTime(time)} ${getDayPhrase(date)}. If you record it now, you won’t be reminded then.`,
      confirmLabel: state === 'taken' ? 'Yes, mark as taken' : 'Yes, skip',
    });
  }

  const answer = useAction(async (services, doses: Dose[], state: AnswerState) => {
    const doseIds = doses.map(({ id }) => id);
    let result = await answerDoses(services, doseIds, { state });
    if (result.status === 'needsEarlyConfirmation' && (await confirmEarlyAnswer(doses, state))) {
      result = await answerDoses(services, doseIds, { state, isEarlyConfirmed: true });
    }
    if (result.status !== 'recorded') return;
    setLastAnsweredIds(result.doseIds);
    void notificationAsync(NotificationFeedbackType.Success);
    await sleep(REPEAT_TAP_WINDOW_MS);
  });

  const lockedChange = useAction(async (services, change?: Change) => {
    await change?.(services);
    await sleep(REPEAT_TAP_WINDOW_MS);
  });

  return {
    answer: answer.run,
    runLocked: lockedChange.run,
    isLocked: answer.isRunning || lockedChange.isRunning,
    lastAnsweredIds,
  };
}
