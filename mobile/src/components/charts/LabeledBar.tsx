import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from '../../design-system/AppText';
import { Column, SplitRow } from '../../design-system/layout';
import type { ForegroundColor } from '../../design-system/palette';
import { sizes } from '../../design-system/tokens';

const VALUE_STYLE = { minWidth: sizes.control, marginLeft: 'auto' } as const;

interface LabeledBarProps {
  label: string;
  /** A smaller figure before the value, such as its share. */
  detail?: string;
  detailColor?: ForegroundColor;
  value: string;
}

/** A label and its value, above the bar that is passed as the child. */
export function LabeledBar({
  label,
  detail,
  detailColor = 'secondary',
  value,
  children,
}: PropsWithChildren<LabeledBarProps>): ReactNode {
  return (
    <Column accessible gap="sm">
      <SplitRow align="baseline">
        <AppText>{label}</AppText>
        {detail ? (
          <AppText variant="label" color={detailColor} tabular>
            {detail}
          </AppText>
        ) : null}
        <AppText variant="bodyStrong" align="right" tabular style={VALUE_STYLE}>
          {value}
        </AppText>
      </SplitRow>
      {children}
    </Column>
  );
}
