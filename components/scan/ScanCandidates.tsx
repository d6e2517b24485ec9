import { router } from 'expo-router';

import { CandidateList } from '@/components/search/CandidateList';
import { UnavailableSourcesNotice } from '@/components/search/UnavailableSourcesNotice';
import { UnmatchedWordsNotice } from '@/components/search/UnmatchedWordsNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getLabelHref, getSearchHref, type LookupContext } from '@/hooks/label/labelRoute';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Identification } from '@/services/api';
import type { Capture } from '@/stores/scanStore';

function describeCandidates(kind: Capture['kind'], query: string | null): string {
  if (kind === 'barcode') return 'This barcode doesn’t settle which product you have.';
  return query ? `We read “${query}” in the photo.` : 'These labels fit the photo.';
}

interface ScanCandidatesProps {
  kind: Capture['kind'];
  identification: Identification;
  context: LookupContext;
  onRetry(): void;
}

export function ScanCandidates({ kind, identification, context, onRetry }: ScanCandidatesProps) {
  const { candidates, query, total, reason, unavailableSources, unmatchedWords, isTruncated } =
    identification;
  const explanation = describeCandidates(kind, query);
  const hasMoreCandidates = !!query && (isTruncated || (total ?? 0) > candidates.length);
  useAnnouncement(explanation);

  const header = (
    <>
      <UnavailableSourcesNotice sources={unavailableSources} onRetry={onRetry} />
      {reason === 'severalProducts' && (
        <Notice tone="warning" message="The photo seems to show more than one product." />
      )}
      <UnmatchedWordsNotice words={unmatchedWords} />
      <Text variant="small" isSecondary>
        <Text variant="smallStrong">{explanation}</Text> Ingredients can differ, so pick the name,
        strength and maker on your package.
      </Text>
      {hasMoreCandidates && (
        <Button
          label={isTruncated ? 'Narrow this list' : `Filter all ${total} labels`}
          icon="options-outline"
          variant="outline"
          size="small"
          onPress={() => router.push(getSearchHref(context, query))}
        />
      )}
    </>
  );
  // A scanned lot is dropped here, since the user may go on to search for any other product.
  const searchContext = context.unknownGtin ? context : {};
  return (
    <Screen
      title={candidates.length > 1 ? 'Which one is yours?' : 'Is this yours?'}
      hasOwnScrolling
    >
      <CandidateList
        candidates={candidates}
        header={header}
        footer={
          <Button
            label="Not here? Type the name"
            variant="outline"
            onPress={() => router.push(getSearchHref(searchContext, query ?? undefined))}
          />
        }
        onSelect={(candidate) => router.push(getLabelHref(candidate, 'choice', context))}
      />
    </Screen>
  );
}
