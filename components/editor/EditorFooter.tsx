import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { formatCount } from '@/domain/formatter';
import { describeDoseTime, type WordingContext } from '@/domain/items/describeDoseTime';
import { useWordingContext } from '@/hooks/doses/useWordingContext';
import { useDraftSchedule } from '@/hooks/editor/useItemForm';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsCompact } from '@/hooks/useTheme';
import { previewSchedule, type SchedulePreview } from '@/services/items/previewSchedule';

/** The two lines of the editor's footer. `preview` is null while the schedule is invalid. */
function describePreview(
  preview: SchedulePreview | null,
  context: WordingContext,
): { title: string; detail: string } {
  if (!preview) return { title: 'No doses yet', detail: 'Finish the schedule' };
  const { doseCount, nextDose, lastDose } = preview;
  if (doseCount !== null) {
    return {
      title: formatCount(doseCount, 'dose'),
      detail: lastDose ? `Last: ${describeDoseTime(lastDose, context)}` : 'No doses left',
    };
  }
  if (!nextDose) return { title: 'As needed', detail: 'Log doses on Today' };
  return { title: 'Ongoing', detail: `Next: ${describeDoseTime(nextDose, context)}` };
}

interface EditorFooterProps {
  itemId?: string;
  isSaving: boolean;
  onSave(): void;
}

export function EditorFooter({ itemId, isSaving, onSave }: EditorFooterProps) {
  const schedule = useDraftSchedule();
  const context = useWordingContext();
  const isCompact = useIsCompact();
  const { data: preview } = useDatabaseQuery(
    // A query key is hashed as JSON, which writes an invalid count (NaN) like an unused one (null).
    ['schedulePreview', itemId, Object.values(schedule).map(String)],
    (services) => previewSchedule(services, schedule, itemId),
    { keepsPreviousData: true },
  );
  const lines = preview === undefined ? null : describePreview(preview, context);

  return (
    <View style={styles.footer}>
      <View accessible aria-live="polite" style={styles.preview}>
        <Text variant="smallStrong" maxFontSizeMultiplier={1.3}>
          {lines?.title}
        </Text>
        <Text variant={isCompact ? 'caption' : 'small'} isSecondary maxFontSizeMultiplier={1.3}>
          {lines?.detail}
        </Text>
      </View>
      <Button
        label="Save"
        isLoading={isSaving}
        onPress={onSave}
        style={!isCompact && styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  preview: { flex: 1 },
  save: { minWidth: 132 },
});
