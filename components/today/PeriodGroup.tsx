import { StyleSheet } from 'react-native';

import { getTakeAllLabel } from '@/components/doses/doseWording';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/constants/layout';
import type { DayPeriod, Dose } from '@/domain/doses/dose';
import { groupBy } from '@/domain/groupBy';

import { canTakeFromList, type DoseControls, TodayDoseRow } from './TodayDoseRow';

const PERIOD_HEADINGS: Record<DayPeriod, { title: string; icon: IconName }> = {
  night: { title: 'Night', icon: 'bed-outline' },
  morning: { title: 'Morning', icon: 'partly-sunny-outline' },
  afternoon: { title: 'Afternoon', icon: 'sunny-outline' },
  evening: { title: 'Evening', icon: 'moon-outline' },
};

interface DoseListProps {
  doses: Dose[];
  controls: DoseControls;
}

/** A card for the doses of one time. */
function TimeGroup({ doses, controls }: DoseListProps) {
  const { answers, formatter, today } = controls;
  const openDoses = doses.filter((dose) => canTakeFromList(dose, today));
  const takeAllLabel = getTakeAllLabel(openDoses.length);
  return (
    <RowGroup>
      {doses.map((dose) => (
        <TodayDoseRow key={dose.id} dose={dose} controls={controls} />
      ))}
      {openDoses.length > 1 && (
        <Button
          label={takeAllLabel}
          accessibilityLabel={`${takeAllLabel}, ${formatter.formatTime(doses[0].time)}`}
          variant="outline"
          size="small"
          icon="checkmark-done"
          isDisabled={answers.isLocked}
          onPress={() => answers.answer(openDoses, 'taken')}
          style={styles.takeAll}
        />
      )}
    </RowGroup>
  );
}

export function PeriodGroup({ period, doses, controls }: DoseListProps & { period: DayPeriod }) {
  if (doses.length === 0) return null;
  return (
    <>
      <SectionHeading {...PERIOD_HEADINGS[period]} />
      {[...groupBy(doses, ({ time }) => time)].map(([time, timeDoses]) => (
        <TimeGroup key={time} doses={timeDoses} controls={controls} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ takeAll: { marginVertical: spacing.md } });
