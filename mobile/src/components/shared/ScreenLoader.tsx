import type { Permission } from '@hearthline/contracts/permissions';
import type { ReactNode } from 'react';
import { usePermission } from '../../context/account';
import { DetailSkeleton } from './DetailSkeleton';
import { getVisibleData, QueryBoundary, type BoundaryQuery } from './QueryBoundary';
import { ScreenLayout, type ScreenLayoutProps } from './ScreenLayout';
import { ScreenScroll } from './ScreenScroll';

export interface ScreenLoaderProps<Data> extends Pick<ScreenLayoutProps, 'title'> {
  permission: Permission;
  query: BoundaryQuery<Data>;
  /** Shaped like the loaded screen. Defaults to a summary card above rows. */
  skeleton?: ReactNode;
  /** Returns a whole screen, with its own layout. */
  children(data: Data): ReactNode;
}

/** Shows a query's other states in place of a screen that cannot mount without its data. */
export function ScreenLoader<Data>({
  title,
  permission,
  query,
  skeleton = <DetailSkeleton />,
  children,
}: ScreenLoaderProps<Data>): ReactNode {
  const isPermitted = usePermission(permission);
  const data = getVisibleData(query);
  if (isPermitted && data !== undefined) return children(data);
  return (
    <ScreenLayout title={title} permission={permission}>
      <ScreenScroll>
        <QueryBoundary query={query} skeleton={skeleton}>
          {() => null}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}
