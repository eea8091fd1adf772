import type { RowError, SyncResult } from '@hearthline/contracts/sync/schemas';
import type { AgencyContext } from '../../infrastructure/context';
import { convertRows, InvalidRowError } from '../../infrastructure/imports/rows';
import { applyPlan } from './apply-plan';
import type { Importer } from './importer';

export async function syncRecords(
  context: AgencyContext,
  importer: Importer<unknown>,
  records: unknown[],
): Promise<SyncResult> {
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

  const plan = await importer.planImport(context, rows, {});
  await applyPlan(context, importer, plan, {});
  return {
    ...plan.counts,
    errors: errors
      .concat(plan.errors)
      .map(({ rowNumber, message }) => ({ index: rowNumber, message }))
      .sort((a, b) => a.index - b.index),
  };
}
