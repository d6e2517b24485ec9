import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, radius, spacing } from '@/constants/layout';
import { describeDays } from '@/domain/items/describeSchedule';
import { ALL_DAYS_OF_WEEK } from '@/domain/items/schedule';
import { addDays, getDayOfWeek } from '@/domain/wallClock';
import { useDraftSchedule, useItemFormContext } from '@/hooks/editor/useItemForm';
import { useFormatter, useWallClock } from '@/hooks/useClock';
import { createThemedStyles, useColors, useIsCompact } from '@/hooks/useTheme';

import { FieldAnchor } from './FieldAnchor';

export function DaysOfWeekField() {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const isCompact = useIsCompact();
  const today = useWallClock().date;
  const sunday = addDays(today, -getDayOfWeek(today));
  const { control } = useItemFormContext();
  const { field, fieldState } = useController({ control, name: 'daysOfWeek' });
  const summary = describeDays(useDraftSchedule(), formatter);

  function toggleDay(toggledDay: number): void {
    const otherDays = field.value.filter((day) => day !== toggledDay);
    field.onChange(
      field.value.includes(toggledDay) ? otherDays : [...otherDays, toggledDay].sort(),
    );
  }

  return (
    <FieldAnchor name="daysOfWeek">
      <Text variant="bodyStrong">{summary || 'No days'}</Text>
      <View style={isCompact ? styles.wrappedDays : styles.days}>
        {ALL_DAYS_OF_WEEK.map((day) => {
          const date = addDays(sunday, day);
          const isSelected = field.value.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatter.formatDate(date, 'weekdayLong')}
              onPress={() => toggleDay(day)}
              style={styles.target}
            >
              <View
                style={[styles.day, isCompact && styles.wideDay, isSelected && styles.selectedDay]}
              >
                <Text variant="smallStrong" color={isSelected ? colors.onSelected : colors.text}>
                  {formatter.formatDate(date, isCompact ? 'weekdayShort' : 'weekdayNarrow')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={fieldState.error?.message} />
    </FieldAnchor>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // On a narrow phone, the seven targets extend into the card's padding.
  days: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    minWidth: ALL_DAYS_OF_WEEK.length * MIN_TARGET_SIZE,
  },
  wrappedDays: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  target: { alignItems: 'center', justifyContent: 'center' },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 40,
    minHeight: 40,
    borderColor: colors.controlBorder,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  wideDay: { minWidth: 58, paddingHorizontal: spacing.sm },
  selectedDay: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
