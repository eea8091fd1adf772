import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { DateTimePicker } from './DateTimePicker';

let mockPickerProps;
jest.mock('@react-native-community/datetimepicker', () => (props) => {
  mockPickerProps = props;
  return null;
});

function renderDatePicker(value) {
  const onSelect = jest.fn();
  render(
    <DateTimePicker
      mode="date"
      title="Due date"
      value={value}
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />,
    { wrapper: PaperProvider },
  );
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
