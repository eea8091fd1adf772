import { sql, type RawBuilder } from 'kysely';
import type { AgencyContext } from '../context';

function getLockKey({ agency }: AgencyContext, lockName: string): RawBuilder<number> {
  return sql`hashtextextended(${`${agency.id}:${lockName}`}, 0)`;
}

/**
 * Serializes the agency's transactions that name the same lock, until commit. Waiting longer than
 * the lock timeout fails the request with 409 `busy`.
 */
export async function acquireAgencyLock(context: AgencyContext, lockName: string): Promise<void> {
  await sql`
    select set_config('lock_timeout', '5s', true),
      pg_advisory_xact_lock(${getLockKey(context, lockName)})
  `.execute(context.database);
}

/** Resolves to false, without waiting, if another transaction holds the lock. */
export async function tryAgencyLock(context: AgencyContext, lockName: string): Promise<boolean> {
  const { rows } = await sql`
    select where pg_try_advisory_xact_lock(${getLockKey(context, lockName)})
  `.execute(context.database);
  return rows.length > 0;
}
