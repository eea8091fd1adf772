import type { ReactNode } from 'react';
import { AppText } from '../../design-system/AppText';
import { Row } from '../../design-system/layout';
import type { ForegroundColor } from '../../design-system/palette';
import { sizes, spacing } from '../../design-system/tokens';

interface DetailRowProps {
  label: string;
  value: ReactNode;
  valueColor?: ForegroundColor;
}

/** A label and its value, for a `RowGroup`. */
export function DetailRow({ label, value, valueColor }: DetailRowProps): ReactNode {
  return (
    <Row
      wrap
      justify="space-between"
      style={{
        minHeight: sizes.control,
        columnGap: spacing.lg,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        alignContent: 'center',
      }}
    >
      <AppText color="secondary">{label}</AppText>
      {typeof value === 'string' ? (
        <AppText variant="bodyStrong" color={valueColor}>
          {value}
        </AppText>
      ) : (
        value
      )}
    </Row>
  );
}
