import { useEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import type { DateTimePickerProps } from '@/device/dateTimePicker';
import { useServices } from '@/hooks/useServices';
import { useColors } from '@/hooks/useTheme';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface PickerSheetProps extends Pick<DateTimePickerProps, 'mode' | 'value' | 'onChange'> {
  title: string;
  /** Called after `onChange`, and alone when the user cancels. */
  onClose(): void;
}

/** Asks for a date or time while it is mounted: Android's own dialog, or a sheet with Done. */
export function PickerSheet({ title, mode, value, onChange, onClose }: PickerSheetProps) {
  const { DateTimePicker, clock } = useServices();
  const [draft, setDraft] = useState(value);
  const pickerProps = {
    mode,
    value: draft,
    preferences: clock.getDisplayPreferences(),
    accentColor: useColors().primary,
    onDismiss: onClose,
  };
  useEffect(() => Keyboard.dismiss(), []);

  function confirmValue(chosenValue: string): void {
    onChange(chosenValue);
    onClose();
  }

  if (Platform.OS === 'android') return <DateTimePicker {...pickerProps} onChange={confirmValue} />;
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.picker}>
        <DateTimePicker {...pickerProps} onChange={setDraft} />
      </View>
      <Button label="Done" onPress={() => confirmValue(draft)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
