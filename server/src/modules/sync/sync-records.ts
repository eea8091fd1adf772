import type { RecordCounts, RowError, SyncResult } from '@hearthline/contracts/sync/schemas';
import type { AgencyContext } from '../../infrastructure/context';
import { convertRows, InvalidRowError } from '../../infrastructure/imports/rows';
import { applyPlan } from './apply-plan';
import { recordImportRun } from './import-runs';
import type { Importer } from './importer';

/** Validates and saves records in the sync API's format. An error's `rowNumber` is an index in `records`. */
export async function upsertRecords(
  context: AgencyContext,
  importer: Importer<unknown>,
  records: unknown[],
): Promise<{ counts: RecordCounts; errors: RowError[] }> {
  const { syncRecordSchema } = importer;
  if (!syncRecordSchema) throw new Error(`Importer ${importer.kind} has no syncRecordSchema`);

  const errors: RowError[] = [];
  const sourceRows = records.map((values, index) => ({ rowNumber: index, values }));
  const rows = await convertRows(sourceRows, errors, (record) => {
    const result = syncRecordSchema.safeParse(record);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    throw new InvalidRowError(`${issue?.path.join('.') || 'record'}: ${issue?.message}`);
  });

  const plan = await importer.planImport(context, rows, { isPartial: true });
  await applyPlan(context, importer, plan, {});
  return { counts: plan.counts, errors: errors.concat(plan.errors) };
}

export async function syncRecords(
  context: AgencyContext,
  importer: Importer<unknown>,
  records: unknown[],
): Promise<SyncResult> {
  const { counts, errors } = await upsertRecords(context, importer, records);
  await recordImportRun(context, { kind: importer.kind, source: 'api', counts, errors });
  return {
    ...counts,
    errors: errors
      .map(({ rowNumber, message }) => ({ index: rowNumber, message }))
      .sort((a, b) => a.index - b.index),
  };
}
