import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { DateTimePicker } from './DateTimePicker';

let mockPickerProps;
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@react-native-community/datetimepicker', () => {
  function showPicker(props) {
    mockPickerProps = props;
    return null;
  }
  return {
    __esModule: true,
    default: showPicker,
    DateTimePickerAndroid: { open: jest.fn(showPicker), dismiss: jest.fn() },
  };
});

function createDatePicker(value, onSelect) {
  return (
    <DateTimePicker
      mode="date"
      title="Due date"
      value={value}
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />
  );
}

function renderDatePicker(value) {
  const onSelect = jest.fn();
  render(createDatePicker(value, onSelect), { wrapper: PaperProvider });
  return onSelect;
}

test.each([0, 23])('a date picked at %i:30 keeps its day', (hour) => {
  const onSelect = renderDatePicker('2027-01-01');

  act(() => mockPickerProps.onValueChange({}, new Date(2027, 1, 21, hour, 30)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));

  expect(onSelect).toHaveBeenCalledWith('2027-02-21');
});

test('the picker opens on the given day', () => {
  renderDatePicker('2027-02-21');

  expect(mockPickerProps.value.toDateString()).toBe('Sun Feb 21 2027');
});

test("a re-render does not reopen Android's dialog", () => {
  DateTimePickerAndroid.open.mockClear();
  renderDatePicker('2027-02-21');

  screen.rerender(createDatePicker('2027-02-21', jest.fn()));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
