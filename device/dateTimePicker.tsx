import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ComponentType, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DisplayPreferences } from '@/domain/formatter';
import { type LocalDate, type LocalTime, toInstant, toWallClock } from '@/domain/wallClock';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: LocalDate | LocalTime;
  preferences: DisplayPreferences;
  accentColor: string;
  /** Android calls it once, on OK. The inline picker of iOS calls it on every change. */
  onChange(value: LocalDate | LocalTime): void;
  /** Android calls it when its dialog is cancelled. */
  onDismiss(): void;
}

export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;

/**
 * The native pickers exchange instants. A time is exchanged in UTC, where daylight saving skips
 * none. A date is exchanged as noon in the device's zone, so that the calendar marks the right today.
 */
function getNativeProps({ mode, value, preferences, onChange }: DateTimePickerProps) {
  const timeZoneName = mode === 'time' ? 'UTC' : preferences.timeZone;
  const wallClock =
    mode === 'time' ? { date: '2000-01-01', time: value } : { date: value, time: '12:00' };
  return {
    mode,
    timeZoneName,
    value: toInstant(wallClock, timeZoneName),
    onValueChange: (_: unknown, instant: Date) =>
      onChange(toWallClock(instant, timeZoneName)[mode]),
  };
}

/** Opens once per mount: the library's component resets the dialog whenever a callback changes. */
function AndroidDialog(props: DateTimePickerProps) {
  const { mode, preferences, onDismiss } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getNativeProps(props),
      is24Hour: preferences.uses24HourClock ?? undefined,
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** Without a `locale`, it follows the device's 12-hour or 24-hour setting. */
function IosPicker(props: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      {...getNativeProps(props)}
      display={props.mode === 'time' ? 'spinner' : 'inline'}
      accentColor={props.accentColor}
    />
  );
}

export const DeviceDateTimePicker: DateTimePickerComponent =
  Platform.OS === 'android' ? AndroidDialog : IosPicker;
