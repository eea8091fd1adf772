import { TextInput } from 'react-native-paper';
import { iconSizes } from '../../design-system/tokens';

/** The props of a `TextField` for dollars. Paper hides an affix while its field is empty, but no icon. */
export const MONEY_INPUT_PROPS = {
  placeholder: '0.00',
  left: <TextInput.Icon icon="currency-usd" size={iconSizes.md} disabled aria-hidden />,
  returnKeyType: 'done',
} as const;
