import { StyleSheet, View } from 'react-native';

import { ProGate } from '@/components/pro/ProGate';
import { Badge } from '@/components/ui/Badge';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { spacing, spreadRow } from '@/constants/layout';
import type { LocalDate } from '@/domain/wallClock';
import { useHealthWeek } from '@/hooks/health/useHealthWeek';
import { useFormatter } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import type { MetricWeek } from '@/services/health/loadHealthWeek';

import { HealthStateView } from './HealthStateView';
import { MetricCard } from './MetricCard';

export function HealthWeekScreen() {
  return (
    <ProGate title="Health Week">
      <HealthWeekContent />
    </ProGate>
  );
}

function HealthWeekContent() {
  const { query, requestPermission } = useHealthWeek();
  return (
    <QueryView query={query}>
      {(week) =>
        week.status === 'ready' ? (
          <WeekCharts dates={week.dates} metrics={week.metrics} />
        ) : (
          <HealthStateView status={week.status} requestPermission={requestPermission} />
        )
      }
    </QueryView>
  );
}

function WeekCharts({ dates, metrics }: { dates: LocalDate[]; metrics: MetricWeek[] }) {
  const { name } = useServices().health;
  const { formatDate } = useFormatter();
  return (
    <>
      <View style={styles.header}>
        <View style={spreadRow}>
          <Text role="heading" variant="headline">
            {formatDate(dates[0], 'monthDay')} – {formatDate(dates[dates.length - 1], 'monthDay')}
          </Text>
          <Badge label="Pro" tone="accent" />
        </View>
        <Text variant="small" isSecondary>
          This is the phone owner’s data from {name}, whichever profile is active.
        </Text>
      </View>
      {metrics.map((week) => (
        <MetricCard key={week.metric} week={week} />
      ))}
      <Text variant="caption" isSecondary>
        A gap is a day without data, and averages leave it out. A night counts toward the day it
        ends. These charts aren’t medical advice.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
});
