import { useState, type ReactNode } from 'react';
import { Column } from '../../design-system/layout';
import { sizes } from '../../design-system/tokens';
import { ContentCard } from '../shared/ContentCard';
import { ScreenLoader, type ScreenLoaderProps } from '../shared/ScreenLoader';
import { SkeletonBlock } from '../shared/Skeleton';

const SKELETON_FIELD_COUNT = 4;

function FormSkeleton(): ReactNode {
  return (
    <ContentCard gap="lg">
      {Array.from({ length: SKELETON_FIELD_COUNT }, (_value, index) => (
        <Column key={index} gap="sm">
          <SkeletonBlock width="30%" />
          <SkeletonBlock height={sizes.control} />
        </Column>
      ))}
    </ContentCard>
  );
}

/** A form reads its values once, so this also waits while cached data is being replaced. */
export function FormLoader<Data>({
  query,
  skeleton = <FormSkeleton />,
  ...props
}: ScreenLoaderProps<Data>): ReactNode {
  const [isWaiting, setIsWaiting] = useState(true);
  if (isWaiting && !query.isFetching) setIsWaiting(false);
  return (
    <ScreenLoader
      {...props}
      query={isWaiting ? { ...query, data: undefined } : query}
      skeleton={skeleton}
    />
  );
}
