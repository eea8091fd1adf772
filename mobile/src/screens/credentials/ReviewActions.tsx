import { credentialRoutes } from '@hearthline/contracts/credentials/routes';
import {
  rejectCredentialBodySchema,
  type CredentialDetail,
} from '@hearthline/contracts/credentials/schemas';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { ActionButton } from '../../components/shared/ActionButton';
import { ButtonRow } from '../../components/shared/ButtonRow';
import { useApiMutation } from '../../hooks/api';

interface RejectSheetProps {
  credential: CredentialDetail;
  onDismiss(): void;
}

function RejectSheet({ credential, onDismiss }: RejectSheetProps): ReactNode {
  const form = useAppForm(rejectCredentialBodySchema, { reason: '' });
  const reject = useApiMutation(credentialRoutes.rejectCredential, {
    successMessage: 'Credential rejected',
    onSuccess: onDismiss,
    onError: form.showServerError,
  });
  return (
    <FormSheet
      title="Reject credential"
      subtitle={`${credential.employeeName} will see your reason`}
      submitLabel="Reject"
      isDestructive
      isDirty={form.formState.isDirty}
      isPending={reject.isPending}
      onSubmit={form.handleSubmit((body) => reject.submit({ params: { id: credential.id }, body }))}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="What needs to be fixed?"
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

export function ReviewActions({ credential }: { credential: CredentialDetail }): ReactNode {
  const [isRejecting, setIsRejecting] = useState(false);
  const approve = useApiMutation(credentialRoutes.approveCredential, {
    successMessage: 'Credential approved',
  });
  return (
    <>
      <ButtonRow>
        <ActionButton
          label="Reject"
          variant="danger"
          requiresConnection
          disabled={approve.isPending}
          onPress={() => setIsRejecting(true)}
        />
        <ActionButton
          label="Approve"
          requiresConnection
          isPending={approve.isPending}
          onPress={() => approve.submit({ params: { id: credential.id } })}
        />
      </ButtonRow>
      {isRejecting && (
        <RejectSheet credential={credential} onDismiss={() => setIsRejecting(false)} />
      )}
    </>
  );
}
