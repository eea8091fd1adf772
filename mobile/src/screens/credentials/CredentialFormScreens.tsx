import { credentialRoutes } from '@hearthline/contracts/credentials/routes';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormLoader } from '../../components/form/FormLoader';
import { goBack } from '../../components/navigation/actions';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { useAccount, usePermission } from '../../context/account';
import { useApiQuery } from '../../hooks/api';
import { usePersonList } from '../../hooks/people';
import { CredentialForm } from './CredentialForm';

export function NewCredentialScreen(): ReactNode {
  const params = useLocalSearchParams<{ employeeId?: string; type?: string }>();
  const { user } = useAccount();
  const canManage = usePermission('credentials.manage');
  const employeeId = canManage ? params.employeeId : (user.employeeId ?? undefined);
  const employeeQuery = usePersonList(
    'employee',
    { id: employeeId, limit: 1 },
    canManage && employeeId !== undefined,
  );
  if (!canManage && !employeeId)
    return <ScreenLayout title="Add Credential" permission="credentials.manage" />;

  return (
    <CredentialForm
      title="Add Credential"
      subtitle={canManage ? employeeQuery.data?.[0]?.name : user.displayName}
      initialValues={{ employeeId, type: params.type }}
      onSaved={goBack}
    />
  );
}

export function EditCredentialScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(credentialRoutes.getCredential, { params: { id } });
  return (
    <FormLoader title="Edit Credential" permission="credentials.manage" query={query}>
      {(credential) => (
        <CredentialForm
          title="Edit Credential"
          subtitle={credential.employeeName}
          credentialId={id}
          initialValues={credential}
          initialDocument={credential.document}
          onSaved={goBack}
        />
      )}
    </FormLoader>
  );
}

/** A renewal starts without dates. A rejected credential keeps them, to be submitted again. */
export function RenewCredentialScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(credentialRoutes.getCredential, { params: { id } });
  return (
    <FormLoader title="Renew Credential" permission="credentials.own" query={query}>
      {({ employeeId, employeeName, type, number, approval, issuedOn, expiresOn }) => (
        <CredentialForm
          title={approval === 'rejected' ? 'Submit Again' : 'Renew Credential'}
          subtitle={employeeName}
          initialValues={{
            employeeId,
            type,
            number,
            ...(approval === 'rejected' && { issuedOn, expiresOn }),
          }}
          hasFixedType
          onSaved={(renewal) => router.dismissTo(`/credentials/${renewal.id}`)}
        />
      )}
    </FormLoader>
  );
}
