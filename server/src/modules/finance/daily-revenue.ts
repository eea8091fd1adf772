import type { DateRange } from '@hearthline/contracts/calendar';
import { sql, type RawBuilder } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';

export interface DailyRevenue {
  date: string;
  isImported: boolean;
  amountCents: number;
  unbilledCents: number;
  unbilledShiftCount: number;
  rateMissingCount: number;
}

/** A condition on `shifts`: it starts in the range, on a day that has no imported revenue. */
export function matchCountedShifts({ from, to }: DateRange): RawBuilder<boolean> {
  return sql`
    start_date between ${from} and ${to}
    and start_date not in (
      select distinct date from revenue_entries where date between ${from} and ${to}
    )
  `;
}

/** The days of the range that have imported revenue or a finished shift, by date. */
export async function listDailyRevenue(
  context: AgencyContext,
  range: DateRange,
): Promise<DailyRevenue[]> {
  const { rows } = await sql<DailyRevenue>`
    select date, true as is_imported, sum(amount_cents) as amount_cents,
      0 as unbilled_cents, 0 as unbilled_shift_count, 0 as rate_missing_count
    from revenue_entries
    where date between ${range.from} and ${range.to}
    group by date
    union all
    select start_date, false,
      coalesce(sum(bill_rate_cents) filter (where status = 'processed'), 0),
      coalesce(sum(bill_rate_cents) filter (where status = 'completed'), 0),
      count(*) filter (where status = 'completed'),
      count(*) filter (where bill_rate_cents is null)
    from shifts
    where status in ('completed', 'processed') and ${matchCountedShifts(range)}
    group by start_date
    order by date
  `.execute(context.database);
  return rows;
}
