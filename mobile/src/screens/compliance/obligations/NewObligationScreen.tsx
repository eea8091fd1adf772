import { requirementRoutes } from '@hearthline/contracts/compliance/requirement-routes';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormLoader } from '../../../components/form/FormLoader';
import { useApiQuery } from '../../../hooks/api';
import { ObligationForm } from './ObligationForm';

function PrefilledForm({ requirementId }: { requirementId: string }): ReactNode {
  const query = useApiQuery(requirementRoutes.getRequirement, { params: { id: requirementId } });
  return (
    <FormLoader title="New Obligation" permission="compliance.manage" query={query}>
      {({ title, code, category, recurrence }) => (
        <ObligationForm
          initialValues={{ title, category, recurrence, requirementId, requirementCode: code }}
        />
      )}
    </FormLoader>
  );
}

export function NewObligationScreen(): ReactNode {
  const { requirementId } = useLocalSearchParams<{ requirementId?: string }>();
  return requirementId ? <PrefilledForm requirementId={requirementId} /> : <ObligationForm />;
}
