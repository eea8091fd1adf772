import {
  createImportPreviewRoute,
  createImportRoute,
  createSyncRoute,
} from '@hearthline/contracts/sync/routes';
import {
  handleRoute,
  handleRouteWithoutTransaction,
  type RouteHandler,
} from '../../infrastructure/http/route-handlers';
import type { ServerModule } from '../../infrastructure/server-module';
import { importFile, previewFile } from './file-import';
import type { Importer } from './importer';
import { IMPORTERS } from './importers/registry';
import { statementRouteHandlers } from './statements/route-handlers';
import { syncRecords } from './sync-records';

function createImporterHandlers(importer: Importer<unknown>): RouteHandler[] {
  const { kind, syncRecordSchema } = importer;
  const handlers = [
    handleRouteWithoutTransaction(createImportPreviewRoute(kind), (scope, { request }) =>
      previewFile(scope, importer, request),
    ),
    handleRouteWithoutTransaction(createImportRoute(kind), (scope, { request }) =>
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
  routeHandlers: [...IMPORTERS.flatMap(createImporterHandlers), ...statementRouteHandlers],
};
