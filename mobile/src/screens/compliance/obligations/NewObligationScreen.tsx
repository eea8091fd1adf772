import { requirementRoutes } from '@hearthline/contracts/compliance/requirement-routes';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScreenLayout } from '../../../components/shared/ScreenLayout';
import { ScreenLoader } from '../../../components/shared/ScreenLoader';
import { usePermission } from '../../../context/account';
import { useApiQuery } from '../../../hooks/api';
import { ObligationForm } from './ObligationForm';

const TITLE = 'New Obligation';

function PrefilledForm({ requirementId }: { requirementId: string }): ReactNode {
  const query = useApiQuery(requirementRoutes.getRequirement, { params: { id: requirementId } });
  return (
    <ScreenLoader title={TITLE} permission="compliance.manage" query={query}>
      {({ title, code, category, recurrence }) => (
        <ObligationForm
          initialValues={{ title, category, recurrence, requirementId, requirementCode: code }}
        />
      )}
    </ScreenLoader>
  );
}

export function NewObligationScreen(): ReactNode {
  const { requirementId } = useLocalSearchParams<{ requirementId?: string }>();
  const isPermitted = usePermission('compliance.manage');
  if (!isPermitted) return <ScreenLayout title={TITLE} permission="compliance.manage" />;
  return requirementId ? <PrefilledForm requirementId={requirementId} /> : <ObligationForm />;
}
