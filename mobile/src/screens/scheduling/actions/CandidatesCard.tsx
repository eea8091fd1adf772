import { shiftActionRoutes } from '@hearthline/contracts/scheduling/action-routes';
import type { Candidate } from '@hearthline/contracts/scheduling/action-schemas';
import { useState, type ReactNode } from 'react';
import { RowGroup } from '../../../components/shared/ContentCard';
import { QueryBoundary } from '../../../components/shared/QueryBoundary';
import { RecordRow } from '../../../components/shared/RecordRow';
import { RowButton } from '../../../components/shared/RowButton';
import { SearchField } from '../../../components/shared/SearchField';
import { SearchToggle } from '../../../components/shared/SearchToggle';
import { Section } from '../../../components/shared/Section';
import { ShowMoreButton } from '../../../components/shared/ShowMoreButton';
import { SkeletonRows } from '../../../components/shared/Skeleton';
import { TintedIcon } from '../../../components/shared/TintedIcon';
import { useApiList } from '../../../hooks/api';
import { CandidateRow } from './CandidateRow';

const PAGE_SIZE = 5;

interface CandidatesCardProps {
  shiftId: string;
  onSelect(candidate: Candidate): void;
}

export function CandidatesCard({ shiftId, onSelect }: CandidatesCardProps): ReactNode {
  const [search, setSearch] = useState<string>();
  const isSearching = search !== undefined;
  const query = useApiList(
    shiftActionRoutes.listCandidates,
    { params: { id: shiftId }, query: { search: search || undefined, limit: PAGE_SIZE } },
    { keepsPreviousData: true },
  );

  return (
    <Section
      title="Best matches"
      accessory={<SearchToggle label="Search employees" search={search} onChange={setSearch} />}
    >
      {isSearching && (
        <SearchField
          autoFocus
          placeholder="Employee name"
          initialText={search}
          onSearch={setSearch}
        />
      )}
      <QueryBoundary isCompact query={query} skeleton={<SkeletonRows rowCount={PAGE_SIZE} />}>
        {(candidates) => (
          <RowGroup>
            {candidates.length === 0 && (
              <RecordRow
                leading={<TintedIcon name="account-search-outline" hue="slate" />}
                title={search ? 'No one free by that name' : 'No one is free'}
                subtitle="Only active employees with no other shift at this time are listed."
              />
            )}
            {candidates.map((candidate) => (
              <CandidateRow
                key={candidate.id}
                candidate={candidate}
                action={
                  <RowButton
                    label="Assign"
                    accessibilityLabel={`Assign ${candidate.name}`}
                    requiresConnection
                    onPress={() => onSelect(candidate)}
                  />
                }
              />
            ))}
            {query.hasNextPage && <ShowMoreButton query={query} />}
          </RowGroup>
        )}
      </QueryBoundary>
    </Section>
  );
}
