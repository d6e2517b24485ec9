import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { returnToCamera } from '@/hooks/scan/scanNavigation';
import type { NameSearch } from '@/hooks/search/useNameSearch';
import { describeError } from '@/services/describeError';

interface SearchListFooterProps {
  results: NameSearch['results'];
  canScanInstead: boolean;
}

export function SearchListFooter({ results, canScanInstead }: SearchListFooterProps) {
  if (results.hasNextPage) {
    const hasFailed = results.isFetchNextPageError && !results.isFetchingNextPage;
    return (
      <>
        {hasFailed && <Notice tone="warning" {...describeError(results.error)} />}
        <Button
          label="Show more"
          variant="subtle"
          isLoading={results.isFetchingNextPage}
          onPress={results.fetchNextPage}
        />
      </>
    );
  }
  return (
    <>
      {results.data?.pages[0].isTruncated && (
        <Text variant="small" isSecondary>
          There are more labels than fit here. Add the maker or strength to your search.
        </Text>
      )}
      {canScanInstead && (
        <Button
          label="Scan the barcode instead"
          icon="barcode-outline"
          variant="outline"
          onPress={() => returnToCamera('barcode')}
        />
      )}
    </>
  );
}
