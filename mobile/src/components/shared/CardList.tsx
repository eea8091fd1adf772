import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../design-system/tokens';
import { Hairline, useCardStyle } from './ContentCard';
import { SectionHeading, type SectionHeadingProps } from './SectionHeading';
import { useRefreshControl } from './use-refresh-control';

const OPEN_TOP_STYLE = { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 };
const OPEN_BOTTOM_STYLE = {
  borderBottomWidth: 0,
  borderBottomLeftRadius: 0,
  borderBottomRightRadius: 0,
};

type PassedProp =
  | 'initialScrollIndex'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'onEndReached';

export interface CardListProps<Item> extends Pick<FlashListProps<unknown>, PassedProp> {
  items: Item[] | undefined;
  /**
   * Return a `memo` component, so that a change to one item re-renders no other row. Rows are
   * recycled, so one that has state needs a key.
   */
  renderRow(item: Item): ReactNode;
  /** Consecutive items with the same title form one card under a heading. */
  getSection?(item: Item): SectionHeadingProps;
  onRefresh(): Promise<unknown>;
}

interface Entry<Item> {
  item: Item;
  section: SectionHeadingProps | undefined;
  isFirst: boolean;
  isLast: boolean;
}

function buildEntries<Item>(
  items: Item[],
  getSection: CardListProps<Item>['getSection'],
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

/** A virtualized list drawn as cards. A paged query uses `RecordList`. */
export function CardList<Item extends { id: string | number }>({
  items,
  renderRow,
  getSection,
  onRefresh,
  ...listProps
}: CardListProps<Item>): ReactNode {
  const cardStyle = useCardStyle();
  const insets = useSafeAreaInsets();
  const entries = useMemo(() => buildEntries(items ?? [], getSection), [items, getSection]);

  return (
    <FlashList
      {...listProps}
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
      onEndReachedThreshold={1}
      refreshControl={useRefreshControl(onRefresh)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom: insets.bottom + spacing.lg,
      }}
    />
  );
}
