import { sql } from 'kysely';
import type { AgencyContext, UserScope } from '../../../infrastructure/context';
import { runAgencyTransaction } from '../../../infrastructure/database/transactions';
import type { Dependencies } from '../../../infrastructure/dependencies';
import { hashToken } from '../../../infrastructure/encryption/tokens';
import { NotFoundError } from '../../../infrastructure/errors';
import type { PushSender } from '../../../infrastructure/push-sender';
import { publishChange } from '../../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../../audit/service';
import { listPushTokens, lockSessionDeviceId } from '../../notifications/push-tokens';
import { createAccountScope, findAccountRecord } from '../accounts';

/** Ends a device's quick sign-in, sessions and pushes. Returns false if the user has no such device. */
async function deleteDevice(
  context: AgencyContext,
  pushSender: PushSender,
  { id, userId }: { id: string; userId: string },
): Promise<boolean> {
  const deviceDeletion = await context.database
    .deleteFrom('devices')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
  const sessionDeletion = await context.database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('deviceId', '=', id)
    .executeTakeFirst();
  const pushToken = (await listPushTokens(context, userId)).find(({ deviceId }) => deviceId === id);
  if (pushToken) await pushSender.unregister(context, pushToken.token);
  publishChange(context, 'account', [userId]);
  return deviceDeletion.numDeletedRows + sessionDeletion.numDeletedRows > 0n;
}

export function logOut(scope: UserScope): Promise<void> {
  return runAgencyTransaction(scope, async (context) => {
    const device = { id: await lockSessionDeviceId(context), userId: scope.user.id };
    await deleteDevice(context, scope.dependencies.pushSender, device);
    recordAuditEvent(context, {
      action: 'sign_out',
      entity: 'session',
      entityId: scope.sessionId,
    });
  });
}

export function revokeDevice(scope: UserScope, id: string): Promise<void> {
  return runAgencyTransaction(scope, async (context) => {
    const device = { id, userId: scope.user.id };
    const isDeleted = await deleteDevice(context, scope.dependencies.pushSender, device);
    if (!isDeleted) throw new NotFoundError('Device');
    recordAuditEvent(context, { action: 'revoke', entity: 'device', entityId: id });
  });
}

/** Succeeds for an unknown `deviceToken`: that device is already signed out. */
export async function logOutDevice(dependencies: Dependencies, deviceToken: string): Promise<void> {
  const device = await dependencies.database
    .selectFrom('devices')
    .select(['id', 'userId'])
    .where('tokenHash', '=', hashToken(deviceToken))
    .executeTakeFirst();
  if (!device) return;
  const record = await findAccountRecord(dependencies, sql`users.id = ${device.userId}`);
  if (!record?.account) return;

  await runAgencyTransaction(createAccountScope(dependencies, record.account), async (context) => {
    if (await deleteDevice(context, dependencies.pushSender, device)) {
      recordAuditEvent(context, { action: 'sign_out', entity: 'session' });
    }
  });
}
