import { schedulingRoutes } from '@hearthline/contracts/scheduling/routes';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import { handleRoute } from '../../infrastructure/http/route-handlers';
import type { ServerModule } from '../../infrastructure/server-module';
import { listWeekSummaries } from './day-summaries';
import { detectMissedVisits } from './exception-detection';
import { processShift, resolveException } from './processing';
import { listShifts } from './shift-list';
import { getShiftDetail } from './shift-queries';

export const schedulingModule: ServerModule = {
  routeHandlers: [
    handleRoute(schedulingRoutes.listShifts, (context, { query }) => listShifts(context, query)),
    handleRoute(schedulingRoutes.getShiftWeek, async (context, { query }) => ({
      days: await listWeekSummaries(context, query.date ?? context.today),
    })),
    handleRoute(schedulingRoutes.getShift, (context, { params }) =>
      getShiftDetail(context, params.id),
    ),
    handleRoute(schedulingRoutes.processShift, (context, { params }) =>
      processShift(context, params.id),
    ),
    handleRoute(schedulingRoutes.resolveException, (context, { params, body }) =>
      resolveException(context, params.id, body.note),
    ),
  ],
  scheduledJobs: [
    {
      name: 'detect_missed_visits',
      schedule: '* * * * *',
      run: (scope) => runAgencyTransaction(scope, detectMissedVisits),
    },
  ],
};
