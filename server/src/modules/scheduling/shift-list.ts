import { addCalendarDays } from '@hearthline/contracts/calendar';
import { idSchema, instantSchema, type Page, type PageQuery } from '@hearthline/contracts/fields';
import { MAX_SHIFT_DAYS, STAFFED_STATUSES } from '@hearthline/contracts/scheduling/rules';
import type {
  Shift,
  ShiftFilter,
  ShiftListQuery,
  UpcomingShiftQuery,
} from '@hearthline/contracts/scheduling/schemas';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { AgencyContext } from '../../infrastructure/context';
import { buildPage, decodeCursor } from '../../infrastructure/database/pagination';
import { matchPersonSearch } from '../directory/search';
import { hasOpenException } from './exception-queries';
import { queryShifts } from './shift-queries';

const OPEN_SHIFT_WINDOW_DAYS = 28;

const sortKeySchema = z.object({ start: instantSchema, id: idSchema });

export async function queryShiftPage(
  context: AgencyContext,
  conditions: Expression<SqlBool>[],
  { cursor, limit }: PageQuery,
): Promise<Page<Shift>> {
  const after = decodeCursor(cursor, sortKeySchema);
  const pageConditions = after
    ? [...conditions, sql<boolean>`(shifts.start_at, shifts.id) > (${after.start}, ${after.id})`]
    : conditions;
  const shifts = await queryShifts(context, pageConditions, limit + 1);
  return buildPage(shifts, limit, ({ start, id }) => ({ start, id }));
}

function buildFilterCondition(filter: ShiftFilter): Expression<SqlBool> {
  if (filter === 'exceptions') return hasOpenException;
  return sql`shifts.status in (${sql.join(filter === 'staffed' ? STAFFED_STATUSES : [filter])})`;
}

export async function listShifts(
  context: AgencyContext,
  query: ShiftListQuery,
): Promise<Page<Shift>> {
  const conditions: Expression<SqlBool>[] = [
    sql`shifts.start_date = ${query.date ?? context.today}`,
  ];
  if (query.status) conditions.push(buildFilterCondition(query.status));
  if (query.search) conditions.push(await matchPersonSearch(context, query.search));
  return queryShiftPage(context, conditions, query);
}

export function listUpcomingShifts(
  context: AgencyContext,
  query: UpcomingShiftQuery,
): Promise<Page<Shift>> {
  const conditions: Expression<SqlBool>[] = [
    sql`start_date >= ${addCalendarDays(context.today, -MAX_SHIFT_DAYS)}`,
    sql`end_at > ${context.now} and not cancelled`,
  ];
  if (query.employeeId) conditions.push(sql`employee_id = ${query.employeeId}`);
  if (query.clientId) conditions.push(sql`client_id = ${query.clientId}`);
  return queryShiftPage(context, conditions, query);
}

export function listOpenShifts(context: AgencyContext, query: PageQuery): Promise<Page<Shift>> {
  const endDate = addCalendarDays(context.today, OPEN_SHIFT_WINDOW_DAYS);
  return queryShiftPage(
    context,
    [sql`start_date >= ${context.today} and start_date < ${endDate} and status = 'open'`],
    query,
  );
}
