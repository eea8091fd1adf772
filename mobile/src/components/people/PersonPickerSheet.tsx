import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon } from '../../design-system/Icon';
import { Column } from '../../design-system/layout';
import { getDiscipline, usePersonList, type Person, type PersonType } from '../../hooks/people';
import { BottomSheet } from '../shared/BottomSheet';
import { RowGroup } from '../shared/ContentCard';
import { InitialsAvatar } from '../shared/InitialsAvatar';
import { QueryBoundary } from '../shared/QueryBoundary';
import { RecordRow } from '../shared/RecordRow';
import { SearchField } from '../shared/SearchField';
import { ShowMoreButton } from '../shared/ShowMoreButton';
import { SkeletonRows } from '../shared/Skeleton';
import { TintedIcon } from '../shared/TintedIcon';

const PAGE_SIZE = 20;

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
  const { height } = useWindowDimensions();
  const [search, setSearch] = useState('');
  const query = usePersonList(personType, { search, status: 'active', limit: PAGE_SIZE });

  function renderOption(person: Person | null): ReactNode {
    const isSelected = person ? person.id === selectedId : !selectedId;
    return (
      <RecordRow
        key={person?.id}
        title={person?.name ?? noneLabel ?? ''}
        subtitle={person ? describePerson(person) : undefined}
        leading={
          person ? (
            <InitialsAvatar name={person.name} />
          ) : (
            <TintedIcon name="account-off-outline" hue="slate" />
          )
        }
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'primary' : 'outline'}
            size="lg"
          />
        }
        accessibilityDetail={isSelected ? 'Selected' : undefined}
        onPress={() => onSelect(person)}
      />
    );
  }

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      {/* The sheet keeps its height as results narrow, so the search field does not move. */}
      <Column gap="md" style={{ minHeight: height }}>
        <SearchField placeholder={`Search ${personType}s`} onSearch={setSearch} />
        <Column>
          <QueryBoundary query={query} skeleton={<SkeletonRows />}>
            {(people) => (
              <RowGroup>
                {noneLabel !== undefined && !search && renderOption(null)}
                {people.map(renderOption)}
                {people.length === 0 && (
                  <RecordRow
                    leading={<TintedIcon name="magnify" hue="slate" />}
                    title={search ? 'No matches' : `No active ${personType}s`}
                    subtitle={
                      search
                        ? 'Check the spelling, or try part of the name.'
                        : 'Add or import them in the Directory.'
                    }
                  />
                )}
                {query.hasNextPage && <ShowMoreButton query={query} />}
              </RowGroup>
            )}
          </QueryBoundary>
        </Column>
      </Column>
    </BottomSheet>
  );
}
