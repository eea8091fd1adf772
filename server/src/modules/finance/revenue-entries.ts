import { randomUUID } from 'node:crypto';
import { addCalendarDays, type DateRange } from '@hearthline/contracts/calendar';
import { sumBy } from '@hearthline/contracts/collections';
import { formatDateRange, formatRangeList } from '@hearthline/contracts/finance/labels';
import { formatCents } from '@hearthline/contracts/format';
import type { ImportOptions } from '@hearthline/contracts/sync/schemas';
import { sql } from 'kysely';
import { groupBy } from '../../infrastructure/collections';
import type { AgencyContext } from '../../infrastructure/context';
import { upsertRows } from '../../infrastructure/database/bulk-upsert';
import { matchAnyId } from '../../infrastructure/database/expressions';
import type { ImportPlan } from '../../infrastructure/imports/plans';
import type { SourceRow } from '../../infrastructure/imports/rows';
import { publishChange } from '../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../audit/service';
import { loadPayerRegistry } from '../scheduling/payers';
import { lockAgencyShifts } from '../scheduling/shift-lock';
import { listDailyRevenue } from './daily-revenue';

export interface IncomingRevenue {
  date: string;
  amountCents: number;
  source?: string | null;
}

interface RevenueEntry {
  id: string;
  date: string;
  payerId: string | null;
  amountCents: number;
}

function getEntryKey({ date, payerId }: Pick<RevenueEntry, 'date' | 'payerId'>): string {
  return `${date} ${payerId}`;
}

/** "$1,200.00 on Jan 4 – 6, Jan 9". */
function describeAmounts(items: Pick<RevenueEntry, 'date' | 'amountCents'>[]): string {
  const dates = items.map((item) => item.date);
  const dateList = formatRangeList(dates, (date) => addCalendarDays(date, 1), formatDateRange);
  return `${formatCents(sumBy(items, (item) => item.amountCents))} on ${dateList}`;
}

async function listNotices(
  context: AgencyContext,
  dates: Set<string>,
  keptEntries: RevenueEntry[],
): Promise<string[]> {
  const [from, ...laterDates] = [...dates].sort();
  if (!from) return [];
  const days = await listDailyRevenue(context, { from, to: laterDates.at(-1) ?? from });
  const shiftDays = days.filter(
    (day) => dates.has(day.date) && !day.isImported && day.amountCents !== 0,
  );

  const notices = [];
  if (shiftDays.length > 0)
    notices.push(
      `This file takes the place of processed shifts worth ${describeAmounts(shiftDays)}.`,
    );
  if (keptEntries.length > 0)
    notices.push(
      `This file adds to ${describeAmounts(keptEntries)}, imported earlier from other sources.`,
    );
  return notices;
}

/** Rows with the same date and source add up to one entry, which replaces the stored one. */
export async function planRevenueImport(
  context: AgencyContext,
  rows: SourceRow<IncomingRevenue>[],
  { removeAbsent }: ImportOptions,
): Promise<ImportPlan> {
  await lockAgencyShifts(context);
  const payers = await loadPayerRegistry(context);
  const incomingRows = rows.map(({ values: { date, amountCents, source } }) => ({
    date,
    amountCents,
    payerId: source ? payers.getPayerId(source) : null,
  }));
  const rowsByKey = groupBy(incomingRows, getEntryKey);
  const dates = new Set(incomingRows.map((row) => row.date));
  const storedEntries = await context.database
    .selectFrom('revenueEntries')
    .select(['id', 'date', 'payerId', 'amountCents'])
    .where(sql<boolean>`date = any(${[...dates]}::date[])`)
    .execute();
  const storedByKey = new Map(storedEntries.map((entry) => [getEntryKey(entry), entry]));
  const absentEntries = storedEntries.filter((entry) => !rowsByKey.has(getEntryKey(entry)));

  const counts = { createdCount: 0, updatedCount: 0, unchangedCount: 0 };
  const changedEntries: RevenueEntry[] = [];
  for (const [key, keyRows] of rowsByKey) {
    const entry = keyRows.reduce((sum, row) => ({
      ...sum,
      amountCents: sum.amountCents + row.amountCents,
    }));
    const stored = storedByKey.get(key);
    if (stored?.amountCents === entry.amountCents) {
      counts.unchangedCount += keyRows.length;
    } else {
      counts[stored ? 'updatedCount' : 'createdCount'] += keyRows.length;
      changedEntries.push({ ...entry, id: stored?.id ?? randomUUID() });
    }
  }

  return {
    counts,
    errors: [],
    absentCount: absentEntries.length,
    notices: await listNotices(context, dates, removeAbsent ? [] : absentEntries),
    async apply(): Promise<void> {
      await payers.saveNewPayers();
      await upsertRows(context, 'revenueEntries', changedEntries, (entry) => entry);
      if (!removeAbsent) return;
      const absentIds = absentEntries.map((entry) => entry.id);
      await context.database
        .deleteFrom('revenueEntries')
        .where(matchAnyId('id', absentIds))
        .execute();
    },
  };
}

/** Returns the number of entries deleted. */
export async function deleteRevenueEntries(
  context: AgencyContext,
  { from, to }: DateRange,
): Promise<number> {
  await lockAgencyShifts(context);
  const { numDeletedRows } = await context.database
    .deleteFrom('revenueEntries')
    .where('date', '>=', from)
    .where('date', '<=', to)
    .executeTakeFirstOrThrow();
  const deletedCount = Number(numDeletedRows);
  recordAuditEvent(context, {
    action: 'delete',
    entity: 'revenue',
    details: { from, to, deletedCount },
  });
  publishChange(context, 'revenue');
  return deletedCount;
}
