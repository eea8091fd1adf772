import type { Permission } from '@hearthline/contracts/permissions';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { usePermission } from '../../context/account';
import { QueryBoundary } from '../shared/QueryBoundary';
import { ScreenLayout, type ScreenLayoutProps } from '../shared/ScreenLayout';
import { ScreenScroll } from '../shared/ScreenScroll';
import { SkeletonCard } from '../shared/Skeleton';

interface RecordFormLoaderProps<Data> extends Pick<ScreenLayoutProps, 'title'> {
  permission: Permission;
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Mounts a `FormLayout` once its record has loaded, and shows the query's state until then. */
export function RecordFormLoader<Data>({
  title,
  permission,
  query,
  children,
}: RecordFormLoaderProps<Data>): ReactNode {
  const isPermitted = usePermission(permission);
  if (isPermitted && query.data !== undefined) return children(query.data);
  return (
    <ScreenLayout title={title} permission={permission}>
      <ScreenScroll>
        <QueryBoundary
          query={query}
          skeleton={
            <>
              <SkeletonCard />
              <SkeletonCard />
            </>
          }
        >
          {() => null}
        </QueryBoundary>
      </ScreenScroll>
    </ScreenLayout>
  );
}
