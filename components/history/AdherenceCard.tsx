import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/components/doses/doseWording';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { describeTakenCount } from '@/domain/doses/describeTakenCount';
import type { LocalDate } from '@/domain/wallClock';
import { useAdherence } from '@/hooks/history/useHistory';
import type { Adherence } from '@/services/doses/loadAdherence';

import { AdherenceRing } from './AdherenceRing';

interface AdherenceCardProps {
  title: string;
  itemId: string | null;
  from: LocalDate;
  to: LocalDate;
}

function describeUntakenDoses({ missedCount, skippedCount }: Adherence): string {
  return joinDetails(
    missedCount > 0 ? `${missedCount} missed` : '',
    skippedCount > 0 ? `${skippedCount} skipped` : '',
  );
}

/** The share of scheduled doses that were taken between two dates. */
export function AdherenceCard({ title, ...range }: AdherenceCardProps) {
  return (
    <QueryView query={useAdherence(range)}>
      {(adherence) => (
        <Card accessible style={styles.card}>
          <AdherenceRing takenFraction={adherence.takenFraction} />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="small" isSecondary>
              {adherence.doseCount > 0
                ? describeTakenCount(adherence)
                : 'No scheduled doses to count'}
            </Text>
            {adherence.takenCount < adherence.doseCount && (
              <Text variant="small" isSecondary>
                {describeUntakenDoses(adherence)}
              </Text>
            )}
          </View>
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: 2 },
});
