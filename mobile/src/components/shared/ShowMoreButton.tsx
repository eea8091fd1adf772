import type { ReactNode } from 'react';
import type { ListQuery } from '../../hooks/api';
import { ActionButton } from './ActionButton';

/** Loads the next page of a list that is not a `RecordList`, such as one in a sheet. */
export function ShowMoreButton({ query }: { query: ListQuery<unknown> }): ReactNode {
  return (
    <ActionButton
      label="Show more"
      variant="text"
      isPending={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
