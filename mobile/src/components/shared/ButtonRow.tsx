import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { Column, Row } from '../../design-system/layout';

/** Buttons side by side, wrapping when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Row gap="md" wrap>
      {Children.map(
        children,
        (child) => child && <Column style={{ flexGrow: 1, maxWidth: '100%' }}>{child}</Column>,
      )}
    </Row>
  );
}
