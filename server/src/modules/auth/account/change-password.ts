import type { PasswordChange } from '@hearthline/contracts/auth/account-schemas';
import { sql } from 'kysely';
import type { UserScope } from '../../../infrastructure/context';
import { runAgencyTransaction } from '../../../infrastructure/database/transactions';
import { ValidationError } from '../../../infrastructure/errors';
import { reserveAttempt, resetAttempts, type RateLimit } from '../../../infrastructure/rate-limits';
import { recordAuditEvent } from '../../audit/service';
import { findAccountRecord } from '../accounts';
import { hashNewPassword, savePasswordHash, verifyPassword } from '../passwords';
import { disableQuickSignIn } from './quick-sign-in';
import { revokeUserDevices } from './revoke-devices';

const ATTEMPT_LIMIT: RateLimit = { name: 'password_change', maxAttempts: 5, windowSeconds: 900 };

async function requireCurrentPassword(
  { dependencies, user }: UserScope,
  password: string,
): Promise<void> {
  await reserveAttempt(dependencies, ATTEMPT_LIMIT, user.id);
  const record = await findAccountRecord(dependencies, sql`users.id = ${user.id}`);
  if (!(await verifyPassword(password, record?.passwordHash))) {
    throw new ValidationError('That isn’t your current password', 'currentPassword');
  }
  await resetAttempts(dependencies, ATTEMPT_LIMIT, user.id);
}

/** The caller's device keeps its session and its pushes, and loses quick sign-in. */
export async function changePassword(
  scope: UserScope,
  { currentPassword, password }: PasswordChange,
): Promise<void> {
  await requireCurrentPassword(scope, currentPassword);
  const passwordHash = await hashNewPassword(password);

  const userId = scope.user.id;
  await runAgencyTransaction(scope, async (context) => {
    await savePasswordHash(context, userId, passwordHash);
    const currentDeviceId = await disableQuickSignIn(context);
    await revokeUserDevices(context, userId, currentDeviceId);
    recordAuditEvent(context, { action: 'password_set', entity: 'user', entityId: userId });
  });
}
