import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from '../../design-system/AppText';
import type { IconName } from '../../design-system/Icon';
import { Column } from '../../design-system/layout';
import type { Hue } from '../../design-system/palette';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { TintedIcon } from './TintedIcon';

const MIN_ACTION_WIDTH = 220;

export interface StateMessageProps {
  icon: IconName;
  hue?: Hue;
  title: string;
  hint: string;
  action?: ActionButtonProps;
}

/** An empty, error or result state: icon, title, one hint and the next action. */
export function StateMessage({
  icon,
  hue,
  title,
  hint,
  action,
  children,
}: PropsWithChildren<StateMessageProps>): ReactNode {
  return (
    <Column gap="xl" padding="xxl" align="center" justify="center" style={{ flexGrow: 1 }}>
      <TintedIcon name={icon} hue={hue} size="xl" />
      <Column gap="sm" style={{ maxWidth: '100%' }}>
        <AppText variant="title" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="secondary" align="center">
          {hint}
        </AppText>
      </Column>
      {(action ?? children) && (
        <Column gap="sm" style={{ minWidth: MIN_ACTION_WIDTH }}>
          {action && <ActionButton {...action} />}
          {children}
        </Column>
      )}
    </Column>
  );
}
