import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import type { Candidate } from '@/domain/label';
import { getLabelHref, type LookupContext } from '@/hooks/label/labelRoute';
import { useAction } from '@/hooks/useAction';
import { useProfiles } from '@/hooks/useProfiles';
import type { Identification } from '@/services/api';
import { cacheMatchedLabel } from '@/services/labels/loadLabel';
import { addRecentSearch } from '@/stores/recentSearchesStore';

/** A query joins the recent searches only when it has led to a label. */
export function useOpenCandidate(
  query: string,
  firstPage: Identification | undefined,
  context: LookupContext,
): (candidate: Candidate) => void {
  const { activeProfile } = useProfiles();
  return useAction(async (services, candidate: Candidate) => {
    const matchedLabel = firstPage?.label;
    if (matchedLabel) await cacheMatchedLabel(services, matchedLabel);
    addRecentSearch(activeProfile.id, query);
    Keyboard.dismiss();
    router.push(getLabelHref(candidate, matchedLabel ? 'match' : 'choice', context));
  }).run;
}
