import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import type { Dose } from '@/domain/doses/dose';
import { useAction } from '@/hooks/useAction';
import { type AnswerOptions, answerDoses } from '@/services/doses/answerDoses';
import type { Services } from '@/services/services';

import { useEarlyAnswerQuestion } from './useEarlyAnswerQuestion';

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

const listIds = (doses: Dose[]) => doses.map(({ id }) => id);

function waitForDelay(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Takes or skips open doses. A screen shares one instance, so that one lock covers every button. */
export function useDoseAnswers(): DoseAnswers {
  const askAboutEarlyAnswer = useEarlyAnswerQuestion();
  const [lastAnsweredIds, setLastAnsweredIds] = useState<string[]>([]);

  const answer = useAction(async (services, doses: Dose[], state: AnswerState) => {
    let result = await answerDoses(services, listIds(doses), { state });
    if (result.status === 'needsEarlyConfirmation') {
      await waitForDelay(CONFIRMATION_DELAY_MS);
      const chosenDoses = await askAboutEarlyAnswer(doses, state);
      if (!chosenDoses) return;
      result = await answerDoses(services, listIds(chosenDoses), { state, isEarlyConfirmed: true });
    }
    if (result.status !== 'recorded') return;
    setLastAnsweredIds(result.doseIds);
    void notificationAsync(NotificationFeedbackType.Success);
    await waitForDelay(REPEAT_TAP_WINDOW_MS);
  });

  const lockedChange = useAction(async (services, change?: Change) => {
    await change?.(services);
    await waitForDelay(REPEAT_TAP_WINDOW_MS);
  });

  return {
    answer: answer.run,
    runLocked: lockedChange.run,
    isLocked: answer.isRunning || lockedChange.isRunning,
    lastAnsweredIds,
  };
}
