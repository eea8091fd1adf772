import type { NewUser, User } from '@hearthline/contracts/users/schemas';
import type { AgencyContext, AgencyScope } from '../../infrastructure/context';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import { ConflictError } from '../../infrastructure/errors';
import type { Mail } from '../../infrastructure/mail';
import { publishChange } from '../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../audit/service';
import { createInvitationMail } from '../auth/mails';
import { issueSetupToken } from '../auth/password-setup';
import { deleteSetupToken } from '../auth/passwords';
import { getUser } from './queries';
import { createUser, lockUser } from './service';

async function issueInvitation(
  context: AgencyContext,
  userId: string,
): Promise<{ user: User; mail: Mail }> {
  const token = await issueSetupToken(context, userId);
  const user = await getUser(context, userId);
  return { user, mail: createInvitationMail(user, context.agency, token) };
}

async function lockInvitedUser(context: AgencyContext, userId: string): Promise<void> {
  const user = await lockUser(context, userId);
  if (user.status !== 'invited') {
    throw new ConflictError('not_invited', `${user.displayName} has no pending invitation`);
  }
}

export async function revokeInvitation(context: AgencyContext, userId: string): Promise<void> {
  await lockInvitedUser(context, userId);
  await deleteSetupToken(context, userId);
  await context.database
    .updateTable('users')
    .set({ invitationRevokedAt: context.now, active: false, employeeId: null })
    .where('id', '=', userId)
    .execute();
  recordAuditEvent(context, { action: 'revoke', entity: 'user', entityId: userId });
  publishChange(context, 'users');
}

export async function inviteUser(scope: AgencyScope, newUser: NewUser): Promise<User> {
  const { user, mail } = await runAgencyTransaction(scope, async (context) =>
    issueInvitation(context, await createUser(context, newUser)),
  );
  try {
    await scope.dependencies.mailer.sendMail(mail);
  } catch (error) {
    // Releases the email address, so that the same request can be retried.
    await runAgencyTransaction(scope, (context) => revokeInvitation(context, user.id));
    throw error;
  }
  return user;
}

export async function resendInvitation(scope: AgencyScope, userId: string): Promise<User> {
  const { user, mail } = await runAgencyTransaction(scope, async (context) => {
    await lockInvitedUser(context, userId);
    recordAuditEvent(context, { action: 'send', entity: 'user', entityId: userId });
    publishChange(context, 'users');
    return issueInvitation(context, userId);
  });
  await scope.dependencies.mailer.sendMail(mail);
  return user;
}
