import type { Device, DeviceRegistration } from '@hearthline/contracts/auth/account-schemas';
import { MAX_PAGE_SIZE } from '@hearthline/contracts/fields';
import { sql } from 'kysely';
import type { UserContext } from '../../../infrastructure/context';
import { acquireAgencyLock } from '../../../infrastructure/database/locks';
import { hashToken } from '../../../infrastructure/encryption/tokens';
import { publishChange } from '../../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../../audit/service';
import { lockSessionDeviceId } from '../../notifications/push-tokens';

/** Links the caller's session to the device that has `deviceToken`, and returns that device's id. */
export async function registerDevice(
  context: UserContext,
  { deviceToken, name }: DeviceRegistration,
): Promise<string> {
  const { database, cipher, user, sessionId, now } = context;
  const values = {
    tokenHash: hashToken(deviceToken),
    name: cipher.encryptText(name),
    lastSeenAt: now,
  };
  await acquireAgencyLock(context, `devices:${user.id}`);
  const knownDevice = await database
    .updateTable('devices')
    .set(values)
    .where('userId', '=', user.id)
    .where('tokenHash', '=', values.tokenHash)
    .returning('id')
    .executeTakeFirst();
  if (knownDevice) {
    await database
      .updateTable('sessions')
      .set({ deviceId: knownDevice.id })
      .where('id', '=', sessionId)
      .execute();
    return knownDevice.id;
  }

  const id = await lockSessionDeviceId(context);
  await database
    .insertInto('devices')
    .values({ id, userId: user.id, ...values })
    .onConflict((conflict) => conflict.columns(['agencyId', 'id']).doUpdateSet(values))
    .execute();
  recordAuditEvent(context, { action: 'create', entity: 'device', entityId: id });
  // Only for a new device: a known one registers at every app start, and the event refetches Home.
  publishChange(context, 'account', [user.id]);
  return id;
}

/** Includes the sessions that never registered a device, so no session is hidden from its user. */
export async function listDevices({
  database,
  cipher,
  user,
  sessionId,
  now,
}: UserContext): Promise<Device[]> {
  const { rows } = await sql<Omit<Device, 'name'> & { name: Buffer | null }>`
    select id, devices.name,
      greatest(devices.last_seen_at, sessions.last_seen_at) as last_seen_at,
      coalesce(devices.quick_sign_in_expires_at > ${now}, false) as has_quick_sign_in,
      coalesce(sessions.is_current, false) as is_current
    from (select * from devices where user_id = ${user.id}) as devices
    full join (
      select device_id as id, max(last_seen_at) as last_seen_at,
        bool_or(id = ${sessionId}) as is_current
      from sessions where user_id = ${user.id} group by device_id
    ) as sessions using (id)
    order by is_current desc, last_seen_at desc
    limit ${MAX_PAGE_SIZE}
  `.execute(database);
  return rows.map((row) => ({ ...row, name: cipher.decryptText(row.name) }));
}
