import { isDeepStrictEqual } from 'node:util';
import type {
  ImportOptions,
  ImportPreview,
  RecordCounts,
  RowError,
} from '@hearthline/contracts/sync/schemas';

export interface PlanOptions extends ImportOptions {
  /** The source need not list every record, so the plan need not load the others; `absentCount` is then unusable. */
  isPartial?: boolean;
}

/** What an import would do. A preview reports it; an import or a sync also calls `apply`. */
export interface ImportPlan extends Partial<
  Pick<ImportPreview, 'absentCount' | 'history' | 'notices'>
> {
  counts: RecordCounts;
  errors: RowError[];
  apply(): Promise<void>;
}

export type RowOutcome = 'created' | 'updated' | 'unchanged';

export function countOutcomes(changes: readonly { outcome: RowOutcome }[]): RecordCounts {
  const counts = { createdCount: 0, updatedCount: 0, unchangedCount: 0 };
  for (const { outcome } of changes) counts[`${outcome}Count`] += 1;
  return counts;
}

/**
 * The incoming fields that differ from the record's last imported values. Writing only these keeps
 * what a user has changed in the app since. An undefined field is absent from the source.
 */
export function getChangedFields<Values extends object>(
  lastImported: Partial<Values>,
  incoming: Partial<Values>,
): Partial<Values> {
  const changedEntries = Object.entries(incoming).filter(
    ([field, value]) =>
      value !== undefined && !isDeepStrictEqual(value, lastImported[field as keyof Values] ?? null),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
