import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { DAY_STATUS_MARKS } from '@/components/doses/dayStatus';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Divider } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import type { DayStatus } from '@/domain/doses/dose';
import { addDays, getDayOfWeek } from '@/domain/wallClock';
import { useDaySummaries } from '@/hooks/doses/useDaySummaries';
import type { CalendarMonth } from '@/hooks/history/useCalendarMonth';
import { useFormatter, useWallClock } from '@/hooks/useClock';
import { useIsCompact } from '@/hooks/useTheme';

import { CalendarDay, CalendarDayContext, DayStatusIcon } from './CalendarDay';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const LEGEND_STATUSES: DayStatus[] = ['complete', 'partial', 'missed', 'skipped', 'upcoming'];

function WeekdayNames() {
  const formatter = useFormatter();
  const today = useWallClock().date;
  const dates = Array.from({ length: 7 }, (_, index) =>
    addDays(today, index - getDayOfWeek(today)),
  );
  return (
    <View aria-hidden style={styles.weekdays}>
      {dates.map((date) => (
        <Text
          key={date}
          variant="caption"
          isSecondary
          isCentered
          allowFontScaling={false}
          style={styles.fill}
        >
          {formatter.formatDate(date, 'weekdayShort')}
        </Text>
      ))}
    </View>
  );
}

function Legend() {
  return (
    <View style={styles.legend}>
      {LEGEND_STATUSES.map((status) => (
        <View key={status} style={styles.legendEntry}>
          <DayStatusIcon status={status} />
          <Text variant="caption" isSecondary>
            {DAY_STATUS_MARKS[status].label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function MonthCalendar({ month, itemId }: { month: CalendarMonth; itemId: string | null }) {
  const formatter = useFormatter();
  const isCompact = useIsCompact();
  const summaries = useDaySummaries({ itemId, from: month.firstDate, to: month.lastDate });
  return (
    <Card style={[styles.card, isCompact && styles.wideCard]}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          accessibilityLabel="Previous month"
          onPress={() => month.moveMonth(-1)}
        />
        <Text role="heading" variant="bodyStrong" isCentered style={styles.fill}>
          {formatter.formatDate(month.firstDate, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-forward"
          accessibilityLabel="Next month"
          isDisabled={!month.hasNextMonth}
          onPress={() => month.moveMonth(1)}
        />
      </View>
      <CalendarDayContext value={{ month, summaries, formatter }}>
        <Calendar
          initialDate={month.firstDate}
          hideExtraDays
          customHeader={WeekdayNames}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={isCompact && styles.wideGrid}
        />
      </CalendarDayContext>
      <Divider />
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  // Seven 44-point targets need nearly all of a 320-point screen.
  wideCard: { marginHorizontal: -spacing.lg },
  wideGrid: { paddingLeft: 0, paddingRight: 0 },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  fill: { flex: 1 },
  weekdays: { flexDirection: 'row', marginBottom: spacing.xs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
