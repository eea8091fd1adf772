import { TextInput } from 'react-native';

/** A test picks a value with `fillField('Picker value', '2027-02-21')`. */
export function FakeDateTimePicker({ value, onSelect }) {
  return <TextInput aria-label="Picker value" value={value} onChangeText={onSelect} />;
}
