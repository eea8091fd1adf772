import {
  createImportRunRoute,
  IMPORT_RUN_KINDS,
  syncHistoryRoutes,
} from '@hearthline/contracts/sync/history';
import {
  createImportPreviewRoute,
  createImportRoute,
  createSyncRoute,
} from '@hearthline/contracts/sync/routes';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import {
  handleRoute,
  handleBulkRoute,
  type RouteHandler,
} from '../../infrastructure/http/route-handlers';
import { matchDueRows } from '../../infrastructure/jobs/jobs';
import type { ServerModule } from '../../infrastructure/server-module';
import { DUE_CHECK_INTERVAL_MINUTES, pullFhirDirectoryJob } from './fhir/pull';
import { enqueueDuePull, getFhirStatus, requestFhirPull } from './fhir/source';
import { importFile, previewFile } from './file-import';
import { deleteExpiredImportRuns, getImportRun, listImportRuns } from './import-runs';
import type { Importer } from './importer';
import { IMPORTERS } from './importers/registry';
import { statementRouteHandlers } from './statements/route-handlers';
import { syncRecords } from './sync-records';

function createImporterHandlers(importer: Importer<unknown>): RouteHandler[] {
  const { kind, syncRecordSchema } = importer;
  const handlers = [
    handleBulkRoute(createImportPreviewRoute(kind), (scope, { request }) =>
      previewFile(scope, importer, request),
    ),
    handleBulkRoute(createImportRoute(kind), (scope, { request }) =>
      importFile(scope, importer, request),
    ),
  ];
  if (syncRecordSchema) {
    handlers.push(
      handleRoute(createSyncRoute(kind, syncRecordSchema), (context, { body }) =>
        syncRecords(context, importer, body.records),
      ),
    );
  }
  return handlers;
}

export const syncModule: ServerModule = {
  routeHandlers: [
    ...IMPORTERS.flatMap(createImporterHandlers),
    ...statementRouteHandlers,
    handleRoute(syncHistoryRoutes.listImportRuns, (context, { query }) =>
      listImportRuns(context, query),
    ),
    ...IMPORT_RUN_KINDS.map((kind) =>
      handleRoute(createImportRunRoute(kind), (context, { params }) =>
        getImportRun(context, kind, params.id),
      ),
    ),
    handleRoute(syncHistoryRoutes.getFhirSource, async (context) => ({
      source: await getFhirStatus(context),
    })),
    handleRoute(syncHistoryRoutes.requestFhirPull, requestFhirPull),
  ],
  jobs: [pullFhirDirectoryJob],
  scheduledJobs: [
    {
      name: 'enqueue_due_fhir_pull',
      schedule: `*/${DUE_CHECK_INTERVAL_MINUTES} * * * *`,
      matchDueAgencies: (now) => matchDueRows('fhirSources', 'nextAttemptAt', now),
      run: (scope) => runAgencyTransaction(scope, enqueueDuePull),
    },
    {
      name: 'delete_expired_import_runs',
      schedule: '23 8 * * *',
      run: (scope) => runAgencyTransaction(scope, deleteExpiredImportRuns),
    },
  ],
};
