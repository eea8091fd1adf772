import type { ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions } from 'react-native';
import { Column, Gutter } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { spacing } from '../../design-system/tokens';
import type { ListQuery } from '../../hooks/api';
import { ActionButton } from './ActionButton';
import { CardList, type CardListProps } from './CardList';
import { RowGroup } from './ContentCard';
import { getVisibleData, QueryBoundary } from './QueryBoundary';
import { RecordRow } from './RecordRow';
import { SkeletonRows } from './Skeleton';
import { StateMessage, type StateMessageProps } from './StateMessage';
import { TintedIcon } from './TintedIcon';

/** Below this height, a fixed header would leave too few rows. */
const MIN_HEIGHT_FOR_FIXED_HEADER = 700;

export interface RecordListProps<Item> extends Pick<
  CardListProps<Item>,
  'renderRow' | 'getSection'
> {
  query: ListQuery<Item>;
  emptyState: StateMessageProps;
  /** For a list below a record's details: its empty and error states take only one row. */
  isCompact?: boolean;
  /** Cards and filters above the rows. They scroll with the list unless `hasFixedHeader` is set. */
  header?: ReactNode;
  /** Keeps the header in view on a screen that is tall enough. */
  hasFixedHeader?: boolean;
  /** Under a fixed header, the list scrolls back to its first position when this changes. */
  scrollKey?: string;
  /** The row to open at. Applies only under a fixed header. */
  initialIndex?: number;
  /** Refetches the header's data on pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

function EmptyRow({ icon, title, hint }: StateMessageProps): ReactNode {
  return (
    <RowGroup>
      <RecordRow leading={<TintedIcon name={icon} hue="slate" />} title={title} subtitle={hint} />
    </RowGroup>
  );
}

function ListFooter({ query }: { query: ListQuery<unknown> }): ReactNode {
  const palette = usePalette();
  if (query.isFetchingNextPage)
    return (
      <ActivityIndicator
        aria-label="Loading more"
        color={palette.primary}
        style={{ padding: spacing.lg }}
      />
    );
  return (
    query.hasNextPage && (
      <ActionButton label="Load more" variant="text" onPress={() => void query.fetchNextPage()} />
    )
  );
}

/** A virtualized, paged list drawn as cards, with all of its query's states. */
export function RecordList<Item extends { id: string | number }>({
  query,
  renderRow,
  emptyState,
  isCompact,
  header,
  hasFixedHeader,
  getSection,
  scrollKey,
  initialIndex,
  onRefresh,
}: RecordListProps<Item>): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isHeaderFixed = hasFixedHeader && height / fontScale >= MIN_HEIGHT_FOR_FIXED_HEADER;
  const initialScrollIndex = isHeaderFixed && initialIndex ? initialIndex : undefined;
  const items = getVisibleData(query);
  const headerElement = header ? (
    <Column gap="md" style={{ paddingBottom: spacing.md }}>
      {header}
    </Column>
  ) : null;

  return (
    <Column grow>
      {isHeaderFixed && <Gutter>{headerElement}</Gutter>}
      <CardList
        // FlashList reads initialScrollIndex only when it mounts.
        key={isHeaderFixed ? `${scrollKey} ${Boolean(initialScrollIndex)}` : undefined}
        initialScrollIndex={initialScrollIndex}
        items={items}
        renderRow={renderRow}
        getSection={getSection}
        ListHeaderComponent={isHeaderFixed ? null : headerElement}
        ListEmptyComponent={
          <Column style={!isCompact && { minHeight: height / 2 }}>
            <QueryBoundary isCompact={isCompact} query={query} skeleton={<SkeletonRows />}>
              {() => (isCompact ? <EmptyRow {...emptyState} /> : <StateMessage {...emptyState} />)}
            </QueryBoundary>
          </Column>
        }
        ListFooterComponent={items && <ListFooter query={query} />}
        onEndReached={() =>
          query.hasNextPage && !query.isFetching && !query.isError && void query.fetchNextPage()
        }
        onRefresh={() => Promise.all([query.refetch(), onRefresh?.()])}
      />
    </Column>
  );
}
