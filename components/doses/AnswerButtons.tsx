import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/layout';

import { getTakeAllLabel } from './doseWording';

interface AnswerButtonsProps {
  onAnswer(state: 'taken' | 'skipped'): void;
  doseCount: number;
  /** An early dose gets a quieter button, which does not invite taking it now. */
  isEarly: boolean;
  isDisabled: boolean;
}

export function AnswerButtons({ onAnswer, doseCount, isEarly, isDisabled }: AnswerButtonsProps) {
  const isSingle = doseCount === 1;
  return (
    <View style={styles.row}>
      <Button
        label={isSingle ? 'Taken' : getTakeAllLabel(doseCount)}
        variant={isEarly ? 'outline' : 'primary'}
        icon={isSingle && !isEarly ? 'checkmark' : undefined}
        isDisabled={isDisabled}
        onPress={() => onAnswer('taken')}
        style={styles.taken}
      />
      <Button
        label={isSingle ? 'Skip' : 'Skip all'}
        variant="subtle"
        isDisabled={isDisabled}
        onPress={() => onAnswer('skipped')}
        style={styles.skip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  taken: { flexGrow: 8 },
  skip: { flexGrow: 1 },
});
