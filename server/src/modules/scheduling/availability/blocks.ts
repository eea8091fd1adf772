import { randomUUID } from 'node:crypto';
import type { AvailabilityBlock } from '@hearthline/contracts/scheduling/availability';
import { groupBy } from '../../../infrastructure/collections';
import type { AgencyContext } from '../../../infrastructure/context';
import { upsertRows } from '../../../infrastructure/database/bulk-upsert';
import { matchAnyId } from '../../../infrastructure/database/expressions';

export type BlocksByEmployeeId = Map<string, AvailabilityBlock[]>;

/** An employee without blocks has no entry. */
export async function loadBlocks(
  context: AgencyContext,
  employeeIds: string[],
): Promise<BlocksByEmployeeId> {
  const rows = await context.database
    .selectFrom('availabilityBlocks')
    .select(['employeeId', 'weekday', 'startMin', 'endMin'])
    .where(matchAnyId('employeeId', employeeIds))
    .orderBy('weekday')
    .orderBy('startMin')
    .execute();
  return groupBy(rows, (row) => row.employeeId);
}

/** The caller holds the `availability` lock. */
export async function replaceBlocks(
  context: AgencyContext,
  blocksByEmployeeId: BlocksByEmployeeId,
): Promise<void> {
  await context.database
    .deleteFrom('availabilityBlocks')
    .where(matchAnyId('employeeId', [...blocksByEmployeeId.keys()]))
    .execute();
  const rows = [...blocksByEmployeeId].flatMap(([employeeId, blocks]) =>
    blocks.map(({ weekday, startMin, endMin }) => ({ employeeId, weekday, startMin, endMin })),
  );
  await upsertRows(context, 'availabilityBlocks', rows, (row) => ({ id: randomUUID(), ...row }));
}
