import { Platform, type KeyboardTypeOptions } from 'react-native';

/** iOS's numeric keypads have no minus sign. */
export const SIGNED_DECIMAL_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
