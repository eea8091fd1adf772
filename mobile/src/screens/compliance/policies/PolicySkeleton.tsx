import type { ReactNode } from 'react';
import { ContentCard } from '../../../components/shared/ContentCard';
import { SkeletonBlock } from '../../../components/shared/Skeleton';
import { Column } from '../../../design-system/layout';
import { spacing } from '../../../design-system/tokens';

const PARAGRAPH_COUNT = 3;

export function PolicySkeleton(): ReactNode {
  return (
    <ContentCard gap="xxl">
      <SkeletonBlock width="65%" height={spacing.xxl} />
      {Array.from({ length: PARAGRAPH_COUNT }, (_value, index) => (
        <Column key={index} gap="md">
          <SkeletonBlock width="35%" height={spacing.lg} />
          <SkeletonBlock />
          <SkeletonBlock />
          <SkeletonBlock width="70%" />
        </Column>
      ))}
    </ContentCard>
  );
}
