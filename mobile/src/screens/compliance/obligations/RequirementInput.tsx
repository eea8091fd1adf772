import { requirementRoutes } from '@hearthline/contracts/compliance/requirement-routes';
import type { Requirement } from '@hearthline/contracts/compliance/requirement-schemas';
import { useState, type ReactNode } from 'react';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { ValueButton } from '../../../components/form/ValueBox';
import { ActionButton } from '../../../components/shared/ActionButton';
import { RecordRow } from '../../../components/shared/RecordRow';
import { SearchSheet } from '../../../components/shared/SearchSheet';
import { useApiList } from '../../../hooks/api';

const LABEL = 'Regulation (optional)';

interface RequirementPickerSheetProps {
  isLinked: boolean;
  onSelect(requirement: Requirement | null): void;
  onDismiss(): void;
}

function RequirementPickerSheet({
  isLinked,
  onSelect,
  onDismiss,
}: RequirementPickerSheetProps): ReactNode {
  const [search, setSearch] = useState('');
  const query = useApiList(
    requirementRoutes.listRequirements,
    { query: { search } },
    { keepsPreviousData: true },
  );

  return (
    <SearchSheet
      title="Link a regulation"
      placeholder="Topic or citation"
      search={search}
      onSearch={setSearch}
      query={query}
      renderRow={(requirement) => (
        <RecordRow
          title={requirement.title}
          subtitle={requirement.code}
          onPress={() => onSelect(requirement)}
        />
      )}
      emptyState={{
        icon: 'bank-outline',
        title: 'No requirements yet',
        hint: 'Add your state’s rules in State Requirements.',
      }}
      actions={
        isLinked && (
          <ActionButton label="Remove link" variant="tonal" onPress={() => onSelect(null)} />
        )
      }
      onDismiss={onDismiss}
    />
  );
}

interface RequirementInputProps {
  code: string | undefined;
  onChange(requirement: Requirement | null): void;
}

export function RequirementInput({ code, onChange }: RequirementInputProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectRequirement(requirement: Requirement | null): void {
    setIsSheetOpen(false);
    onChange(requirement);
  }

  return (
    <FieldFrame label={LABEL}>
      <ValueButton
        label={LABEL}
        text={code}
        placeholder="Not linked"
        icon="magnify"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <RequirementPickerSheet
          isLinked={code !== undefined}
          onSelect={selectRequirement}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
