import { auditRoutes } from '@hearthline/contracts/audit/routes';
import { handleRoute } from '../../infrastructure/http/route-handlers';
import type { ServerModule } from '../../infrastructure/server-module';
import { CSV_CONTENT_TYPE } from '../../infrastructure/spreadsheet/write-csv';
import { listAuditEvents } from './event-list';
import { exportAuditEvents } from './export';

export const auditModule: ServerModule = {
  routeHandlers: [
    handleRoute(auditRoutes.listAuditEvents, (context, { query }) =>
      listAuditEvents(context, query),
    ),
    handleRoute(auditRoutes.exportAuditEvents, (context, { body, reply }) => {
      void reply.type(CSV_CONTENT_TYPE);
      return exportAuditEvents(context, body);
    }),
  ],
};
