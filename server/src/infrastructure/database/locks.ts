import { sql } from 'kysely';
import type { AgencyContext } from '../context';

/**
 * Serializes the agency's transactions that name the same lock, until commit. Waiting longer than
 * the lock timeout fails the request with 409 `busy`.
 */
export async function acquireAgencyLock(context: AgencyContext, lockName: string): Promise<void> {
  await sql`
    select set_config('lock_timeout', '5s', true),
      pg_advisory_xact_lock(hashtextextended(${`${context.agency.id}:${lockName}`}, 0))
  `.execute(context.database);
}
