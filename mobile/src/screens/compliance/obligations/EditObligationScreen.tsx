import { obligationRoutes } from '@hearthline/contracts/compliance/obligation-routes';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../hooks/api';
import { ScreenLoader } from '../ScreenLoader';
import { ObligationForm } from './ObligationForm';

export function EditObligationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(obligationRoutes.getObligation, { params: { id } });
  return (
    <ScreenLoader title="Edit Obligation" query={query} requiresFreshData>
      {(obligation) => <ObligationForm id={id} initialValues={obligation} />}
    </ScreenLoader>
  );
}
