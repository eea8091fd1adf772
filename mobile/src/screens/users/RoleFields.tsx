import { ROLE_LABELS, ROLES, type Role } from '@hearthline/contracts/permissions';
import type { NewUser } from '@hearthline/contracts/users/schemas';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { SelectInput } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { FINANCE_ACCESS_TEXT, ROLE_DESCRIPTIONS } from './user-labels';

const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

/** The `role` and `financeAccess` fields of the enclosing `FormProvider`. */
export function RoleFields(): ReactNode {
  const { control, setValue } = useFormContext<Pick<NewUser, 'role' | 'financeAccess'>>();
  const { field } = useController({ control, name: 'role' });

  function selectRole(role: Role): void {
    field.onChange(role);
    if (role !== 'admin') setValue('financeAccess', false, { shouldDirty: true });
  }

  return (
    <>
      <SelectInput
        label="Role"
        hint={ROLE_DESCRIPTIONS[field.value]}
        options={ROLE_OPTIONS}
        value={field.value}
        onChange={selectRole}
      />
      {field.value === 'admin' && (
        <SwitchField control={control} name="financeAccess" {...FINANCE_ACCESS_TEXT} />
      )}
    </>
  );
}
