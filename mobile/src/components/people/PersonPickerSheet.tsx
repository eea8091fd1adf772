import { useState, type ReactNode } from 'react';
import { getDiscipline, usePersonList, type Person, type PersonType } from '../../hooks/people';
import { RowGroup } from '../shared/ContentCard';
import { InitialsAvatar } from '../shared/InitialsAvatar';
import { RecordRow } from '../shared/RecordRow';
import { SearchSheet } from '../shared/SearchSheet';
import { SelectionMark } from '../shared/SelectionMark';
import { TintedIcon } from '../shared/TintedIcon';

/** "RN · ID B-101": what tells namesakes apart. */
export function describePerson(person: Person): string {
  return [getDiscipline(person), person.externalId && `ID ${person.externalId}`]
    .filter(Boolean)
    .join(' · ');
}

interface PersonPickerSheetProps {
  personType: PersonType;
  title: string;
  selectedId?: string | null;
  /** Adds a first row with this title, which selects null. */
  noneLabel?: string;
  onSelect(person: Person | null): void;
  onDismiss(): void;
}

/** Searches the active employees or clients. */
export function PersonPickerSheet({
  personType,
  title,
  selectedId,
  noneLabel,
  onSelect,
  onDismiss,
}: PersonPickerSheetProps): ReactNode {
  const [search, setSearch] = useState('');
  const query = usePersonList(personType, { search, status: 'active' });

  function renderOption(person: Person | null): ReactNode {
    const isSelected = person ? person.id === selectedId : !selectedId;
    return (
      <RecordRow
        title={person?.name ?? noneLabel ?? ''}
        subtitle={person ? describePerson(person) : undefined}
        leading={
          person ? (
            <InitialsAvatar name={person.name} />
          ) : (
            <TintedIcon name="account-off-outline" hue="slate" />
          )
        }
        trailing={<SelectionMark isSelected={isSelected} />}
        accessibilityDetail={isSelected ? 'Selected' : undefined}
        onPress={() => onSelect(person)}
      />
    );
  }

  return (
    <SearchSheet<Person>
      title={title}
      placeholder={`Search ${personType}s`}
      search={search}
      onSearch={setSearch}
      query={query}
      renderRow={renderOption}
      header={noneLabel !== undefined && <RowGroup>{renderOption(null)}</RowGroup>}
      emptyState={{
        icon: 'account-search-outline',
        title: `No active ${personType}s`,
        hint: 'Add or import them in the Directory.',
      }}
      onDismiss={onDismiss}
    />
  );
}
