import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/layout';
import type { Dose } from '@/domain/doses/dose';
import { useUndoableDoses } from '@/hooks/doses/useUndoableDoses';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors, useIsCompact } from '@/hooks/useTheme';
import { undoDoses } from '@/services/doses/answerDoses';

import type { DoseControls } from './TodayDoseRow';

function describeAnswer(doses: Dose[], { formatter }: DoseControls): string | undefined {
  if (doses.length === 0) return undefined;
  const [{ itemName, time, state }] = doses;
  const subject = doses.length === 1 ? itemName : `${doses.length} doses`;
  return `${subject} (${formatter.formatTime(time)}) marked as ${state}`;
}

/** Confirms the latest answer and offers to undo it. Unlike a toast, it waits for a slow reader. */
export function LastAnswerBar({ controls }: { controls: DoseControls }) {
  const colors = useColors();
  const isCompact = useIsCompact();
  const doses = useUndoableDoses(controls.answers.lastAnsweredIds);
  const doseIds = doses.map(({ id }) => id);
  const message = describeAnswer(doses, controls);
  useAnnouncement(message);

  if (!message) return null;
  const isTaken = doses[0].state === 'taken';
  const { text, tint } = colors.tones[isTaken ? 'success' : 'neutral'];
  return (
    <View style={[styles.bar, isCompact && styles.stacked, { backgroundColor: tint }]}>
      {!isCompact && <Icon name={isTaken ? 'checkmark-circle' : 'remove-circle'} color={text} />}
      <Text variant="small" color={text} style={!isCompact && styles.message}>
        {message}
      </Text>
      <Button
        label="Undo"
        variant="outline"
        size="small"
        isDisabled={controls.answers.isLocked}
        onPress={() => controls.answers.runLocked((services) => undoDoses(services, doseIds))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  message: { flex: 1 },
});
