import { StyleSheet, View } from 'react-native';

import { DoseRow } from '@/components/doses/DoseRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import type { Dose } from '@/domain/doses/dose';
import type { Formatter } from '@/domain/formatter';
import type { LocalDate } from '@/domain/wallClock';
import type { ProductKinds } from '@/hooks/doses/useProductKinds';
import type { HistoryDay } from '@/services/doses/loadHistory';

/** Supplied once by the screen, so that a long list adds no query per row. */
export interface HistoryControls {
  formatter: Formatter;
  productKinds: ProductKinds;
  getDayName(date: LocalDate): string;
  openDose(dose: Dose): void;
}

export function HistoryDayGroup({ day, controls }: { day: HistoryDay; controls: HistoryControls }) {
  const { summary } = day;
  const dayName = controls.getDayName(day.date);
  return (
    <View role="region" aria-label={dayName} style={styles.day}>
      <SectionHeading
        title={dayName}
        trailing={
          summary && (
            <Text variant="small" isSecondary>
              {`${summary.takenCount} of ${summary.doseCount} taken`}
            </Text>
          )
        }
      />
      <RowGroup>
        {day.doses.map((dose) => (
          <DoseRow
            key={dose.id}
            dose={dose}
            kind={controls.productKinds.get(dose.itemId)}
            formatter={controls.formatter}
            onOpen={controls.openDose}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ day: { gap: spacing.md } });
