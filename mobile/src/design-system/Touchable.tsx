import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities } from './tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces in place of the children. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

// React Native maps these roles to no iOS trait, so VoiceOver would announce them as plain text.
const IOS_UNSUPPORTED_ROLES: PressableProps['role'][] = ['tab', 'menuitem'];

export function Touchable({ label, role = 'button', style, ...props }: TouchableProps): ReactNode {
  const isRoleUnsupported = Platform.OS === 'ios' && IOS_UNSUPPORTED_ROLES.includes(role);
  return (
    <Pressable
      role={isRoleUnsupported ? 'button' : role}
      aria-label={label}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        props.disabled && { opacity: opacities.disabled },
      ]}
      {...props}
    />
  );
}
