import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from './app';

/** Sets a `SelectField`. Its picker is inline on Android, and in a sheet on iOS. */
export async function selectOption(label, value) {
  const hasSheet = Platform.OS === 'ios';
  if (hasSheet) await pressButton(new RegExp(`^${label}: `));
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
  if (hasSheet) await pressButton('Done');
}
