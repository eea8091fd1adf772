import { ACTION_TEXTS } from '@hearthline/contracts/audit/action-texts';
import { ENTITY_TEXTS } from '@hearthline/contracts/audit/entity-texts';
import { auditFilterSchema, type AuditFilter } from '@hearthline/contracts/audit/schemas';
import { AUDIT_ACTIONS, AUDIT_ENTITIES } from '@hearthline/contracts/audit/vocabulary';
import { useState, type ReactNode } from 'react';
import { DateTimeInput } from '../../components/form/DateTimeField';
import { SelectInput } from '../../components/form/SelectField';
import { ActionButton } from '../../components/shared/ActionButton';
import { BottomSheet } from '../../components/shared/BottomSheet';
import { ButtonRow } from '../../components/shared/ButtonRow';
import { Column, Row, useIsNarrow } from '../../design-system/layout';
import { UserInput } from './UserInput';

/** The first option has an empty value and clears the filter. */
function listOptions<Value extends string>(
  emptyLabel: string,
  values: readonly Value[],
  texts: Record<Value, { label: string }>,
): { value: Value | ''; label: string }[] {
  const options = values.map((value) => ({ value, label: texts[value].label }));
  return [
    { value: '', label: emptyLabel },
    ...options.sort((a, b) => a.label.localeCompare(b.label)),
  ];
}

const ACTION_OPTIONS = listOptions('Any action', AUDIT_ACTIONS, ACTION_TEXTS);
const ENTITY_OPTIONS = listOptions('Any record', AUDIT_ENTITIES, ENTITY_TEXTS);

interface AuditFilterSheetProps {
  filter: AuditFilter;
  onApply(filter: AuditFilter): void;
  onDismiss(): void;
}

export function AuditFilterSheet({ filter, onApply, onDismiss }: AuditFilterSheetProps): ReactNode {
  const isNarrow = useIsNarrow();
  const DateLayout = isNarrow ? Column : Row;
  const [draft, setDraft] = useState(filter);
  const updateDraft = (changes: AuditFilter): void => setDraft({ ...draft, ...changes });
  const dateError = auditFilterSchema.safeParse(draft).error?.issues[0]?.message;

  function applyFilter(newFilter: AuditFilter): void {
    onApply(newFilter);
    onDismiss();
  }

  return (
    <BottomSheet
      title="Filter entries"
      onDismiss={onDismiss}
      actions={
        <ButtonRow>
          <ActionButton label="Clear all" variant="tonal" onPress={() => applyFilter({})} />
          <ActionButton
            label="Show entries"
            disabled={Boolean(dateError)}
            onPress={() => applyFilter(draft)}
          />
        </ButtonRow>
      }
    >
      <UserInput value={draft.userId} onChange={(userId) => updateDraft({ userId })} />
      <SelectInput
        label="Action"
        options={ACTION_OPTIONS}
        value={draft.action ?? ''}
        onChange={(action) => updateDraft({ action: action || undefined })}
      />
      <SelectInput
        label="Record type"
        options={ENTITY_OPTIONS}
        value={draft.entity ?? ''}
        onChange={(entity) => updateDraft({ entity: entity || undefined })}
      />
      <DateLayout gap="md" align="stretch">
        <Column grow={!isNarrow}>
          <DateTimeInput
            mode="date"
            label="From"
            value={draft.from}
            onChange={(from) => updateDraft({ from })}
          />
        </Column>
        <Column grow={!isNarrow}>
          <DateTimeInput
            mode="date"
            label="To"
            value={draft.to}
            error={dateError}
            onChange={(to) => updateDraft({ to })}
          />
        </Column>
      </DateLayout>
    </BottomSheet>
  );
}
