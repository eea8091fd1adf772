import { messagingRoutes } from '@hearthline/contracts/messaging/routes';
import type { Contact } from '@hearthline/contracts/messaging/schemas';
import { ROLE_LABELS } from '@hearthline/contracts/permissions';
import { useState, type ReactNode } from 'react';
import { InitialsAvatar } from '../../components/shared/InitialsAvatar';
import { RecordList } from '../../components/shared/RecordList';
import { RecordRow } from '../../components/shared/RecordRow';
import { SearchField } from '../../components/shared/SearchField';
import { SelectionMark } from '../../components/shared/SelectionMark';
import type { StateMessageProps } from '../../components/shared/StateMessage';
import { STATUS_HUES } from '../../design-system/status-hues';
import { useApiList } from '../../hooks/api';
import { playSelectionHaptic } from '../../services/haptics';

function getEmptyState(search: string): StateMessageProps {
  return search
    ? { icon: 'magnify', title: 'No matches', hint: `No one here is named “${search}”.` }
    : {
        icon: 'account-multiple-outline',
        title: 'No one to message yet',
        hint: 'People show up here once an owner invites them in Users & Roles.',
      };
}

interface ContactListProps {
  /** Shown above the search field. */
  header?: ReactNode;
  /** With it, rows are checkboxes. */
  selectedIds?: string[];
  /** These people are listed as members and cannot be chosen. */
  memberIds?: string[];
  onPress(userId: string): void;
}

export function ContactList({
  header,
  selectedIds,
  memberIds,
  onPress,
}: ContactListProps): ReactNode {
  const [search, setSearch] = useState('');
  const query = useApiList(
    messagingRoutes.listContacts,
    { query: { search: search || undefined } },
    { keepsPreviousData: true },
  );

  function renderRow({ id, displayName, role }: Contact): ReactNode {
    const isSelected = selectedIds?.includes(id);
    const rowProps = {
      title: displayName,
      subtitle: ROLE_LABELS[role],
      leading: (
        <InitialsAvatar name={displayName} hue={isSelected ? STATUS_HUES.selected : undefined} />
      ),
    };
    if (memberIds?.includes(id)) {
      return <RecordRow {...rowProps} tag={{ label: 'Member', hue: STATUS_HUES.read_only }} />;
    }
    return (
      <RecordRow
        {...rowProps}
        trailing={isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
        accessibilityDetail={isSelected ? 'selected' : undefined}
        onPress={() => {
          playSelectionHaptic();
          onPress(id);
        }}
      />
    );
  }

  return (
    <RecordList
      query={query}
      renderRow={renderRow}
      emptyState={getEmptyState(search)}
      hasFixedHeader
      header={
        <>
          {header}
          <SearchField placeholder="Search people" initialText={search} onSearch={setSearch} />
        </>
      }
    />
  );
}
