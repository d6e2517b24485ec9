import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/formatter';
import { isSameQuery } from '@/domain/labels/searchQuery';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Identification } from '@/services/api';

import { UnmatchedWordsNotice } from './UnmatchedWordsNotice';

interface SearchSummaryProps {
  query: string;
  firstPage: Identification;
}

export function SearchSummary({ query, firstPage }: SearchSummaryProps) {
  const total = firstPage.total ?? firstPage.candidates.length;
  const count = formatCount(total, 'label');
  const countText = firstPage.isTruncated ? `At least ${count}.` : `${count}.`;
  const correctedQuery = firstPage.query && !isSameQuery(firstPage.query, query) && firstPage.query;
  useAnnouncement(countText);
  return (
    <>
      {!!correctedQuery && (
        <Notice
          tone="info"
          title={`Showing results for “${correctedQuery}”`}
          message={`You typed “${query}”. Medicines can have similar names, so check your package.`}
        />
      )}
      <UnmatchedWordsNotice words={firstPage.unmatchedWords} />
      <Text variant="small" isSecondary>
        <Text variant="smallStrong">{countText}</Text>{' '}
        {total > 1
          ? 'Ingredients can differ, so pick the maker on your package.'
          : 'Check that it matches your package.'}
      </Text>
    </>
  );
}
