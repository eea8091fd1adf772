import type { ReactNode } from 'react';
import { SkeletonCard, SkeletonRows } from './Skeleton';

export function DetailSkeleton(): ReactNode {
  return (
    <>
      <SkeletonCard />
      <SkeletonRows rowCount={4} />
    </>
  );
}
