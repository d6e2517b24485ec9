import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { PickerSheet } from '@/components/ui/PickerSheet';
import { DeviceDateTimePicker } from '@/device/dateTimePicker';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

const isAndroid = Platform.OS === 'android';
const openDialog = jest.mocked(DateTimePickerAndroid.open);
const onChange = jest.fn();
const onClose = jest.fn();

function createPicker(mode: 'date' | 'time', value: string, timeZone = 'America/New_York') {
  const services = {
    DateTimePicker: DeviceDateTimePicker,
    clock: { getDisplayPreferences: () => ({ locale: 'en-US', uses24HourClock: true, timeZone }) },
  } as Services;
  return (
    <ServicesContext value={services}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <PickerSheet title="When" mode={mode} value={value} onChange={onChange} onClose={onClose} />
      </SafeAreaInsetsContext>
    </ServicesContext>
  );
}

function getNativeProps() {
  if (isAndroid) return openDialog.mock.calls[0][0];
  return screen.UNSAFE_getByType('DateTimePicker' as never).props;
}

function chooseInstant(instant: string) {
  act(() => getNativeProps().onValueChange({}, new Date(instant)));
  if (!isAndroid) fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

beforeEach(() => jest.clearAllMocks());

test('a time is shown in a zone without daylight saving', () => {
  render(createPicker('time', '02:30'));
  expect(getNativeProps()).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T02:30Z'),
  });
});

test('a chosen time is reported as a wall-clock time', () => {
  render(createPicker('time', '08:00'));
  chooseInstant('2000-01-01T00:05Z');
  expect(onChange.mock.calls).toEqual([['00:05']]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['America/New_York', '2027-03-14T12:00-04:00'],
  ['Pacific/Kiritimati', '2027-03-14T12:00+14:00'],
  ['Pacific/Pago_Pago', '2027-03-14T12:00-11:00'],
])('a date keeps its day in %s', (timeZone, noon) => {
  render(createPicker('date', '2027-03-14', timeZone));
  expect(getNativeProps()).toMatchObject({ timeZoneName: timeZone, value: new Date(noon) });
  chooseInstant(noon);
  expect(onChange).toHaveBeenCalledWith('2027-03-14');
});

test('cancelling changes nothing', () => {
  render(createPicker('time', '08:00'));
  if (isAndroid) getNativeProps().onDismiss();
  else fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onChange).not.toHaveBeenCalled();
});

if (isAndroid) {
  test('the dialog follows the 24-hour setting', () => {
    render(createPicker('time', '08:00'));
    expect(getNativeProps().is24Hour).toBe(true);
  });

  test('a render does not reset the open dialog', () => {
    render(createPicker('time', '08:00'));
    screen.rerender(createPicker('time', '08:00'));
    expect(openDialog).toHaveBeenCalledTimes(1);
  });
} else {
  test('turning the spinner reports nothing before Done', () => {
    render(createPicker('time', '08:00'));
    act(() => getNativeProps().onValueChange({}, new Date('2000-01-01T09:00Z')));
    expect(onChange).not.toHaveBeenCalled();
  });
}
