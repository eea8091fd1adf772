import { idSchema, instantSchema, type Page } from '@hearthline/contracts/fields';
import { STAFFED_STATUSES } from '@hearthline/contracts/scheduling/rules';
import type { Shift, ShiftFilter, ShiftListQuery } from '@hearthline/contracts/scheduling/schemas';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { AgencyContext } from '../../infrastructure/context';
import { matchAnyId } from '../../infrastructure/database/expressions';
import { buildPage, decodeCursor } from '../../infrastructure/database/pagination';
import { findClientIds, findEmployeeIds } from '../directory/search';
import { hasOpenException } from './exception-queries';
import { queryShifts } from './shift-queries';

const sortKeySchema = z.object({ start: instantSchema, id: idSchema });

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
  if (query.search) {
    const matchesClient = matchAnyId('shifts.clientId', await findClientIds(context, query.search));
    const matchesEmployee = matchAnyId(
      'shifts.employeeId',
      await findEmployeeIds(context, query.search),
    );
    conditions.push(sql`(${matchesClient} or ${matchesEmployee})`);
  }
  const after = decodeCursor(query.cursor, sortKeySchema);
  if (after) conditions.push(sql`(shifts.start_at, shifts.id) > (${after.start}, ${after.id})`);

  const shifts = await queryShifts(context, conditions, query.limit + 1);
  return buildPage(shifts, query.limit, ({ start, id }) => ({ start, id }));
}
