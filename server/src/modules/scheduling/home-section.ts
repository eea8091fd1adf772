import { addCalendarDays } from '@hearthline/contracts/calendar';
import { formatRelativeDate, formatTime } from '@hearthline/contracts/format';
import {
  MAX_ATTENTION_ITEMS_PER_KIND,
  type AttentionItem,
  type HomeSection,
  type SetupProgress,
} from '@hearthline/contracts/home/schemas';
import { describeException } from '@hearthline/contracts/scheduling/labels';
import { sql } from 'kysely';
import { isPermitted, type UserContext } from '../../infrastructure/context';
import { getDaySummary } from './day-summaries';
import { queryShifts } from './shift-queries';
import { getQueueCounts } from './shift-queue';

function getSetupProgress({ database }: UserContext): Promise<SetupProgress> {
  return database
    .selectNoFrom([
      sql<boolean>`exists (select from employees)`.as('hasEmployees'),
      sql<boolean>`exists (select from clients)`.as('hasClients'),
      // `exists` could scan other agencies' shifts until it meets one of this agency's.
      sql<boolean>`(select min(start_date) from shifts) is not null`.as('hasShifts'),
    ])
    .executeTakeFirstOrThrow();
}

/** Today's and tomorrow's open shifts that can still be filled. */
async function listOpenShiftItems(context: UserContext): Promise<AttentionItem[]> {
  const { today, now } = context;
  const shifts = await queryShifts(
    context,
    [
      sql`start_date between ${today} and ${addCalendarDays(today, 1)}`,
      sql`status = 'open' and end_at > ${now}`,
    ],
    MAX_ATTENTION_ITEMS_PER_KIND,
  );
  return shifts.map((shift) => ({
    id: shift.id,
    kind: 'open_shift',
    title: `Open shift at ${formatTime(shift.start)}`,
    detail: `${shift.clientName} · ${formatRelativeDate(shift.start, today)}`,
    path: `/shifts/${shift.id}`,
  }));
}

/** The most recent open exceptions up to today. */
async function listExceptionItems(
  context: UserContext,
  kind: 'missed_visit' | 'shift_exception',
): Promise<AttentionItem[]> {
  const exceptions = await context.database
    .selectFrom('shiftExceptions')
    .innerJoin('shifts', 'shifts.id', 'shiftExceptions.shiftId')
    .innerJoin('employees', 'employees.id', 'shifts.employeeId')
    .select(['shiftExceptions.id', 'shiftId', 'type', 'magnitude', 'startAt', 'employees.name'])
    .where('resolvedAt', 'is', null)
    .where('type', kind === 'missed_visit' ? '=' : '<>', 'missed_visit')
    .where('startDate', '<=', context.today)
    .orderBy('startAt', 'desc')
    .limit(MAX_ATTENTION_ITEMS_PER_KIND)
    .execute();
  return exceptions.map(({ id, shiftId, name, startAt, ...exception }) => ({
    id,
    kind,
    title: describeException(exception),
    detail: `${name} · ${formatRelativeDate(startAt, context.today)}, ${formatTime(startAt)}`,
    path: `/shifts/${shiftId}`,
  }));
}

export async function getSchedulingHomeSection(context: UserContext): Promise<HomeSection> {
  if (!isPermitted(context, 'shifts.manage')) return {};

  const day = await getDaySummary(context, context.today);
  const queue = await getQueueCounts(context);
  return {
    shiftCount: day.shiftCount,
    staffedShiftCount: day.staffedShiftCount,
    fillRate: day.fillRate,
    openShiftCount: day.statusCounts.open,
    queuedShiftCount: queue.exceptions + queue.unclocked + queue.ready,
    setupProgress: await getSetupProgress(context),
    attentionItems: [
      ...(await listExceptionItems(context, 'missed_visit')),
      ...(await listOpenShiftItems(context)),
      ...(await listExceptionItems(context, 'shift_exception')),
    ],
  };
}
