import type { PushToken } from '@hearthline/contracts/notifications/schemas';
import type { AgencyContext, UserContext } from '../../infrastructure/context';
import { UnauthenticatedError } from '../../infrastructure/errors';
import { recordAuditEvent } from '../audit/service';

interface DevicePushToken extends PushToken {
  deviceId: string;
}

/** Locks the caller's session, so a concurrent sign-out also removes what this transaction adds. */
export async function lockSessionDeviceId(context: UserContext): Promise<string> {
  const session = await context.database
    .selectFrom('sessions')
    .select('deviceId')
    .where('id', '=', context.sessionId)
    .forUpdate()
    .executeTakeFirst();
  if (!session) throw new UnauthenticatedError();
  return session.deviceId;
}

export function listPushTokens(context: AgencyContext, userId: string): Promise<DevicePushToken[]> {
  return context.database
    .selectFrom('pushTokens')
    .select(['token', 'platform', 'deviceId'])
    .where('userId', '=', userId)
    .execute();
}

/** A device has one token, and a token belongs to the user who registered it last. */
export async function savePushToken(context: UserContext, pushToken: PushToken): Promise<void> {
  const owner = { userId: context.user.id, deviceId: await lockSessionDeviceId(context) };
  const isUnchanged = (await listPushTokens(context, owner.userId)).some(
    ({ token, deviceId }) => token === pushToken.token && deviceId === owner.deviceId,
  );
  if (isUnchanged) return;

  await context.database
    .deleteFrom('pushTokens')
    .where((expression) => expression.and(owner))
    .execute();
  const values = { ...owner, ...pushToken };
  await context.database
    .insertInto('pushTokens')
    .values(values)
    .onConflict((conflict) => conflict.columns(['agencyId', 'token']).doUpdateSet(values))
    .execute();
  recordAuditEvent(context, { action: 'create', entity: 'push_token' });
}

export async function deletePushToken(context: AgencyContext, token: string): Promise<void> {
  await context.database.deleteFrom('pushTokens').where('token', '=', token).execute();
}

export async function deleteUserPushTokens(
  context: AgencyContext,
  userId: string,
  keptDeviceId: string | null,
): Promise<void> {
  await context.database
    .deleteFrom('pushTokens')
    .where('userId', '=', userId)
    .where('deviceId', 'is distinct from', keptDeviceId)
    .execute();
}
