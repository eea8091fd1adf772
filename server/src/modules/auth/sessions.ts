import type { Account, Session } from '@hearthline/contracts/auth/schemas';
import { subHours } from 'date-fns';
import { sql, type RawBuilder } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { generateToken, hashToken } from '../../infrastructure/encryption/tokens';
import { recordAuditEvent } from '../audit/service';
import { toCurrentAccount } from './accounts';

const SESSION_IDLE_TIMEOUT_MINUTES = 20;
const SESSION_LIFETIME_HOURS = 12;

/** A FROM clause: the sessions that are valid at `now`, joined with `users` and `agencies`. */
export function joinValidSessions(now: Date | RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    sessions
    join users on users.id = sessions.user_id and users.active
      and sessions.last_seen_at > ${now}::timestamptz - make_interval(mins => ${sql.lit(SESSION_IDLE_TIMEOUT_MINUTES)})
      and sessions.created_at > ${now}::timestamptz - make_interval(hours => ${sql.lit(SESSION_LIFETIME_HOURS)})
    join agencies on agencies.id = sessions.agency_id and not agencies.suspended`;
}

export async function startSession(
  context: AgencyContext,
  account: Account,
  device: { deviceId?: string; isQuickSignIn?: boolean } = {},
): Promise<Session> {
  const token = generateToken();
  const session = await context.database
    .insertInto('sessions')
    .values({
      ...device,
      userId: account.user.id,
      tokenHash: hashToken(token),
      createdAt: context.now,
      lastSeenAt: context.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  recordAuditEvent(context, { action: 'sign_in', entity: 'session', entityId: session.id });
  return { token, ...toCurrentAccount(account) };
}

export async function deleteExpiredSessions({ database, now }: AgencyContext): Promise<void> {
  const cutoff = subHours(now, SESSION_LIFETIME_HOURS).toISOString();
  await database.deleteFrom('signInChallenges').where('sentAt', '<', cutoff).execute();
  await database.deleteFrom('sessions').where('createdAt', '<', cutoff).execute();
}
