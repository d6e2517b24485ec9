import { StyleSheet } from 'react-native';

import { getTakeAllLabel } from '@/components/doses/doseWording';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { spacing } from '@/constants/layout';
import { canTakeFromList, type Dose } from '@/domain/doses/dose';
import { isUnconfirmedMiss } from '@/domain/doses/doseEvent';
import { useMissedDoseCorrection } from '@/hooks/today/useMissedDoseCorrection';

import { type DoseControls, TodayDoseRow } from './TodayDoseRow';

export interface DoseListProps {
  doses: Dose[];
  controls: DoseControls;
}

/** A card for the doses of one time. */
export function TimeGroup({ doses, controls }: DoseListProps) {
  const { answers, formatter, today } = controls;
  const correctDoses = useMissedDoseCorrection(answers);
  const openDoses = doses.filter((dose) => canTakeFromList(dose, today));
  const missedDoses = doses.filter(isUnconfirmedMiss);

  const renderButton = (label: string, onPress: () => void) => (
    <Button
      label={label}
      accessibilityLabel={`${label}, ${formatter.formatTime(doses[0].time)}`}
      variant="outline"
      size="small"
      icon="checkmark-done"
      isDisabled={answers.isLocked}
      onPress={onPress}
      style={styles.button}
    />
  );
  return (
    <RowGroup>
      {doses.map((dose) => (
        <TodayDoseRow key={dose.id} dose={dose} controls={controls} />
      ))}
      {openDoses.length > 1 &&
        renderButton(getTakeAllLabel(openDoses.length), () => answers.answer(openDoses, 'taken'))}
      {missedDoses.length > 1 && renderButton('These were taken', () => correctDoses(missedDoses))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: spacing.md } });
