import { StyleSheet, View } from 'react-native';

import { describeTakenCount, joinDetails } from '@/components/doses/doseWording';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import type { LocalDate } from '@/domain/wallClock';
import { useAdherence } from '@/hooks/history/useHistory';
import type { TakenShare } from '@/services/doses/loadHistory';

import { ShareRing } from './ShareRing';

interface AdherenceCardProps {
  title: string;
  itemId: string | null;
  from: LocalDate;
  to: LocalDate;
}

function describeUntakenDoses({ missedCount, skippedCount }: TakenShare): string {
  return joinDetails(
    missedCount > 0 ? `${missedCount} missed` : '',
    skippedCount > 0 ? `${skippedCount} skipped` : '',
  );
}

/** The share of scheduled doses that were taken between two dates. */
export function AdherenceCard({ title, ...range }: AdherenceCardProps) {
  return (
    <QueryView query={useAdherence(range)}>
      {(takenShare) => (
        <Card accessible style={styles.card}>
          <ShareRing share={takenShare.share} />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="small" isSecondary>
              {takenShare.doseCount > 0
                ? describeTakenCount(takenShare)
                : 'No scheduled doses to count'}
            </Text>
            {takenShare.takenCount < takenShare.doseCount && (
              <Text variant="small" isSecondary>
                {describeUntakenDoses(takenShare)}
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
