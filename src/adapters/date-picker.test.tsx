import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './date-picker';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the options of the inline picker on iOS, and of the opened dialog on Android. */
function openPicker(props) {
  render(
    <DatePicker
      mode="date"
      value={new Date(2027, 0, 15)}
      label="Deadline"
      valueText="15 Jan 2027"
      appearance={{}}
      {...props}
    />,
  );
  if (Platform.OS === 'ios') return screen.getByLabelText('Deadline').props;
  fireEvent.press(screen.getByRole('button', { name: 'Deadline, 15 Jan 2027' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('reports the date that the user picks', () => {
  const onChange = jest.fn();
  const pickedDate = new Date(2027, 1, 12);

  openPicker({ onChange }).onValueChange({}, pickedDate);

  expect(onChange).toHaveBeenCalledWith(pickedDate);
});

test('passes the minimum date to the system picker', () => {
  const minimumDate = new Date(2027, 0, 10);

  expect(openPicker({ minimumDate }).minimumDate).toBe(minimumDate);
});
