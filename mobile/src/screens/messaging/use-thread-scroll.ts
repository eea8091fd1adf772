import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import type { ThreadItem } from './thread-items';

// The list is inverted: offset 0 and index 0 are at the latest message.

/** Within this distance of the latest message, the list follows new ones. */
const FOLLOW_THRESHOLD = 120;
const SCROLL_RETRY_DELAY_MS = 100;

interface ThreadScroll {
  listProps: Partial<FlatListProps<ThreadItem>> & { ref: RefObject<FlatList<ThreadItem> | null> };
  isScrolledUp: boolean;
  scrollToLatest(): void;
}

/** Opens the list at the unread marker, and returns to the end when the user sends a message. */
export function useThreadScroll(items: ThreadItem[]): ThreadScroll {
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const markerIndex = items.findIndex(({ type }) => type === 'unreadMarker');
  const latestUnsentKey = items[0]?.type === 'unsent' ? items[0].key : undefined;

  // scrollToIndex fails until the list has measured the marker's row.
  const isSeekingMarker = useRef(true);
  useEffect(() => {
    if (markerIndex < 0) return undefined;
    const timer = setInterval(() => {
      if (!isSeekingMarker.current) return clearInterval(timer);
      isSeekingMarker.current = false;
      listRef.current?.scrollToIndex({ index: markerIndex, viewPosition: 1, animated: false });
    }, SCROLL_RETRY_DELAY_MS);
    return () => clearInterval(timer);
  }, [markerIndex]);

  useEffect(() => {
    if (latestUnsentKey) listRef.current?.scrollToOffset({ offset: 0 });
  }, [latestUnsentKey]);

  return {
    isScrolledUp,
    scrollToLatest: () => listRef.current?.scrollToOffset({ offset: 0 }),
    listProps: {
      ref: listRef,
      // At the end, an inverted list shows a new message by itself.
      maintainVisibleContentPosition: isScrolledUp ? { minIndexForVisible: 0 } : undefined,
      onScroll: ({ nativeEvent }) =>
        setIsScrolledUp(nativeEvent.contentOffset.y > FOLLOW_THRESHOLD),
      onScrollBeginDrag() {
        isSeekingMarker.current = false;
      },
      onScrollToIndexFailed({ index, averageItemLength }) {
        isSeekingMarker.current = true;
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      },
    },
  };
}
