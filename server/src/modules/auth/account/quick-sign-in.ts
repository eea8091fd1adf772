import {
  QUICK_SIGN_IN_LIFETIME_DAYS,
  type DeviceRegistration,
  type QuickSignInGrant,
} from '@hearthline/contracts/auth/account-schemas';
import type { Session } from '@hearthline/contracts/auth/schemas';
import { addHours } from 'date-fns';
import { sql, type NotNull } from 'kysely';
import type { UserContext } from '../../../infrastructure/context';
import { runAgencyTransaction } from '../../../infrastructure/database/transactions';
import type { Dependencies } from '../../../infrastructure/dependencies';
import { generateToken, hashToken } from '../../../infrastructure/encryption/tokens';
import { ConflictError, UnauthenticatedError } from '../../../infrastructure/errors';
import { recordAuditEvent } from '../../audit/service';
import { lockSessionDeviceId } from '../../notifications/push-tokens';
import { createAccountScope, findActiveAccount } from '../accounts';
import { auditFailedSignIn } from '../failed-sign-ins';
import { startSession } from '../sessions';
import { registerDevice } from './devices';

class QuickSignInEndedError extends UnauthenticatedError {
  constructor() {
    super('quick_sign_in_ended', 'Sign-in failed');
  }
}

function recordQuickSignInChange(
  context: UserContext,
  deviceId: string,
  quickSignIn: boolean,
): void {
  recordAuditEvent(context, {
    action: 'update',
    entity: 'device',
    entityId: deviceId,
    details: { quickSignIn },
  });
}

/** Refused in a session that quick sign-in started, so a secret cannot renew itself. */
export async function enableQuickSignIn(
  context: UserContext,
  registration: DeviceRegistration,
): Promise<QuickSignInGrant> {
  const deviceId = await registerDevice(context, registration);
  const fullSession = await context.database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', context.sessionId)
    .where('isQuickSignIn', '=', false)
    .executeTakeFirst();
  if (!fullSession) {
    throw new ConflictError(
      'full_sign_in_required',
      'Sign in with your password and an emailed code to turn this on',
    );
  }

  const secret = generateToken();
  const { expiresAt } = await context.database
    .updateTable('devices')
    .set({
      quickSignInHash: hashToken(secret),
      quickSignInExpiresAt: addHours(context.now, QUICK_SIGN_IN_LIFETIME_DAYS * 24),
    })
    .where('id', '=', deviceId)
    .returning('quickSignInExpiresAt as expiresAt')
    .$narrowType<{ expiresAt: NotNull }>()
    .executeTakeFirstOrThrow();
  recordQuickSignInChange(context, deviceId, true);
  return { secret, expiresAt };
}

/** Returns the id of the caller's device. */
export async function disableQuickSignIn(context: UserContext): Promise<string> {
  const deviceId = await lockSessionDeviceId(context);
  const update = await context.database
    .updateTable('devices')
    .set({ quickSignInHash: null, quickSignInExpiresAt: null })
    .where('id', '=', deviceId)
    .where('quickSignInHash', 'is not', null)
    .executeTakeFirst();
  if (update.numUpdatedRows > 0n) recordQuickSignInChange(context, deviceId, false);
  return deviceId;
}

export async function logInWithSecret(
  dependencies: Dependencies,
  secret: string,
): Promise<Session> {
  const secretHash = hashToken(secret);
  const account = await findActiveAccount(
    dependencies,
    sql`users.id = (select user_id from devices where quick_sign_in_hash = ${secretHash})`,
  );
  if (!account) throw new QuickSignInEndedError();

  // An expired secret returns instead of throwing, so that its audit event is committed.
  const scope = createAccountScope(dependencies, account);
  const session = await runAgencyTransaction(scope, async (context) => {
    const device = await context.database
      .updateTable('devices')
      .set({ lastSeenAt: context.now })
      .where('quickSignInHash', '=', secretHash)
      .where('quickSignInExpiresAt', '>', context.now.toISOString())
      .returning('id')
      .executeTakeFirst();
    if (device) return startSession(context, account, { deviceId: device.id, isQuickSignIn: true });
    auditFailedSignIn(context, account.user.id);
    return undefined;
  });
  if (!session) throw new QuickSignInEndedError();
  return session;
}
