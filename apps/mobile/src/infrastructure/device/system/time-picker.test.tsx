import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { at } from '@test/support/builders';
import { askTime, TimeWheel } from './time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

test('the dialog answers with the chosen time', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
    onValueChange({}, at('2027-01-15 07:05')),
  );

  expect(await askTime('19:00')).toBe('07:05');
});

test('a dismissed dialog answers with nothing', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ onDismiss }) => onDismiss());

  expect(await askTime('19:00')).toBeNull();
});

test('the wheel shows the given time', () => {
  render(<TimeWheel value="19:30" />);

  expect(screen.root.props.value.toTimeString()).toMatch(/^19:30/);
});
