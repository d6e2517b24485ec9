import { Skeleton } from '@/components/ui/Skeleton';
import { ErrorState } from '@/components/ui/StateView';
import type { Candidate } from '@/domain/label';
import type { NameSearch } from '@/hooks/search/useNameSearch';
import { isInputError } from '@/services/identification/searchByName';

import { CandidateList } from './CandidateList';
import { FilterChips } from './FilterChips';
import { NoSearchResults } from './NoSearchResults';
import { SearchListFooter } from './SearchListFooter';
import { SearchPage } from './SearchPage';
import { SearchSummary } from './SearchSummary';
import { UnavailableSourcesNotice } from './UnavailableSourcesNotice';

interface SearchResultsProps {
  query: string;
  search: NameSearch;
  /** False when leaving for the camera would drop the barcode or item that is being linked. */
  canScanInstead: boolean;
  onSelect(candidate: Candidate): void;
}

export function SearchResults({ query, search, canScanInstead, onSelect }: SearchResultsProps) {
  const { results, filters, setFilters } = search;
  const pages = results.data?.pages ?? [];
  const candidates = pages.flatMap((page) => page.candidates);
  const filterChips = (
    <FilterChips
      options={pages[0]?.availableFilters ?? null}
      filters={filters}
      onChange={setFilters}
    />
  );

  if (candidates.length === 0) {
    return (
      <SearchPage>
        {filterChips}
        {results.isPending && <Skeleton cardCount={4} />}
        {results.isError && (
          <ErrorState
            error={results.error}
            onRetry={isInputError(results.error) ? undefined : results.refetch}
          />
        )}
        {results.isSuccess && <NoSearchResults query={query} canScanInstead={canScanInstead} />}
      </SearchPage>
    );
  }

  const loadNextPage = () => {
    if (results.hasNextPage && !results.isFetching && !results.isError)
      void results.fetchNextPage();
  };
  return (
    <CandidateList
      key={query}
      candidates={candidates}
      onSelect={onSelect}
      onEndReached={loadNextPage}
      header={
        <>
          <UnavailableSourcesNotice
            sources={pages[0].unavailableSources}
            onRetry={results.refetch}
          />
          <SearchSummary query={query} firstPage={pages[0]} />
          {filterChips}
        </>
      }
      footer={<SearchListFooter results={results} canScanInstead={canScanInstead} />}
    />
  );
}
