import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  onChange(value: Date): void;
}

export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;

export function DeviceDateTimePicker({ mode, value, onChange }: DateTimePickerProps) {
  return (
    <NativeDateTimePicker mode={mode} value={value} onValueChange={(_, date) => onChange(date)} />
  );
}
