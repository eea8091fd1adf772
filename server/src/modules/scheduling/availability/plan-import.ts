import { formatCount } from '@hearthline/contracts/format';
import {
  availabilityBlockSchema,
  findOverlapError,
  MAX_BLOCK_COUNT,
  type AvailabilityBlock,
} from '@hearthline/contracts/scheduling/availability';
import type { RowError } from '@hearthline/contracts/sync/schemas';
import type { AgencyContext } from '../../../infrastructure/context';
import { acquireAgencyLock } from '../../../infrastructure/database/locks';
import {
  countOutcomes,
  type ImportPlan,
  type RowOutcome,
} from '../../../infrastructure/imports/plans';
import { convertRows, InvalidRowError, type SourceRow } from '../../../infrastructure/imports/rows';
import { loadEmployeeIndex, type PersonReference } from '../../directory/person-index';
import { loadBlocks, replaceBlocks, type BlocksByEmployeeId } from './blocks';

/** One row. It has several blocks when it names several weekdays or passes midnight. */
export interface IncomingAvailability {
  employee: PersonReference;
  blocks: AvailabilityBlock[];
  /** Why the row's days or times are unreadable. The plan needs to know whose row it was. */
  errorMessage?: string;
}

function includesBlock(
  blocks: AvailabilityBlock[],
  { weekday, startMin, endMin }: AvailabilityBlock,
): boolean {
  return blocks.some(
    (block) => block.weekday === weekday && block.startMin === startMin && block.endMin === endMin,
  );
}

function includesWeekday(blocks: AvailabilityBlock[], { weekday }: AvailabilityBlock): boolean {
  return blocks.some((block) => block.weekday === weekday);
}

function findBlocksError(
  blocks: AvailabilityBlock[],
  acceptedBlocks: AvailabilityBlock[],
): string | undefined {
  if (acceptedBlocks.length + blocks.length > MAX_BLOCK_COUNT) {
    return `An employee can have at most ${MAX_BLOCK_COUNT} blocks`;
  }
  return blocks
    .map(
      (block) =>
        availabilityBlockSchema.safeParse(block).error?.issues[0]?.message ??
        findOverlapError(block, acceptedBlocks),
    )
    .find(Boolean);
}

function getOutcome(blocks: AvailabilityBlock[], storedBlocks: AvailabilityBlock[]): RowOutcome {
  if (blocks.every((block) => includesBlock(storedBlocks, block))) return 'unchanged';
  return blocks.some((block) => includesWeekday(storedBlocks, block)) ? 'updated' : 'created';
}

/**
 * Replaces each listed employee's blocks. An employee with a rejected row keeps the stored blocks
 * of the weekdays that no accepted row names, so that a typing error deletes nothing.
 */
export async function planAvailabilityImport(
  context: AgencyContext,
  rows: SourceRow<IncomingAvailability>[],
): Promise<ImportPlan> {
  await acquireAgencyLock(context, 'availability');
  const employees = await loadEmployeeIndex(
    context,
    rows.map(({ values }) => values.employee),
  );
  const errors: RowError[] = [];
  const newBlocks: BlocksByEmployeeId = new Map();
  const employeeIdsWithErrors = new Set<string>();

  const acceptedRows = await convertRows(rows, errors, ({ employee, blocks, errorMessage }) => {
    const employeeId = employees.resolveReference(employee).id;
    const acceptedBlocks = newBlocks.get(employeeId) ?? [];
    const message = errorMessage ?? findBlocksError(blocks, acceptedBlocks);
    if (message) {
      employeeIdsWithErrors.add(employeeId);
      throw new InvalidRowError(message);
    }
    newBlocks.set(employeeId, [...acceptedBlocks, ...blocks]);
    return { employeeId, blocks };
  });

  const storedBlocks = await loadBlocks(context, [...newBlocks.keys()]);
  let removedCount = 0;
  for (const [employeeId, blocks] of newBlocks) {
    const unlistedBlocks = (storedBlocks.get(employeeId) ?? []).filter(
      (stored) => !includesWeekday(blocks, stored),
    );
    if (employeeIdsWithErrors.has(employeeId)) blocks.push(...unlistedBlocks);
    else removedCount += unlistedBlocks.length;
  }

  const outcomes = acceptedRows.map(({ values: { employeeId, blocks } }) => ({
    outcome: getOutcome(blocks, storedBlocks.get(employeeId) ?? []),
  }));
  const removalNotice = `This file replaces each listed employee’s week, which removes ${formatCount(removedCount, 'block')} on days it doesn’t list.`;
  return {
    counts: countOutcomes(outcomes),
    errors,
    notices: removedCount > 0 ? [removalNotice] : [],
    apply: () => replaceBlocks(context, newBlocks),
  };
}
