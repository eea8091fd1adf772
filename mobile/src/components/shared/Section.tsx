import type { PropsWithChildren, ReactNode } from 'react';
import { Column } from '../../design-system/layout';
import { spacing } from '../../design-system/tokens';
import { SectionHeading, type SectionHeadingProps } from './SectionHeading';

/** A heading above its cards, set apart from what precedes it. */
export function Section({
  children,
  ...heading
}: PropsWithChildren<SectionHeadingProps>): ReactNode {
  return (
    <Column gap="sm" style={{ paddingTop: spacing.sm }}>
      <SectionHeading {...heading} />
      {children}
    </Column>
  );
}
