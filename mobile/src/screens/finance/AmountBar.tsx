import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from '../../design-system/AppText';
import { Column, Row } from '../../design-system/layout';
import type { ForegroundColor } from '../../design-system/palette';

interface AmountBarProps {
  label: string;
  /** A smaller figure before the amount, such as its share. */
  detail?: string;
  detailColor?: ForegroundColor;
  amount: string;
}

/** A label and its amount, above the bar that is passed as the child. */
export function AmountBar({
  label,
  detail,
  detailColor = 'secondary',
  amount,
  children,
}: PropsWithChildren<AmountBarProps>): ReactNode {
  return (
    <Column accessible gap="sm">
      <Row gap="md" align="baseline">
        <AppText grow numberOfLines={2}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="label" color={detailColor} tabular>
            {detail}
          </AppText>
        ) : null}
        <AppText variant="bodyStrong" tabular>
          {amount}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}
