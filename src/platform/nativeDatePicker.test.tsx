import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { nativeDatePicker } from './nativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** Returns the props that the library received on this platform. */
async function renderPicker(props) {
  await render(<nativeDatePicker.View localeTag="en-GB" {...props} />);
  return (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];
}

test('maximumDate allows the whole of that day', async () => {
  const { maximumDate } = await renderPicker({ mode: 'date', value: '2027-05-12', maximumDate: '2027-05-12' });

  expect(maximumDate).toEqual(new Date(2027, 4, 12, 23, 59, 59));
});

test('a minimumDate after maximumDate is moved back to it', async () => {
  const limits = { minimumDate: '2027-05-13', maximumDate: '2027-05-12' };

  const { minimumDate } = await renderPicker({ mode: 'date', value: '2027-05-12', ...limits });

  expect(minimumDate).toEqual(new Date(2027, 4, 12));
});

test.each([
  ['date', '2027-05-12', '2027-03-01'],
  ['time', '09:00', '23:45'],
])('a %s is reported as the local wall clock', async (mode, value, expectedValue) => {
  const onChange = jest.fn();
  const { onValueChange } = await renderPicker({ mode, value, onChange });

  onValueChange({}, new Date(2027, 2, 1, 23, 45));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
