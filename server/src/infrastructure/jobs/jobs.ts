import { sql, type Expression, type SqlBool } from 'kysely';
import type { AgencyContext, AgencyScope } from '../context';
import type { DB } from '../database/schema.generated';

/** Each runner has its own workers, so slow jobs never delay a STAT reminder or an email. */
export const RUNNER_NAMES = ['default', 'scoring', 'background'] as const;

/** Work for one agency, retried with exponential backoff when `run` rejects. */
export interface Job<Payload = never> {
  name: string;
  runner: (typeof RUNNER_NAMES)[number];
  maxAttempts: number;
  /** The payload is stored unencrypted: ids only. */
  run(scope: AgencyScope, payload: Payload): Promise<void>;
}

/** Runs for every agency that is not suspended, once per tick across all server processes. */
export interface ScheduledJob {
  name: string;
  /** A crontab pattern, in UTC. Ticks during downtime are skipped, so `run` must catch up. */
  schedule: string;
  /**
   * A condition on `agencies`, true for at least those where `run` has work. With it, idle agencies
   * cost one query in all. It runs without row-level security, so it must join on `agency_id`.
   */
  matchDueAgencies?(now: Date): Expression<SqlBool>;
  run(scope: AgencyScope): Promise<void>;
}

/** For `matchDueAgencies`: the agency has a row of `table` whose time in `column` has come. */
export function matchDueRows(table: keyof DB, column: string, now: Date): Expression<SqlBool> {
  return sql`agencies.id in (
    select agency_id from ${sql.table(table)} where ${sql.ref(column)} <= ${now}
  )`;
}

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces a waiting job that has the same name and key. */
  jobKey?: string;
}

/** The job exists only if the caller's transaction commits. */
export async function enqueueJob<Payload>(
  context: AgencyContext,
  job: Job<Payload>,
  payload: Payload,
  { runAt = context.now, jobKey }: EnqueueOptions = {},
): Promise<void> {
  const scopedKey = jobKey === undefined ? null : `${job.name}:${context.agency.id}:${jobKey}`;
  await sql`
    select enqueue_job(
      ${job.name}, ${JSON.stringify(payload)}, ${runAt}, ${job.maxAttempts}, ${scopedKey}
    )
  `.execute(context.database);
}
