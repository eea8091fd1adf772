import { obligationRoutes } from '@hearthline/contracts/compliance/obligation-routes';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScreenLoader } from '../../../components/shared/ScreenLoader';
import { useApiQuery } from '../../../hooks/api';
import { ObligationForm } from './ObligationForm';

export function EditObligationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(obligationRoutes.getObligation, { params: { id } });
  return (
    <ScreenLoader
      title="Edit Obligation"
      permission="compliance.manage"
      query={query}
      requiresFreshData
    >
      {(obligation) => <ObligationForm id={id} initialValues={obligation} />}
    </ScreenLoader>
  );
}
