import type { AgencyContext } from '../../../infrastructure/context';
import { publishChange } from '../../../infrastructure/realtime/changes';
import { deleteUserPushTokens } from '../../notifications/push-tokens';

/**
 * Ends the user's pending sign-ins, and the sessions, quick sign-in and pushes of every device but
 * `keptDeviceId`. Each table goes before the one that it can add rows to, so a concurrent sign-in
 * or registration leaves nothing behind.
 */
export async function revokeUserDevices(
  context: AgencyContext,
  userId: string,
  keptDeviceId: string | null = null,
): Promise<void> {
  const { database } = context;
  await database.deleteFrom('signInChallenges').where('userId', '=', userId).execute();
  await database
    .deleteFrom('devices')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptDeviceId)
    .execute();
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('deviceId', 'is distinct from', keptDeviceId)
    .execute();
  await deleteUserPushTokens(context, userId, keptDeviceId);
  publishChange(context, 'account', [userId]);
}
