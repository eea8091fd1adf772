import { obligationRoutes } from '@hearthline/contracts/compliance/obligation-routes';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormLoader } from '../../../components/form/FormLoader';
import { useApiQuery } from '../../../hooks/api';
import { ObligationForm } from './ObligationForm';

export function EditObligationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(obligationRoutes.getObligation, { params: { id } });
  return (
    <FormLoader title="Edit Obligation" permission="compliance.manage" query={query}>
      {(obligation) => <ObligationForm id={id} initialValues={obligation} />}
    </FormLoader>
  );
}
