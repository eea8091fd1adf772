import type { Page, PageQuery } from '@hearthline/contracts/fields';
import type { QueueView } from '@hearthline/contracts/scheduling/action-schemas';
import type { Shift } from '@hearthline/contracts/scheduling/schemas';
import { subHours } from 'date-fns';
import { sql, type RawBuilder } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { hasOpenException } from './exception-queries';
import { queryShiftPage } from './shift-list';

const CLOCK_OUT_GRACE_HOURS = 2;

const hasNoOpenException = sql`not exists (
  select from shift_exceptions where shift_id = shifts.id and resolved_at is null
)`;

export const isReadyToProcess = sql<boolean>`status = 'completed' and ${hasNoOpenException}`;

/** Conditions on `shifts`. A shift meets at most one. A missed visit that a user resolved is settled. */
function getViewConditions(now: Date): Record<QueueView, RawBuilder<boolean>> {
  return {
    exceptions: hasOpenException,
    ready: isReadyToProcess,
    unclocked: sql`${hasNoOpenException} and shifts.id in (
      select id from shifts
      where status = 'in_progress' and end_at <= ${subHours(now, CLOCK_OUT_GRACE_HOURS)}
      union all
      select id from shifts
      where status = 'filled' and start_at < ${now} and end_at <= ${now} and not exists (
        select from shift_exceptions
        where shift_id = shifts.id and type = 'missed_visit' and resolved_by is not null
      )
    )`,
  };
}

export function listQueuedShifts(
  context: AgencyContext,
  query: PageQuery & { view: QueueView },
): Promise<Page<Shift>> {
  return queryShiftPage(context, [getViewConditions(context.now)[query.view]], query);
}

export function getQueueCounts({
  database,
  now,
}: AgencyContext): Promise<Record<QueueView, number>> {
  const { unclocked, ready } = getViewConditions(now);
  return database
    .selectNoFrom([
      sql<number>`(
        select count(distinct shift_id) from shift_exceptions where resolved_at is null
      )`.as('exceptions'),
      sql<number>`(select count(*) from shifts where ${unclocked})`.as('unclocked'),
      sql<number>`(select count(*) from shifts where ${ready})`.as('ready'),
    ])
    .executeTakeFirstOrThrow();
}
