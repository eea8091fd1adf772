import { requirementRoutes } from '@hearthline/contracts/compliance/requirement-routes';
import type { Requirement } from '@hearthline/contracts/compliance/requirement-schemas';
import { useState, type ReactNode } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { FieldFrame, ValueBox } from '../../../components/form/FieldFrame';
import { ActionButton } from '../../../components/shared/ActionButton';
import { BottomSheet } from '../../../components/shared/BottomSheet';
import { RecordRow } from '../../../components/shared/RecordRow';
import { SearchField } from '../../../components/shared/SearchField';
import { Touchable } from '../../../design-system/Touchable';
import { useApiList } from '../../../hooks/api';
import { PagedRows } from '../PagedRows';

const LABEL = 'Regulation (optional)';
const PLACEHOLDER = 'Not linked';

interface RequirementInputProps {
  code: string | undefined;
  onChange(requirement: Requirement | null): void;
}

export function RequirementInput({ code, onChange }: RequirementInputProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const query = useApiList(
    requirementRoutes.listRequirements,
    { query: { search } },
    { enabled: isOpen, keepsPreviousData: true },
  );

  function selectRequirement(requirement: Requirement | null): void {
    setIsOpen(false);
    onChange(requirement);
  }

  return (
    <FieldFrame label={LABEL}>
      <Touchable
        label={`${LABEL}: ${code ?? PLACEHOLDER}`}
        onPress={() => {
          void KeyboardController.dismiss();
          setIsOpen(true);
        }}
      >
        <ValueBox text={code} placeholder={PLACEHOLDER} icon="magnify" hasError={false} />
      </Touchable>
      {isOpen && (
        <BottomSheet
          title="Link a regulation"
          onDismiss={() => setIsOpen(false)}
          actions={
            code && (
              <ActionButton
                label="Remove link"
                variant="tonal"
                onPress={() => selectRequirement(null)}
              />
            )
          }
        >
          <SearchField placeholder="Topic or citation" onSearch={setSearch} />
          <PagedRows
            query={query}
            emptyText="No requirement matches. Try another word."
            renderRow={(requirement) => (
              <RecordRow
                key={requirement.id}
                title={requirement.title}
                subtitle={requirement.code}
                onPress={() => selectRequirement(requirement)}
              />
            )}
          />
        </BottomSheet>
      )}
    </FieldFrame>
  );
}
