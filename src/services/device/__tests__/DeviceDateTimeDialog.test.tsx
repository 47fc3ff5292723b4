import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { loadFonts } from '@/theme/fonts';
import { setTimeZone } from '@dev/testing/timeZone';

import { DeviceDateTimeDialog } from '../DeviceDateTimeDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openDialog(mode: 'date' | 'time', value: string) {
  const callbacks = { onSelect: jest.fn(), onCancel: jest.fn() };
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <DeviceDateTimeDialog title="Date" mode={mode} value={value} {...callbacks} />
    </SafeAreaInsetsContext>,
  );
  return callbacks;
}

function getPickerProps() {
  if (Platform.OS === 'ios') return screen.getByTestId('date-time-picker').props;
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

function pickInstant(instant: Date) {
  if (Platform.OS === 'android') return getPickerProps().onValueChange({}, instant);
  fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, instant);
  fireEvent.press(screen.getByLabelText('Done'));
}

beforeAll(loadFonts);
beforeEach(() => setTimeZone('America/Los_Angeles'));

test('opens on the local date', () => {
  openDialog('date', '2027-01-13');
  expect(getPickerProps().value.toDateString()).toBe('Wed Jan 13 2027');
});

test('returns the local date of an evening that is already tomorrow in UTC', () => {
  const { onSelect } = openDialog('date', '2027-01-13');
  pickInstant(new Date('2027-01-11T04:00Z'));
  expect(onSelect).toHaveBeenCalledWith('2027-01-10');
});

test('returns an unchanged time as it was', () => {
  const { onSelect } = openDialog('time', '02:30');
  pickInstant(getPickerProps().value);
  expect(onSelect).toHaveBeenCalledWith('02:30');
});

test('reports a dismissal', () => {
  const { onCancel } = openDialog('date', '2027-01-13');
  if (Platform.OS === 'android') getPickerProps().onDismiss();
  else fireEvent.press(screen.getByLabelText('Close Date'));
  expect(onCancel).toHaveBeenCalledTimes(1);
});
