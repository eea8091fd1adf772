import { setTimeout as delay } from 'node:timers/promises';
import type { User } from '@hearthline/contracts/users/schemas';
import { differenceInHours } from 'date-fns';
import { sql } from 'kysely';
import type { AgencyContext, AgencyScope } from '../../infrastructure/context';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import type { Dependencies } from '../../infrastructure/dependencies';
import { ConflictError } from '../../infrastructure/errors';
import { reserveAttempt, type RateLimit } from '../../infrastructure/rate-limits';
import { recordAuditEvent } from '../audit/service';
import { createAccountScope, findActiveAccount } from '../auth/accounts';
import { createPasswordResetMail } from '../auth/mails';
import { issueSetupToken } from '../auth/password-setup';
import { deleteSetupToken } from '../auth/passwords';
import { notifyUsers } from '../notifications/notify-users';
import { listRecipientIds } from '../notifications/recipients';
import { getUser } from './queries';
import { lockUser, setResetRequestTime } from './service';

const ACCOUNT_LIMIT: RateLimit = { name: 'reset_account', maxAttempts: 5, windowSeconds: 3600 };
const ADDRESS_LIMIT: RateLimit = { name: 'reset_address', maxAttempts: 50, windowSeconds: 3600 };
const REPEAT_REQUEST_HOURS = 24;
// Only a known email has a request to store. A fixed delay in parallel hides that write's time.
const RESPONSE_DELAY_MS = 250;

async function recordResetRequest(context: AgencyContext, userId: string): Promise<void> {
  const user = await lockUser(context, userId);
  const requestedAt = user.passwordResetRequestedAt;
  const isRepeated =
    requestedAt !== null && differenceInHours(context.now, requestedAt) < REPEAT_REQUEST_HOURS;
  if (user.status !== 'active' || isRepeated) return;

  await setResetRequestTime(context, userId, context.now);
  recordAuditEvent(context, {
    action: 'password_reset_request',
    entity: 'user',
    entityId: userId,
  });
  const ownerIds = await listRecipientIds(context, { role: 'owner' });
  await notifyUsers(
    context,
    ownerIds
      .filter((ownerId) => ownerId !== userId)
      .map((ownerId) => ({
        userId: ownerId,
        kind: 'password_reset_request',
        title: 'Password reset request',
        body: `${user.displayName} can’t sign in and asked for a new password.`,
        path: `/users/${userId}`,
      })),
  );
}

/** The mailbox is the second factor, so this only asks the owners and emails no link. */
export async function requestPasswordReset(
  dependencies: Dependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  await reserveAttempt(dependencies, ADDRESS_LIMIT, ipAddress);
  await reserveAttempt(dependencies, ACCOUNT_LIMIT, email);

  const responseDelay = delay(RESPONSE_DELAY_MS);
  const account = await findActiveAccount(dependencies, sql`users.email = ${email}`);
  if (account) {
    await runAgencyTransaction(createAccountScope(dependencies, account), (context) =>
      recordResetRequest(context, account.user.id),
    );
  }
  await responseDelay;
}

async function lockActiveUser(context: AgencyContext, userId: string): Promise<User> {
  const user = await lockUser(context, userId);
  if (user.status !== 'active') {
    throw new ConflictError('user_not_active', `${user.displayName}’s account is not active`);
  }
  return user;
}

/** The current password stays valid until the link is used. */
export async function sendPasswordReset(scope: AgencyScope, userId: string): Promise<User> {
  const mail = await runAgencyTransaction(scope, async (context) => {
    const user = await lockActiveUser(context, userId);
    if (context.actor.type === 'user' && context.actor.user.id === user.id) {
      throw new ConflictError(
        'own_password_reset',
        'Another owner or the provider must send your password reset',
      );
    }
    recordAuditEvent(context, { action: 'password_reset', entity: 'user', entityId: userId });
    return createPasswordResetMail(user, context.agency, await issueSetupToken(context, userId));
  });
  await scope.dependencies.mailer.sendMail(mail);

  // The request stays pending unless the mail was accepted.
  return runAgencyTransaction(scope, async (context) => {
    await setResetRequestTime(context, userId, null);
    return getUser(context, userId);
  });
}

export async function cancelPasswordReset(context: AgencyContext, userId: string): Promise<User> {
  await lockActiveUser(context, userId);
  await deleteSetupToken(context, userId);
  await setResetRequestTime(context, userId, null);
  recordAuditEvent(context, { action: 'reject', entity: 'user', entityId: userId });
  return getUser(context, userId);
}
