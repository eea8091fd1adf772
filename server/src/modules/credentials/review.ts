import type { CredentialDetail } from '@hearthline/contracts/credentials/schemas';
import type { UserContext } from '../../infrastructure/context';
import { ConflictError } from '../../infrastructure/errors';
import { publishChange } from '../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../audit/service';
import { getEmployee } from '../directory/employees';
import { notifyUsers } from '../notifications/notify-users';
import { listRecipientIds } from '../notifications/recipients';
import { getCredentialDetail, getStoredCredential } from './credential-detail';
import { lockAgencyCredentials, markCurrentCredentials } from './current-credentials';

type Decision =
  { approval: 'approved'; reason?: undefined } | { approval: 'rejected'; reason: string };

export async function requestReview(
  context: UserContext,
  credential: CredentialDetail,
): Promise<void> {
  const managerIds = await listRecipientIds(context, { permission: 'credentials.manage' });
  await notifyUsers(
    context,
    managerIds.map((userId) => ({
      userId,
      kind: 'credential_submitted',
      title: `${credential.type} to review`,
      body: `Submitted by ${credential.employeeName}`,
      path: `/credentials/${credential.id}`,
    })),
  );
}

export async function reviewCredential(
  context: UserContext,
  credentialId: string,
  { approval, reason }: Decision,
): Promise<CredentialDetail> {
  await lockAgencyCredentials(context);
  const {
    id,
    employeeId,
    type,
    approval: previousApproval,
  } = await getStoredCredential(context, credentialId);
  if (previousApproval === approval) return getCredentialDetail(context, id);
  if (previousApproval !== 'pending') {
    throw new ConflictError(
      'already_reviewed',
      `This credential has already been ${previousApproval}`,
    );
  }

  await context.database
    .updateTable('credentials')
    .set({ approval, rejectionReason: context.cipher.encryptText(reason) })
    .where('id', '=', id)
    .execute();
  await markCurrentCredentials(context, [employeeId]);
  recordAuditEvent(context, {
    action: approval === 'approved' ? 'approve' : 'reject',
    entity: 'credential',
    entityId: id,
    details: { employeeId },
    reason,
  });
  publishChange(context, 'credentials');

  const { userId } = await getEmployee(context, employeeId);
  if (userId) {
    await notifyUsers(context, [
      {
        userId,
        kind: 'credential_reviewed',
        title: `${type} ${approval}`,
        body: reason ?? `Approved by ${context.user.displayName}`,
        path: `/credentials/${id}`,
      },
    ]);
  }
  return getCredentialDetail(context, id);
}
