import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { STATUS_HUES } from '../../design-system/status-hues';
import { ApiError, ConnectionError } from '../../services/api-client';
import { goHome } from '../navigation/actions';
import { NoticeBanner } from './NoticeBanner';
import { SkeletonFrame } from './Skeleton';
import { StateMessage } from './StateMessage';

export type BoundaryQuery<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & {
  refetch(): Promise<unknown>;
};

const GO_HOME_ACTION = { label: 'Go to Home', variant: 'tonal', onPress: goHome } as const;

const CONNECTION_ERROR_APPEARANCE = {
  icon: 'cloud-off-outline',
  hue: STATUS_HUES.offline,
} as const;
const SERVER_ERROR_APPEARANCE = { icon: 'alert-circle-outline', hue: STATUS_HUES.failed } as const;

function getRefusalStatus(error: Error | null): number | undefined {
  return error instanceof ApiError && [400, 403, 404].includes(error.status)
    ? error.status
    : undefined;
}

/** Cached data outlasts a failed refetch, but not the server's refusal. */
export function getVisibleData<Data>(query: BoundaryQuery<Data>): Data | undefined {
  return getRefusalStatus(query.error) ? undefined : query.data;
}

export function NotPermittedMessage(): ReactNode {
  return (
    <StateMessage
      icon="lock-outline"
      hue="slate"
      title="Not permitted"
      hint="Your role doesn’t include this. Ask your agency’s owner if you need it."
      action={GO_HOME_ACTION}
    />
  );
}

interface QueryErrorProps {
  error: Error;
  query: BoundaryQuery<unknown>;
  isCompact: boolean | undefined;
}

function QueryError({ error, query, isCompact }: QueryErrorProps): ReactNode {
  const status = getRefusalStatus(error);
  if (status === 403) return <NotPermittedMessage />;
  if (status) {
    return (
      <StateMessage
        icon="file-search-outline"
        hue="slate"
        title="Not found"
        hint="This may have been removed, or the link is out of date."
        action={GO_HOME_ACTION}
      />
    );
  }

  const appearance =
    error instanceof ConnectionError ? CONNECTION_ERROR_APPEARANCE : SERVER_ERROR_APPEARANCE;
  const title = 'Couldn’t load this';
  const action = {
    label: 'Retry',
    isPending: query.isFetching,
    onPress: () => void query.refetch(),
  };
  return isCompact ? (
    <NoticeBanner {...appearance} message={title} action={action} />
  ) : (
    <StateMessage
      {...appearance}
      title={title}
      hint={error.message}
      action={{ ...action, icon: 'refresh' }}
    />
  );
}

interface QueryBoundaryProps<Data> {
  query: BoundaryQuery<Data>;
  /** Shaped like the loaded content. */
  skeleton: ReactNode;
  /** For one part of a screen: a failure shows as a banner, and leaves room for the other parts. */
  isCompact?: boolean;
  children(data: Data): ReactNode;
}

/** The loading, error, not-found and not-permitted states of a query. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  isCompact,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return query.error ? (
    <QueryError error={query.error} query={query} isCompact={isCompact} />
  ) : (
    <SkeletonFrame>{skeleton}</SkeletonFrame>
  );
}
