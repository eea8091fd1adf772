import { shiftActionRoutes } from '@hearthline/contracts/scheduling/action-routes';
import { assignBodySchema, type Candidate } from '@hearthline/contracts/scheduling/action-schemas';
import type { ShiftDetail } from '@hearthline/contracts/scheduling/schemas';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/use-app-form';
import { ActionButton } from '../../../components/shared/ActionButton';
import { BottomSheet } from '../../../components/shared/BottomSheet';
import { ButtonRow } from '../../../components/shared/ButtonRow';
import { RowGroup } from '../../../components/shared/ContentCard';
import { NoticeBanner } from '../../../components/shared/NoticeBanner';
import { useAccount } from '../../../context/account';
import { STATUS_HUES } from '../../../design-system/status-hues';
import { useApiMutation } from '../../../hooks/api';
import { usePhoneCall } from '../../../hooks/phone-call';
import { ApiError } from '../../../services/api-client';
import { playResultHaptic } from '../../../services/haptics';
import { CandidateRow } from './CandidateRow';
import { describeVisit, type ShiftSheetProps } from './shift-sheet';

const overrideBodySchema = assignBodySchema.refine(({ reason }) => Boolean(reason), {
  path: ['reason'],
  error: 'Add a reason to assign anyway',
});

function ContactSheet({ shift, onDismiss }: ShiftSheetProps): ReactNode {
  const { employeeName, employeePhone, employeeUserId } = shift;
  const { user } = useAccount();
  const placeCall = usePhoneCall();
  const canMessage = employeeUserId !== null && employeeUserId !== user.id;

  function openConversation(): void {
    onDismiss();
    router.push(`/conversations/new?userId=${employeeUserId}`);
  }

  return (
    <BottomSheet
      title="Shift filled"
      subtitle={describeVisit(shift)}
      onDismiss={onDismiss}
      actions={
        <>
          <ButtonRow>
            {employeePhone ? (
              <ActionButton
                label="Call"
                icon="phone-outline"
                variant="tonal"
                onPress={() => placeCall(employeePhone)}
              />
            ) : null}
            {canMessage && (
              <ActionButton
                label="Message"
                icon="message-text-outline"
                variant="tonal"
                onPress={openConversation}
              />
            )}
          </ButtonRow>
          <ActionButton label="Done" onPress={onDismiss} />
        </>
      }
    >
      <NoticeBanner
        hue={STATUS_HUES.done}
        icon="check-circle-outline"
        title={`${employeeName} is assigned`}
        message={
          employeePhone || canMessage
            ? 'They haven’t been told yet. Let them know now.'
            : 'They haven’t been told yet, and there’s no phone number on file.'
        }
      />
    </BottomSheet>
  );
}

/** Confirms an assignment, then offers to contact the employee. */
export function AssignSheet({
  shift,
  candidate,
  onDismiss,
}: ShiftSheetProps & { candidate: Candidate }): ReactNode {
  const [needsReason, setNeedsReason] = useState(candidate.credentialProblems.length > 0);
  const [assignedShift, setAssignedShift] = useState<ShiftDetail>();
  const form = useAppForm(needsReason ? overrideBodySchema : assignBodySchema, {
    employeeId: candidate.id,
    reason: '',
  });
  const assign = useApiMutation(shiftActionRoutes.assignShift, {
    onSuccess(response) {
      playResultHaptic('success');
      setAssignedShift(response);
    },
    onError(error) {
      if (error instanceof ApiError && error.field === 'reason') setNeedsReason(true);
      form.showServerError(error);
    },
  });
  const employeeError = form.formState.errors.employeeId?.message;
  if (assignedShift) return <ContactSheet shift={assignedShift} onDismiss={onDismiss} />;

  return (
    <FormSheet
      title="Assign this shift?"
      subtitle={describeVisit(shift)}
      submitLabel={needsReason ? 'Assign anyway' : 'Confirm'}
      isDirty={form.formState.isDirty}
      isPending={assign.isPending}
      onSubmit={form.handleSubmit((body) => assign.submit({ params: { id: shift.id }, body }))}
      onDismiss={onDismiss}
    >
      <RowGroup>
        <CandidateRow candidate={candidate} />
      </RowGroup>
      {employeeError ? <NoticeBanner message={employeeError} /> : null}
      {needsReason && (
        <TextField
          control={form.control}
          name="reason"
          label="Reason"
          hint="Needed for an expired or missing credential. Saved in the audit log."
          returnKeyType="done"
        />
      )}
    </FormSheet>
  );
}
