import { policyRoutes } from '@hearthline/contracts/compliance/policy-routes';
import type { PolicyDetail } from '@hearthline/contracts/compliance/policy-schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormLoader } from '../../../components/form/FormLoader';
import { useApiQuery } from '../../../hooks/api';
import { useDraft } from '../../../hooks/draft';
import { PolicyForm, type PolicyDraft } from './PolicyForm';
import { PolicySkeleton } from './PolicySkeleton';

/** The editor reads its text once, so it mounts only after any stored draft has loaded. */
function PolicyEditor({ policy }: { policy?: PolicyDetail }): ReactNode {
  const { isLoaded, ...draftProps } = useDraft<PolicyDraft>(`policy:${policy?.id ?? 'new'}`);
  return isLoaded && <PolicyForm policy={policy} {...draftProps} />;
}

export function NewPolicyScreen(): ReactNode {
  return <PolicyEditor />;
}

export function EditPolicyScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(policyRoutes.getPolicy, { params: { id } });
  return (
    <FormLoader
      title="Edit Policy"
      permission="policies.draft"
      query={query}
      skeleton={<PolicySkeleton />}
    >
      {(policy) => <PolicyEditor key={policy.id} policy={policy} />}
    </FormLoader>
  );
}
