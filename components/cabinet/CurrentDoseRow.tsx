import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { spacing, spreadRow } from '@/constants/layout';
import { isOpen } from '@/domain/doses/doseEvent';
import type { CurrentDoses } from '@/hooks/cabinet/useCurrentDoses';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useClock';
import { createThemedStyles } from '@/hooks/useTheme';

export function CurrentDoseRow({ itemId, doses }: { itemId: string; doses: CurrentDoses }) {
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const dose = doses.getDose(itemId);
  const answer = dose && !isOpen(dose) ? `${formatTime(dose.time)} dose ${dose.state}` : undefined;
  useAnnouncement(answer);
  if (!dose) return null;

  const label = answer ? 'Undo' : 'Mark taken';
  return (
    <View style={styles.row}>
      <Text variant="smallStrong">{answer ?? `Due ${formatTime(dose.time)}`}</Text>
      <Button
        label={label}
        accessibilityLabel={`${label}: ${dose.itemName}, ${formatTime(dose.time)}`}
        variant={answer ? 'subtle' : 'outline'}
        size="small"
        isDisabled={doses.isLocked}
        onPress={() => (answer ? doses.undoDose(dose) : doses.takeDose(dose))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    ...spreadRow,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
}));
