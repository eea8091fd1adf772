import { useState, type ReactNode } from 'react';
import { ActionButton } from '../../components/shared/ActionButton';

const MORE_COUNT = 50;

/** The first items of a list, and the button that shows more of them. */
export function useVisibleItems<Item>(
  items: Item[],
  initialCount: number,
): { visibleItems: Item[]; moreButton: ReactNode } {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextCount = Math.min(MORE_COUNT, items.length - visibleCount);
  return {
    visibleItems: items.slice(0, visibleCount),
    moreButton: nextCount > 0 && (
      <ActionButton
        label={`Show ${nextCount} more`}
        variant="text"
        onPress={() => setVisibleCount(visibleCount + MORE_COUNT)}
      />
    ),
  };
}
