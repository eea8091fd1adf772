import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { IconName } from '../../design-system/Icon';
import { usePalette } from '../../design-system/palette';
import { useIsOffline } from '../../services/connectivity';
import type { ActionButtonProps } from './ActionButton';
import { RecordRow } from './RecordRow';
import { TintedIcon } from './TintedIcon';

interface ActionRowProps extends Pick<
  ActionButtonProps,
  'label' | 'onPress' | 'isPending' | 'requiresConnection'
> {
  icon: IconName;
  hint?: string;
  isDestructive?: boolean;
}

/** One choice of a menu, in a `RowGroup`. */
export function ActionRow({
  icon,
  label,
  hint,
  isDestructive,
  isPending,
  requiresConnection,
  onPress,
}: ActionRowProps): ReactNode {
  const palette = usePalette();
  const isOffline = useIsOffline();
  const hue = isDestructive ? 'red' : undefined;
  return (
    <RecordRow
      leading={<TintedIcon name={icon} hue={hue} />}
      title={label}
      titleColor={hue}
      subtitle={hint}
      trailing={isPending && <ActivityIndicator color={palette.primary} />}
      disabled={isPending || (requiresConnection && isOffline)}
      onPress={onPress}
    />
  );
}
