import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { WrapRow } from '@/components/ui/WrapRow';
import { radius, spacing } from '@/constants/layout';
import { formatCount } from '@/domain/formatter';
import { MAX_TIMES_PER_DAY } from '@/domain/items/schedule';
import { useTimesField } from '@/hooks/editor/useTimesField';
import { useFormatter } from '@/hooks/useClock';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

import { FieldAnchor } from './FieldAnchor';

export function TimesField() {
  const styles = useStyles();
  const colors = useColors();
  const chipColor = colors.tones.success.text;
  const { formatTime } = useFormatter();
  const { times, error, setCount, replaceTime, removeTime } = useTimesField();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  return (
    <FieldAnchor name="times">
      <View style={styles.stepper}>
        <Text variant="bodyStrong" aria-live="polite" style={styles.count}>
          {times.length === 1 ? 'Once' : formatCount(times.length, 'time')} a day
        </Text>
        <IconButton
          icon="remove"
          accessibilityLabel="Fewer times a day"
          color={colors.text}
          backgroundColor={colors.fill}
          isDisabled={times.length <= 1}
          onPress={() => setCount(times.length - 1)}
        />
        <IconButton
          icon="add"
          accessibilityLabel="More times a day"
          color={colors.text}
          backgroundColor={colors.fill}
          isDisabled={times.length >= MAX_TIMES_PER_DAY}
          onPress={() => setCount(times.length + 1)}
        />
      </View>
      <WrapRow>
        {times.map((time, index) => (
          <View key={index} style={styles.chip}>
            <Touchable
              aria-label={`Change ${formatTime(time)}`}
              onPress={() => setEditedIndex(index)}
              style={[styles.time, times.length === 1 && styles.onlyTime]}
            >
              <Text variant="bodyStrong" color={chipColor}>
                {formatTime(time)}
              </Text>
              {times.length === 1 && <Icon name="pencil" size={18} color={chipColor} />}
            </Touchable>
            {times.length > 1 && (
              <IconButton
                icon="close"
                accessibilityLabel={`Remove ${formatTime(time)}`}
                color={chipColor}
                onPress={() => removeTime(index)}
              />
            )}
          </View>
        ))}
      </WrapRow>
      <FieldError message={error} />
      {!error && times.length > 1 && (
        <Text variant="caption" isSecondary>
          Tap a time to change it.
        </Text>
      )}
      {editedIndex !== null && (
        <PickerSheet
          title="Time of dose"
          mode="time"
          value={times[editedIndex]}
          onChange={(time) => replaceTime(editedIndex, time)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </FieldAnchor>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  count: { flex: 1 },
  chip: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.tones.success.tint,
  },
  time: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  onlyTime: { paddingRight: spacing.lg },
}));
