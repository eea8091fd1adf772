import { formatMonthList } from '@hearthline/contracts/finance/labels';
import {
  STATEMENT_KINDS,
  statementOptionsSchema,
  type StatementKind,
  type StatementOptions,
  type StatementSummary,
} from '@hearthline/contracts/finance/pnl-schemas';
import { statementRoutes } from '@hearthline/contracts/finance/routes';
import type { FastifyRequest } from 'fastify';
import type { UserScope } from '../../../infrastructure/context';
import { runAgencyTransaction } from '../../../infrastructure/database/transactions';
import { handleBulkRoute, type RouteHandler } from '../../../infrastructure/http/route-handlers';
import { readUpload } from '../../../infrastructure/http/uploads';
import { recordAuditEvent } from '../../audit/service';
import { planStatementImport } from '../../finance/import/plan-statement-import';
import type { Statement } from '../../finance/import/statement';
import { recordImportRun } from '../import-runs';
import { readStatementTask } from './worker-tasks';

interface StatementUpload {
  statement: Statement;
  options: StatementOptions;
}

async function readStatementUpload(
  scope: UserScope,
  kind: StatementKind,
  request: FastifyRequest,
): Promise<StatementUpload> {
  const { bytes, fields: options } = await readUpload(request, statementOptionsSchema);
  const statement = await scope.dependencies.workerPool.runTask(
    scope.agency.id,
    readStatementTask,
    {
      bytes,
      kind,
      timezone: scope.agency.timezone,
      columnMapping: options.columnMapping,
    },
  );
  return { statement, options };
}

async function previewStatement(
  scope: UserScope,
  kind: StatementKind,
  request: FastifyRequest,
): Promise<StatementSummary> {
  const { statement, options } = await readStatementUpload(scope, kind, request);
  const plan = await runAgencyTransaction(scope, (context) =>
    planStatementImport(context, kind, statement, options),
  );
  return plan.summary;
}

async function importStatement(
  scope: UserScope,
  kind: StatementKind,
  request: FastifyRequest,
): Promise<StatementSummary> {
  const { statement, options } = await readStatementUpload(scope, kind, request);
  return runAgencyTransaction(scope, async (context) => {
    const plan = await planStatementImport(context, kind, statement, options);
    const { validRowCount, errorCount, months, netIncomeCheck } = plan.summary;
    await plan.apply();
    await recordImportRun(context, {
      kind,
      source: 'file',
      counts: plan.counts,
      errors: statement.errors,
    });
    recordAuditEvent(context, {
      action: 'import',
      entity: kind,
      details: { months: formatMonthList(months), validRowCount, errorCount, netIncomeCheck },
    });
    return plan.summary;
  });
}

export const statementRouteHandlers: RouteHandler[] = STATEMENT_KINDS.flatMap((kind) => [
  handleBulkRoute(statementRoutes[kind].previewFile, (scope, { request }) =>
    previewStatement(scope, kind, request),
  ),
  handleBulkRoute(statementRoutes[kind].importFile, (scope, { request }) =>
    importStatement(scope, kind, request),
  ),
]);
