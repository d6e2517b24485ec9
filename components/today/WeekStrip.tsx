import { selectionAsync } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { DAY_STATUS_MARKS, describeDaySummary } from '@/components/doses/dayStatus';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, pageColumn, radius, spacing } from '@/constants/layout';
import type { DaySummary } from '@/domain/doses/dose';
import { addDays, countDaysBetween, type LocalDate } from '@/domain/wallClock';
import { useDaySummaries } from '@/hooks/doses/useDaySummaries';
import { useFormatter } from '@/hooks/useClock';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

const DAYS_PER_PAGE = 7;
const PAGE_COUNT = 7;
const DAY_COUNT = DAYS_PER_PAGE * PAGE_COUNT;
const MARK_SIZE = 15;

interface WeekStripProps {
  today: LocalDate;
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

function StatusMark({ summary }: { summary?: DaySummary }) {
  const colors = useColors();
  if (!summary) return null;
  const color = {
    complete: colors.headerSuccess,
    partial: colors.headerWarning,
    missed: colors.headerDanger,
    skipped: colors.onHeaderMuted,
    upcoming: colors.onHeaderMuted,
  }[summary.status];
  return <Icon name={DAY_STATUS_MARKS[summary.status].icon} size={MARK_SIZE} color={color} />;
}

function Week({
  firstDate,
  width,
  ...props
}: WeekStripProps & { firstDate: LocalDate; width: number }) {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const dates = Array.from({ length: DAYS_PER_PAGE }, (_, index) => addDays(firstDate, index));
  const summaries = useDaySummaries({ from: firstDate, to: dates[DAYS_PER_PAGE - 1] });

  return (
    <View style={[styles.week, { width }]}>
      {dates.map((date) => {
        const isToday = date === props.today;
        const isSelected = date === props.selectedDate;
        const dayName = `${isToday ? 'Today, ' : ''}${formatter.formatDate(date, 'long')}`;
        return (
          <Touchable
            key={date}
            aria-label={summaries ? `${dayName}, ${describeDaySummary(summaries[date])}` : dayName}
            aria-selected={isSelected}
            onPress={() => {
              void selectionAsync();
              props.onSelect(date);
            }}
            style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
          >
            <Text
              variant="caption"
              allowFontScaling={false}
              color={isSelected ? colors.onHeader : colors.onHeaderMuted}
            >
              {formatter.formatDate(date, 'weekdayShort')}
            </Text>
            <Text variant="bodyStrong" color={colors.onHeader} maxFontSizeMultiplier={1.2}>
              {Number(date.slice(8))}
            </Text>
            <View style={styles.mark}>
              <StatusMark summary={summaries?.[date]} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Pages of seven days, with `today` in the middle of the middle page. */
export function WeekStrip(props: WeekStripProps) {
  const styles = useStyles();
  const listRef = useRef<FlatList<LocalDate>>(null);
  const columnWidth = Math.min(useWindowDimensions().width, pageColumn.maxWidth) - 2 * spacing.page;
  const width = Math.max(columnWidth, DAYS_PER_PAGE * MIN_TARGET_SIZE);

  const firstDate = addDays(props.today, -Math.floor(DAY_COUNT / 2));
  const pageDates = Array.from({ length: PAGE_COUNT }, (_, index) =>
    addDays(firstDate, index * DAYS_PER_PAGE),
  );
  const pageIndex = Math.floor(countDaysBetween(firstDate, props.selectedDate) / DAYS_PER_PAGE);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: pageIndex * width, animated: false });
  }, [pageIndex, props.selectedDate, width]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={pageDates}
      keyExtractor={(date) => date}
      getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
      initialScrollIndex={Math.floor(PAGE_COUNT / 2)}
      initialNumToRender={1}
      windowSize={3}
      renderItem={({ item }) => <Week {...props} firstDate={item} width={width} />}
      style={[styles.strip, { width }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0, alignSelf: 'center', marginTop: spacing.sm },
  week: { flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderColor: 'transparent',
    borderRadius: radius.md,
    borderWidth: 1,
  },
  today: { borderColor: colors.onHeaderMuted },
  selected: { backgroundColor: colors.headerControl },
  mark: { height: MARK_SIZE + 2, justifyContent: 'center' },
}));
