import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { formatShortMetricValue, formatMetricValue } from '@/domain/health/formatMetricValue';
import { useFormatter } from '@/hooks/useClock';
import { useIsCompact } from '@/hooks/useTheme';
import type { MetricWeek } from '@/services/health/loadHealthWeek';

/** The weekday under each column of a chart, with a rounded value where there is room. */
export function DayAxis({ week: { metric, days } }: { week: MetricWeek }) {
  const { formatDate } = useFormatter();
  const isCompact = useIsCompact();
  return (
    <View style={styles.axis}>
      {days.map(({ date, value }) => (
        <View key={date} style={styles.column}>
          <Text variant="caption" isSecondary maxFontSizeMultiplier={1.3}>
            {formatDate(date, isCompact ? 'weekdayNarrow' : 'weekdayShort')}
          </Text>
          {!isCompact && (
            <Text variant="captionStrong">
              {value === null ? '–' : formatShortMetricValue(metric, value)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

export function DayList({ week: { metric, days } }: { week: MetricWeek }) {
  const { formatDate } = useFormatter();
  const isCompact = useIsCompact();
  return days.map(({ date, value }) => (
    <View key={date} accessible style={styles.row}>
      <Text variant="small" isSecondary>
        {formatDate(date, isCompact ? 'weekdayMonthDay' : 'long')}
      </Text>
      <Text variant={value === null ? 'small' : 'smallStrong'} isSecondary={value === null}>
        {value === null ? 'No data' : formatMetricValue(metric, value)}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', marginTop: spacing.sm },
  column: { flex: 1, alignItems: 'center' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
