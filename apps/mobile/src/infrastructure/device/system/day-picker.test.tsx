import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { at } from '@test/support/builders';
import { askDay, DayWheel } from './day-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

test('the dialog answers with the day on the phone’s own calendar', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
    onValueChange({}, at('2027-06-19 00:00')),
  );

  expect(await askDay('2027-03-01')).toBe('2027-06-19');
});

test('a dismissed dialog answers with nothing', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ onDismiss }) => onDismiss());

  expect(await askDay('2027-03-01')).toBeNull();
});

test('the wheel shows the given day', () => {
  render(<DayWheel value="2027-06-19" />);

  expect(screen.root.props.value).toEqual(at('2027-06-19 00:00'));
});
