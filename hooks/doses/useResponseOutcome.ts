import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import type { Profile } from '@/domain/profile';
import {
  describeOutcome,
  type OutcomeKind,
  type ResponseOutcome,
} from '@/domain/reminders/responseOutcome';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { clearResponseOutcome, loadResponseOutcome } from '@/services/reminders/handleResponse';
import { showToast } from '@/stores/overlayStore';

/** A notification's button has done its job, so the user stays on the current screen. */
const BUTTON_OUTCOME_KINDS: OutcomeKind[] = ['taken', 'snoozed', 'snoozeLimitReached'];

/**
 * Today switches the profile once it receives `profileId`. If an editor with unsaved changes
 * blocks the navigation, its item therefore stays with the profile that it was typed for.
 */
function openToday(profileId: string, openedAt: number): void {
  const href = { pathname: '/', params: { profileId, openedAt } } as const;
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

/** Reports what a tap on a reminder did, and opens the Today of the person that it was for. */
export function useResponseOutcome(profiles: Profile[]): void {
  const formatter = useFormatter();
  const clearOutcome = useAction(clearResponseOutcome);
  const { data: outcome } = useDatabaseQuery(['responseOutcome'], async (services) =>
    AppState.currentState === 'background' ? null : loadResponseOutcome(services),
  );

  const presentOutcome = useEffectEvent((latest: ResponseOutcome) => {
    const profile = profiles.find(({ id }) => id === latest.dose?.profileId);
    const prefix = profile && profiles.length > 1 ? `For ${profile.name}: ` : '';
    const message = describeOutcome(latest, formatter);
    if (message) showToast(prefix + message);
    if (profile && !BUTTON_OUTCOME_KINDS.includes(latest.kind)) {
      openToday(profile.id, latest.timestamp);
    }
    void clearOutcome.run();
  });

  useEffect(() => {
    if (outcome) presentOutcome(outcome);
  }, [outcome]);
}
