import { dashboardRoutes } from '@hearthline/contracts/compliance/dashboard-routes';
import { handleRoute, handleBulkRoute } from '../../infrastructure/http/route-handlers';
import { toPdfResponse } from '../../infrastructure/pdf/pdf-response';
import type { ServerModule } from '../../infrastructure/server-module';
import { exportSurveyBinder } from './binder/export-binder';
import { getDashboard } from './dashboard';
import { obligationJobs } from './obligations/jobs';
import { obligationRouteHandlers } from './obligations/route-handlers';
import { policyRouteHandlers } from './policies/route-handlers';
import { requirementRouteHandlers } from './requirements/route-handlers';

export const complianceModule: ServerModule = {
  routeHandlers: [
    ...obligationRouteHandlers,
    ...requirementRouteHandlers,
    ...policyRouteHandlers,
    handleRoute(dashboardRoutes.getDashboard, getDashboard),
    handleBulkRoute(dashboardRoutes.exportSurveyBinder, async (scope, { body, reply }) =>
      toPdfResponse(reply, await exportSurveyBinder(scope, body)),
    ),
  ],
  scheduledJobs: obligationJobs,
};
