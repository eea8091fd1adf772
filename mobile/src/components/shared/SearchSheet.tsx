import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Gutter } from '../../design-system/layout';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { RecordList, type RecordListProps } from './RecordList';
import { SearchField } from './SearchField';
import type { StateMessageProps } from './StateMessage';

interface SearchSheetProps<Item>
  extends
    Omit<BottomSheetProps, 'hasScrollingChild'>,
    Pick<RecordListProps<Item>, 'query' | 'renderRow' | 'emptyState' | 'header'> {
  placeholder: string;
  /** The text that `query` searches for. `emptyState` applies only without it. */
  search: string;
  onSearch(search: string): void;
}

/** A sheet with a search field above a virtualized, paged list. */
export function SearchSheet<Item extends { id: string | number }>({
  query,
  renderRow,
  emptyState,
  header,
  placeholder,
  search,
  onSearch,
  ...sheetProps
}: SearchSheetProps<Item>): ReactNode {
  const { height } = useWindowDimensions();
  const noMatchesState: StateMessageProps = {
    icon: 'magnify',
    title: 'No matches',
    hint: `Nothing matches “${search}”. Check the spelling, or try fewer words.`,
  };

  return (
    <BottomSheet {...sheetProps} hasScrollingChild>
      {/* The sheet keeps its height as results narrow, so the search field does not move. */}
      <Column gap="md" style={{ height, flexShrink: 1 }}>
        <Gutter>
          <SearchField placeholder={placeholder} initialText={search} onSearch={onSearch} />
        </Gutter>
        <RecordList
          query={query}
          renderRow={renderRow}
          header={!search && header}
          emptyState={search ? noMatchesState : emptyState}
        />
      </Column>
    </BottomSheet>
  );
}
