import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ApiError, ConnectionError } from '../../services/api-client';
import { goHome } from '../navigation/actions';
import { SkeletonFrame } from './Skeleton';
import { StateMessage } from './StateMessage';

type Query<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & {
  refetch(): Promise<unknown>;
};

const GO_HOME_ACTION = { label: 'Go to Home', variant: 'tonal', onPress: goHome } as const;

function getRefusalStatus(error: Error | null): number | undefined {
  return error instanceof ApiError && [400, 403, 404].includes(error.status)
    ? error.status
    : undefined;
}

/** Cached data outlasts a failed refetch, but not the server's refusal. */
export function getVisibleData<Data>(query: Query<Data>): Data | undefined {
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

function QueryError({ error, query }: { error: Error; query: Query<unknown> }): ReactNode {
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

  const isConnectionError = error instanceof ConnectionError;
  return (
    <StateMessage
      icon={isConnectionError ? 'cloud-off-outline' : 'alert-circle-outline'}
      hue={isConnectionError ? 'amber' : 'red'}
      title="Couldn’t load this"
      hint={error.message}
      action={{
        label: 'Retry',
        icon: 'refresh',
        isPending: query.isFetching,
        onPress: () => void query.refetch(),
      }}
    />
  );
}

interface QueryBoundaryProps<Data> {
  query: Query<Data>;
  /** Shaped like the loaded content. */
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** The loading, error, not-found and not-permitted states of a query. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return query.error ? (
    <QueryError error={query.error} query={query} />
  ) : (
    <SkeletonFrame>{skeleton}</SkeletonFrame>
  );
}
