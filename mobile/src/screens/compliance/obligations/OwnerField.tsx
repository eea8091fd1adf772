import { obligationRoutes } from '@hearthline/contracts/compliance/obligation-routes';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SelectField } from '../../../components/form/SelectField';
import type { FieldBinding } from '../../../components/form/use-app-form';
import { useAccount } from '../../../context/account';
import { useApiQuery } from '../../../hooks/api';

export function OwnerField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): ReactNode {
  const { user } = useAccount();
  const owners = useApiQuery(obligationRoutes.listObligationOwners, {}).data?.items ?? [user];
  return (
    <SelectField
      {...binding}
      label="Owner"
      options={owners.map(({ id, displayName }) => ({ value: id, label: displayName }))}
    />
  );
}
