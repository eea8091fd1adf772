import { credentialRoutes } from '@hearthline/contracts/credentials/routes';
import {
  credentialBodySchema,
  type CredentialBody,
  type CredentialDetail,
} from '@hearthline/contracts/credentials/schemas';
import type { StoredFile } from '@hearthline/contracts/files/schemas';
import type { ReactNode } from 'react';
import { AttachmentField } from '../../components/files/AttachmentField';
import { useAttachment } from '../../components/files/use-attachment';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormLayout } from '../../components/form/FormLayout';
import { OpenSelectField } from '../../components/form/OpenSelectField';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { EmployeeField } from '../../components/people/PersonField';
import { ContentCard } from '../../components/shared/ContentCard';
import { usePermission } from '../../context/account';
import { useApiMutation, useApiQuery } from '../../hooks/api';

interface CredentialFormProps {
  title: string;
  subtitle?: string;
  /** With an `employeeId`, the employee cannot be changed. */
  initialValues: Partial<CredentialBody>;
  initialDocument?: StoredFile | null;
  hasFixedType?: boolean;
  /** The credential to correct. Without it, the form adds one. */
  credentialId?: string;
  onSaved(credential: CredentialDetail): void;
}

function describeResult({ approval, superseded }: CredentialDetail): string {
  if (approval === 'pending') return 'Sent for approval';
  return superseded ? 'Saved as history: one that expires later is on file' : 'Credential saved';
}

export function CredentialForm({
  title,
  subtitle,
  initialValues,
  initialDocument,
  hasFixedType,
  credentialId,
  onSaved,
}: CredentialFormProps): ReactNode {
  const canManage = usePermission('credentials.manage');
  const types = useApiQuery(credentialRoutes.listTypes, {}).data?.items ?? [];
  const form = useAppForm(credentialBodySchema, {
    employeeId: initialValues.employeeId ?? '',
    type: initialValues.type ?? '',
    number: initialValues.number ?? '',
    issuedOn: initialValues.issuedOn ?? null,
    expiresOn: initialValues.expiresOn ?? '',
    documentUrl: initialDocument?.url ?? null,
  });
  const { control } = form;
  const attachment = useAttachment({ control, name: 'documentUrl' }, initialDocument);
  const callbacks = { onSuccess: onSaved, onError: form.showServerError };
  const create = useApiMutation(credentialRoutes.createCredential, {
    ...callbacks,
    successMessage: describeResult,
  });
  const update = useApiMutation(credentialRoutes.updateCredential, {
    ...callbacks,
    successMessage: 'Credential saved',
  });

  return (
    <FormLayout
      title={title}
      subtitle={subtitle}
      submitLabel={canManage ? 'Save' : 'Submit'}
      isDirty={form.formState.isDirty}
      isPending={create.isPending || update.isPending}
      onSubmit={form.handleSubmit(
        (body) =>
          credentialId
            ? update.submit({ params: { id: credentialId }, body })
            : create.submit({ body }),
        form.showValidationError,
      )}
    >
      <ContentCard title={hasFixedType ? initialValues.type : 'Details'}>
        {!initialValues.employeeId && (
          <EmployeeField control={control} name="employeeId" label="Employee" />
        )}
        {!hasFixedType && (
          <OpenSelectField
            control={control}
            name="type"
            label="Type"
            otherLabel="Other type"
            suggestions={types}
          />
        )}
        <TextField
          control={control}
          name="number"
          label="Number (optional)"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        <DateTimeField
          control={control}
          name="issuedOn"
          mode="date"
          label="Issue date (optional)"
          isOptional
        />
        <DateTimeField
          control={control}
          name="expiresOn"
          mode="date"
          label="Expiry date"
          hint="Alerts go out at 30 days, 7 days and on the day."
        />
      </ContentCard>
      <ContentCard>
        <AttachmentField
          label="Document (optional)"
          attachment={attachment}
          hint={canManage ? undefined : 'A clear photo helps your administrator approve it.'}
        />
      </ContentCard>
    </FormLayout>
  );
}
