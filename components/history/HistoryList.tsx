import type { ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { ErrorState, StateView } from '@/components/ui/StateView';
import { pageContent, spacing } from '@/constants/layout';
import { addDays } from '@/domain/wallClock';
import { useHistoryDays } from '@/hooks/history/useHistory';
import { useWallClock } from '@/hooks/useClock';
import { useColors } from '@/hooks/useTheme';

import { AdherenceCard } from './AdherenceCard';
import { type HistoryControls, HistoryDayGroup } from './HistoryDayGroup';
import { HistoryLinks } from './HistoryLinks';

const SUMMARY_DAY_COUNT = 7;

export interface HistoryViewProps {
  itemId: string | null;
  /** The item filter, which scrolls with the content. */
  filter: ReactNode;
  controls: HistoryControls;
}

function EmptyHistory({ isFiltered }: { isFiltered: boolean }) {
  return (
    <StateView
      icon="time-outline"
      title={isFiltered ? 'No doses of this one yet' : 'No history yet'}
      message="Mark a dose on Today, and it will show here."
    >
      <HistoryLinks />
    </StateView>
  );
}

export function HistoryList({ itemId, filter, controls }: HistoryViewProps) {
  const colors = useColors();
  const today = useWallClock().date;
  const query = useHistoryDays(itemId);
  const days = query.isError ? [] : (query.data ?? []);

  function renderEmptyState() {
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return query.isPending ? <Skeleton /> : <EmptyHistory isFiltered={itemId !== null} />;
  }

  const header = (
    <>
      {filter}
      {days.length > 0 && (
        <>
          <AdherenceCard
            title={`Last ${SUMMARY_DAY_COUNT} days`}
            itemId={itemId}
            from={addDays(today, 1 - SUMMARY_DAY_COUNT)}
            to={today}
          />
          <HistoryLinks />
        </>
      )}
    </>
  );

  return (
    <FlatList
      data={days}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => <HistoryDayGroup day={item} controls={controls} />}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={7}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator aria-label="Loading earlier days" color={colors.primary} />
        ) : null
      }
      contentContainerStyle={pageContent}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
