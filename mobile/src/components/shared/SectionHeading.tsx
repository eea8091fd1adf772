import type { ReactNode } from 'react';
import { AppText } from '../../design-system/AppText';
import { Row } from '../../design-system/layout';

export interface SectionHeadingProps {
  title: string;
  /** Shown opposite the title. A string becomes secondary text. */
  accessory?: ReactNode;
}

export function SectionHeading({ title, accessory }: SectionHeadingProps): ReactNode {
  return (
    <Row gap="sm" justify="space-between" wrap>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {typeof accessory === 'string' ? (
        <AppText variant="label" color="secondary">
          {accessory}
        </AppText>
      ) : (
        accessory
      )}
    </Row>
  );
}
