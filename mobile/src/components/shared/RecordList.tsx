import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Gutter } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { spacing } from '../../design-system/tokens';
import type { ListQuery } from '../../hooks/api';
import { ActionButton } from './ActionButton';
import { Hairline, useCardStyle } from './ContentCard';
import { getVisibleData, QueryBoundary } from './QueryBoundary';
import { SectionHeading, type SectionHeadingProps } from './SectionHeading';
import { SkeletonRows } from './Skeleton';
import { StateMessage, type StateMessageProps } from './StateMessage';
import { useRefreshControl } from './use-refresh-control';

/** Below this height, a fixed header would leave too few rows. */
const MIN_HEIGHT_FOR_FIXED_HEADER = 700;

const OPEN_TOP_STYLE = { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 };
const OPEN_BOTTOM_STYLE = {
  borderBottomWidth: 0,
  borderBottomLeftRadius: 0,
  borderBottomRightRadius: 0,
};

interface RecordListProps<Item> {
  query: ListQuery<Item>;
  /** Return a `memo` component, so that a change to one item re-renders no other row. */
  renderRow(item: Item): ReactNode;
  emptyState: StateMessageProps;
  /** Cards and filters above the rows. They scroll with the list unless `hasFixedHeader` is set. */
  header?: ReactNode;
  /** Keeps the header in view on a screen that is tall enough. */
  hasFixedHeader?: boolean;
  /** Consecutive items with the same title form one card under a heading. */
  getSection?(item: Item): SectionHeadingProps;
  /** Under a fixed header, the list scrolls back to its first position when this changes. */
  scrollKey?: string;
  /** The row to open at. Applies only under a fixed header. */
  initialIndex?: number;
  /** Refetches the header's data on pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

interface Entry<Item> {
  item: Item;
  section: SectionHeadingProps | undefined;
  isFirst: boolean;
  isLast: boolean;
}

function buildEntries<Item>(
  items: Item[],
  getSection: RecordListProps<Item>['getSection'],
): Entry<Item>[] {
  const sections = items.map((item) => getSection?.(item));
  const isBoundary = (index: number): boolean =>
    index === 0 || index === items.length || sections[index - 1]?.title !== sections[index]?.title;
  return items.map((item, index) => ({
    item,
    section: sections[index],
    isFirst: isBoundary(index),
    isLast: isBoundary(index + 1),
  }));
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
  header,
  hasFixedHeader,
  getSection,
  scrollKey,
  initialIndex,
  onRefresh,
}: RecordListProps<Item>): ReactNode {
  const cardStyle = useCardStyle();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isHeaderFixed = hasFixedHeader && height / fontScale >= MIN_HEIGHT_FOR_FIXED_HEADER;
  const initialScrollIndex = isHeaderFixed && initialIndex ? initialIndex : undefined;
  const items = getVisibleData(query);
  const entries = useMemo(() => buildEntries(items ?? [], getSection), [items, getSection]);
  const headerElement = header ? (
    <Column gap="md" style={{ paddingBottom: spacing.md }}>
      {header}
    </Column>
  ) : null;

  return (
    <Column grow>
      {isHeaderFixed && <Gutter>{headerElement}</Gutter>}
      <FlashList
        // FlashList reads initialScrollIndex only when it mounts.
        key={isHeaderFixed ? `${scrollKey} ${Boolean(initialScrollIndex)}` : undefined}
        initialScrollIndex={initialScrollIndex}
        data={entries}
        keyExtractor={(entry) => String(entry.item.id)}
        renderItem={({ item: { item, section, isFirst, isLast }, index }) => (
          <>
            {isFirst && section && (
              <View
                style={{
                  paddingTop: index > 0 ? spacing.xl : spacing.xs,
                  paddingBottom: spacing.sm,
                }}
              >
                <SectionHeading {...section} />
              </View>
            )}
            <View style={[cardStyle, !isFirst && OPEN_TOP_STYLE, !isLast && OPEN_BOTTOM_STYLE]}>
              {!isFirst && <Hairline isInset />}
              {renderRow(item)}
            </View>
          </>
        )}
        ListHeaderComponent={isHeaderFixed ? null : headerElement}
        ListEmptyComponent={
          <Column style={{ minHeight: height / 2 }}>
            <QueryBoundary query={query} skeleton={<SkeletonRows />}>
              {() => <StateMessage {...emptyState} />}
            </QueryBoundary>
          </Column>
        }
        ListFooterComponent={items && <ListFooter query={query} />}
        onEndReached={() =>
          query.hasNextPage && !query.isFetching && !query.isError && void query.fetchNextPage()
        }
        onEndReachedThreshold={1}
        refreshControl={useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]))}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: spacing.gutter,
          paddingBottom: insets.bottom + spacing.lg,
        }}
      />
    </Column>
  );
}
