import { useState } from 'react';
import { View } from 'react-native';

import { radius, spacing, spreadRow } from '@/constants/layout';
import type { LocalDate, LocalTime } from '@/domain/wallClock';
import { useFormatter, useWallClock } from '@/hooks/useClock';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { PickerSheet } from './PickerSheet';
import { Text } from './Text';
import { FieldError } from './TextField';
import { Touchable } from './Touchable';

interface FieldProps<Value> {
  label: string;
  value: Value | null;
  onChange(value: Value): void;
  /** Shown while `value` is null. */
  placeholder?: string;
  error?: string;
}

export function TimeField(props: FieldProps<LocalTime>) {
  const { formatTime } = useFormatter();
  const now = useWallClock();
  const text = props.value && formatTime(props.value);
  return <PickerField {...props} mode="time" text={text} pickerValue={props.value ?? now.time} />;
}

export function DateField(props: FieldProps<LocalDate>) {
  const { formatDate } = useFormatter();
  const today = useWallClock().date;
  const isThisYear = props.value?.startsWith(today.slice(0, 4));
  const text = props.value && formatDate(props.value, isThisYear ? 'weekdayMonthDay' : 'withYear');
  return <PickerField {...props} mode="date" text={text} pickerValue={props.value ?? today} />;
}

interface PickerFieldProps extends FieldProps<string> {
  mode: 'date' | 'time';
  text: string | null;
  pickerValue: string;
}

function PickerField(props: PickerFieldProps) {
  const { label, mode, text, pickerValue, placeholder = 'Choose', error, onChange } = props;
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.field}>
      <Touchable
        aria-label={`${label}: ${text ?? placeholder}`}
        onPress={() => setIsOpen(true)}
        style={styles.row}
      >
        <Text>{label}</Text>
        <View style={[styles.value, !!error && styles.invalidValue]}>
          <Icon name={mode === 'time' ? 'time-outline' : 'calendar-outline'} size={20} />
          <Text variant={text ? 'bodyStrong' : 'body'}>{text ?? placeholder}</Text>
        </View>
      </Touchable>
      <FieldError message={error} />
      {isOpen && (
        <PickerSheet
          title={label}
          mode={mode}
          value={pickerValue}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  row: spreadRow,
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
    minHeight: 44,
    paddingHorizontal: spacing.md,
    borderColor: colors.fill,
    borderRadius: radius.md,
    borderWidth: 2,
    backgroundColor: colors.fill,
  },
  invalidValue: { borderColor: colors.tones.danger.text },
}));
