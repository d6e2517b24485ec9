import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { DAY_STATUS_MARKS, describeDaySummary } from '@/components/doses/dayStatus';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/layout';
import type { DayStatus } from '@/domain/doses/dose';
import type { Formatter } from '@/domain/formatter';
import type { DaySummaries } from '@/hooks/doses/useDaySummaries';
import type { CalendarMonth } from '@/hooks/history/useCalendarMonth';
import { useColors } from '@/hooks/useTheme';

const MARK_SIZE = 16;

/** The calendar passes no custom props to its day component. */
export const CalendarDayContext = createContext<{
  month: CalendarMonth;
  summaries: DaySummaries | undefined;
  formatter: Formatter;
} | null>(null);

export function DayStatusIcon({ status }: { status: DayStatus }) {
  const { icon, tone } = DAY_STATUS_MARKS[status];
  return <Icon name={icon} size={MARK_SIZE} color={useColors().tones[tone].text} />;
}

export function CalendarDay({ date: dateData }: { date?: DateData }) {
  const colors = useColors();
  const context = use(CalendarDayContext);
  if (!context || !dateData) return null;

  const { month, summaries, formatter } = context;
  const date = dateData.dateString;
  const summary = summaries?.[date];
  const isSelected = date === month.selectedDate;
  const isFuture = date > month.lastDate;
  const dayName = formatter.formatDate(date, 'long');
  return (
    <Touchable
      aria-label={summaries && !isFuture ? `${dayName}, ${describeDaySummary(summary)}` : dayName}
      aria-selected={isSelected}
      disabled={isFuture}
      onPress={() => month.selectDate(date)}
      style={[
        styles.day,
        isSelected && { borderColor: colors.selected, backgroundColor: colors.fill },
      ]}
    >
      <Text variant={isSelected ? 'smallStrong' : 'small'} maxFontSizeMultiplier={1.3}>
        {dateData.day}
      </Text>
      <View style={styles.mark}>{summary && <DayStatusIcon status={summary.status} />}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingBottom: spacing.xs,
    borderColor: 'transparent',
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
  mark: { height: MARK_SIZE + 1 },
});
