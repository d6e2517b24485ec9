import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Divider } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/constants/layout';
import { formatMetricValue } from '@/domain/health/formatMetricValue';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { useIsCompact } from '@/hooks/useTheme';
import { type MetricWeek, openHealthApp } from '@/services/health/loadHealthWeek';

import { DayAxis, DayList } from './DayValues';
import { WeekChart } from './WeekChart';
import { METRIC_APPEARANCES } from './metricAppearances';

export function MetricCard({ week }: { week: MetricWeek }) {
  const { title, icon, tone, unit } = METRIC_APPEARANCES[week.metric];
  const isCompact = useIsCompact();
  return (
    <Card>
      <View style={isCompact ? styles.stackedHeader : styles.row}>
        <View style={[styles.row, styles.title]}>
          <IconTile icon={icon} tone={tone} />
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
        </View>
        {week.average !== null && (
          <View accessible style={isCompact ? styles.inlineAverage : styles.average}>
            <Text variant="headline">{formatMetricValue(week.metric, week.average)}</Text>
            <Text variant="caption" isSecondary>
              {unit}
            </Text>
          </View>
        )}
      </View>
      {week.average === null ? <MissingData week={week} /> : <MetricDays week={week} />}
    </Card>
  );
}

function MetricDays({ week }: { week: MetricWeek }) {
  const { title, tone, chartType } = METRIC_APPEARANCES[week.metric];
  const { formatDate } = useFormatter();
  const [isListOpen, setIsListOpen] = useState(false);
  const dayDescriptions = week.days.map(
    ({ date, value }) =>
      `${formatDate(date, 'weekdayLong')}: ${value === null ? 'no data' : formatMetricValue(week.metric, value)}`,
  );
  const toggleLabel = isListOpen ? 'Hide each day' : 'Show each day';
  return (
    <>
      <View accessible role="img" aria-label={`${title} chart. ${dayDescriptions.join('. ')}`}>
        <WeekChart type={chartType} tone={tone} days={week.days} />
        <DayAxis week={week} />
      </View>
      <Divider />
      {isListOpen && <DayList week={week} />}
      <TextLink
        label={toggleLabel}
        accessibilityLabel={`${toggleLabel}: ${title}`}
        icon={isListOpen ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsListOpen(!isListOpen)}
      />
    </>
  );
}

function MissingData({ week }: { week: MetricWeek }) {
  const { name } = useServices().health;
  const openApp = useAction(openHealthApp);
  return (
    <>
      <Text variant="small" isSecondary>
        {week.isAllowed
          ? 'No data this week. Either none was recorded, or Doseleaf isn’t allowed to read it.'
          : 'Doseleaf isn’t allowed to read this.'}
      </Text>
      <TextLink label={`Open ${name}`} icon="open-outline" onPress={openApp.run} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedHeader: { gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  average: { alignItems: 'flex-end' },
  inlineAverage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
