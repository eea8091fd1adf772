import {
  importOptionsSchema,
  MAX_REPORTED_ROW_ERROR_COUNT,
  type ColumnMapping,
  type ImportOptions,
  type ImportPreview,
} from '@hearthline/contracts/sync/schemas';
import type { FastifyRequest } from 'fastify';
import { isPermitted, type UserScope } from '../../infrastructure/context';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import { ValidationError } from '../../infrastructure/errors';
import { readUpload } from '../../infrastructure/http/uploads';
import type { ImportPlan } from '../../infrastructure/imports/plans';
import type { ParsedTable } from '../../infrastructure/spreadsheet/parse-table';
import { applyPlan } from './apply-plan';
import { loadColumnMappings, saveColumnMapping } from './column-mappings';
import { recordImportRun } from './import-runs';
import type { Importer } from './importer';

interface ParsedUpload {
  table: ParsedTable<unknown>;
  columnMapping: ColumnMapping | undefined;
  options: ImportOptions;
}

async function parseUpload(
  scope: UserScope,
  importer: Importer<unknown>,
  request: FastifyRequest,
): Promise<ParsedUpload> {
  const { bytes, fields } = await readUpload(request, importOptionsSchema);
  const { columnMapping, ...options } = fields;
  const table = await scope.dependencies.workerPool.runTask(
    scope.agency.id,
    importer.parseFileTask,
    {
      bytes,
      columnMapping,
      savedMappings: await runAgencyTransaction(scope, (context) =>
        loadColumnMappings(context, importer.kind),
      ),
      timezone: scope.agency.timezone,
      canWriteAmounts: isPermitted(scope, 'revenue.read'),
    },
  );
  return { table, columnMapping, options };
}

function describePlan(table: ParsedTable<unknown>, plan: ImportPlan): ImportPreview {
  const { createdCount, updatedCount, unchangedCount } = plan.counts;
  const errors = table.errors.concat(plan.errors).sort((a, b) => a.rowNumber - b.rowNumber);
  return {
    ...plan.counts,
    validRowCount: createdCount + updatedCount + unchangedCount,
    errorCount: errors.length,
    errors: errors.slice(0, MAX_REPORTED_ROW_ERROR_COUNT),
    // The record of a rejected row would look absent.
    absentCount: errors.length === 0 ? (plan.absentCount ?? 0) : 0,
    notices: [...table.notices, ...(plan.notices ?? [])],
    history: plan.history,
    headers: table.headers,
    fields: table.fields,
  };
}

export async function previewFile(
  scope: UserScope,
  importer: Importer<unknown>,
  request: FastifyRequest,
): Promise<ImportPreview> {
  const { table, options } = await parseUpload(scope, importer, request);
  const plan = await runAgencyTransaction(scope, (context) =>
    importer.planImport(context, table.rows, options),
  );
  return describePlan(table, plan);
}

export async function importFile(
  scope: UserScope,
  importer: Importer<unknown>,
  request: FastifyRequest,
): Promise<ImportPreview> {
  const { table, columnMapping, options } = await parseUpload(scope, importer, request);
  const missingField = table.fields.find((field) => field.isMissing);
  if (missingField)
    throw new ValidationError(`No column found for ${missingField.label}`, 'columnMapping');
  if (table.rows.length + table.errors.length === 0)
    throw new ValidationError('This file has no rows below its header');

  return runAgencyTransaction(scope, async (context) => {
    const plan = await importer.planImport(context, table.rows, options);
    const result = describePlan(table, plan);
    if (options.removeAbsent && result.errorCount > 0) {
      throw new ValidationError(
        'Fix the row errors before removing records that the file doesn’t list',
        'removeAbsent',
      );
    }

    await applyPlan(context, importer, plan, options);
    await recordImportRun(context, {
      kind: importer.kind,
      source: 'file',
      counts: plan.counts,
      errors: table.errors.concat(plan.errors),
    });
    if (columnMapping)
      await saveColumnMapping(context, importer.kind, table.headerHash, columnMapping);
    return result;
  });
}
