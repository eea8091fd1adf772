import type { DateRange } from '@hearthline/contracts/calendar';
import { sumBy } from '@hearthline/contracts/collections';
import type { RevenueBreakdown, RevenueShare } from '@hearthline/contracts/finance/revenue-schemas';
import { sql } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { listDailyRevenue, matchCountedShifts } from './daily-revenue';

const ID_COLUMNS = { payers: 'payer_id', clients: 'client_id' };

/** Largest first. */
async function listRevenueShares(
  context: AgencyContext,
  range: DateRange,
  table: keyof typeof ID_COLUMNS,
): Promise<RevenueShare[]> {
  const { rows } = await sql<Omit<RevenueShare, 'name'> & { name: Buffer | null }>`
    with revenue as (
      select payer_id, null::uuid as client_id, amount_cents
      from revenue_entries where date between ${range.from} and ${range.to}
      union all
      select payer_id, client_id, bill_rate_cents
      from shifts
      where status = 'processed' and bill_rate_cents is not null and ${matchCountedShifts(range)}
    ), shares as (
      select ${sql.ref(ID_COLUMNS[table])} as id, sum(amount_cents) as amount_cents
      from revenue group by 1
    )
    select id, name, amount_cents
    from shares left join ${sql.table(table)} using (id)
    order by amount_cents desc, id
  `.execute(context.database);
  return rows.map((row) => ({ ...row, name: context.cipher.decryptText(row.name) }));
}

export async function getRevenueBreakdown(
  context: AgencyContext,
  range: DateRange,
): Promise<RevenueBreakdown> {
  const days = await listDailyRevenue(context, range);
  return {
    amountCents: sumBy(days, (day) => day.amountCents),
    sources: await listRevenueShares(context, range, 'payers'),
    clients: await listRevenueShares(context, range, 'clients'),
    days: days.filter((day) => day.isImported || day.amountCents !== 0),
  };
}
