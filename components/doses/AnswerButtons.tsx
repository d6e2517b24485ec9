import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/layout';

interface AnswerButtonsProps {
  onAnswer(state: 'taken' | 'skipped'): void;
  isDisabled: boolean;
}

export function AnswerButtons({ onAnswer, isDisabled }: AnswerButtonsProps) {
  return (
    <View style={styles.row}>
      <Button
        label="Taken"
        icon="checkmark"
        isDisabled={isDisabled}
        onPress={() => onAnswer('taken')}
        style={styles.taken}
      />
      <Button
        label="Skip"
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
