import { createTextSchema, idSchema, type Page } from '@hearthline/contracts/fields';
import type {
  AvailabilityBlock,
  AvailabilityQuery,
  EmployeeAvailability,
} from '@hearthline/contracts/scheduling/availability';
import { sql } from 'kysely';
import { z } from 'zod';
import type { AgencyContext } from '../../../infrastructure/context';
import { matchAnyId } from '../../../infrastructure/database/expressions';
import { acquireAgencyLock } from '../../../infrastructure/database/locks';
import { buildPage, decodeCursor } from '../../../infrastructure/database/pagination';
import { NotFoundError } from '../../../infrastructure/errors';
import { publishChange } from '../../../infrastructure/realtime/changes';
import { recordAuditEvent } from '../../audit/service';
import { findEmployeeIds } from '../../directory/search';
import { loadBlocks, replaceBlocks } from './blocks';

const sortKeySchema = z.object({ name: createTextSchema(200), id: idSchema });

export async function listAvailability(
  context: AgencyContext,
  { search, weekday, cursor, limit }: AvailabilityQuery,
): Promise<Page<EmployeeAvailability>> {
  let query = context.database
    .selectFrom('employees')
    .select(['id', 'name', 'discipline'])
    .where('active', '=', true);
  if (search) query = query.where(matchAnyId('id', await findEmployeeIds(context, search)));
  if (weekday !== undefined) {
    query = query.where(
      sql<boolean>`id in (select employee_id from availability_blocks where weekday = ${weekday})`,
    );
  }
  const after = decodeCursor(cursor, sortKeySchema);
  if (after) query = query.where(sql<boolean>`(name, id) > (${after.name}, ${after.id})`);

  const employees = await query
    .orderBy('name')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const blocks = await loadBlocks(
    context,
    employees.map(({ id }) => id),
  );
  return buildPage(
    employees.map((employee) => ({ ...employee, blocks: blocks.get(employee.id) ?? [] })),
    limit,
    ({ name, id }) => ({ name, id }),
  );
}

export async function getAvailability(
  context: AgencyContext,
  employeeId: string,
): Promise<EmployeeAvailability> {
  const employee = await context.database
    .selectFrom('employees')
    .select(['id', 'name', 'discipline'])
    .where('id', '=', employeeId)
    .executeTakeFirst();
  if (!employee) throw new NotFoundError('Employee');
  const blocks = await loadBlocks(context, [employee.id]);
  return { ...employee, blocks: blocks.get(employee.id) ?? [] };
}

export async function setAvailability(
  context: AgencyContext,
  employeeId: string,
  blocks: AvailabilityBlock[],
): Promise<EmployeeAvailability> {
  await acquireAgencyLock(context, 'availability');
  await replaceBlocks(context, new Map([[employeeId, blocks]]));
  recordAuditEvent(context, {
    action: 'update',
    entity: 'availability',
    entityId: employeeId,
    details: { blockCount: blocks.length },
  });
  publishChange(context, 'availability');
  return getAvailability(context, employeeId);
}
