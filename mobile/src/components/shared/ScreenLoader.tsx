import type { Permission } from '@hearthline/contracts/permissions';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { usePermission } from '../../context/account';
import { DetailSkeleton } from './DetailSkeleton';
import { getVisibleData, QueryBoundary } from './QueryBoundary';
import { ScreenLayout, type ScreenLayoutProps } from './ScreenLayout';
import { ScreenScroll } from './ScreenScroll';

interface ScreenLoaderProps<Data> extends Pick<ScreenLayoutProps, 'title'> {
  permission: Permission;
  query: UseQueryResult<Data>;
  /** Shaped like the loaded screen. Defaults to a summary card above rows. */
  skeleton?: ReactNode;
  /** For a form, which reads its values once: waits while cached data is being replaced. */
  requiresFreshData?: boolean;
  /** Returns a whole screen, with its own layout. */
  children(data: Data): ReactNode;
}

/** Shows a query's other states in place of a screen that cannot mount without its data. */
export function ScreenLoader<Data>({
  title,
  permission,
  query,
  skeleton = <DetailSkeleton />,
  requiresFreshData,
  children,
}: ScreenLoaderProps<Data>): ReactNode {
  const isPermitted = usePermission(permission);
  const [isWaiting, setIsWaiting] = useState(requiresFreshData);
  if (isWaiting && !query.isFetching) setIsWaiting(false);

  const data = isWaiting ? undefined : getVisibleData(query);
  if (isPermitted && data !== undefined) return children(data);
  return (
    <ScreenLayout title={title} permission={permission}>
      <ScreenScroll>
        <QueryBoundary query={{ ...query, data }} skeleton={skeleton}>
          {() => null}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}
