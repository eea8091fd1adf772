import { availabilityRoutes } from '@hearthline/contracts/scheduling/availability';
import { schedulingRoutes } from '@hearthline/contracts/scheduling/routes';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import { handleRoute } from '../../infrastructure/http/route-handlers';
import type { ServerModule } from '../../infrastructure/server-module';
import { shiftActionRouteHandlers } from './actions/route-handlers';
import { getAvailability, listAvailability, setAvailability } from './availability/service';
import { getShiftPattern } from './availability/shift-pattern';
import { listWeekSummaries } from './day-summaries';
import { detectMissedVisits, hasUndetectedMissedVisits } from './exception-detection';
import { processShift, resolveException } from './processing';
import { listOpenShifts, listShifts, listUpcomingShifts } from './shift-list';
import { getShiftDetail } from './shift-queries';
import { thresholdRouteHandlers } from './thresholds';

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
    handleRoute(schedulingRoutes.listUpcomingShifts, (context, { query }) =>
      listUpcomingShifts(context, query),
    ),
    handleRoute(schedulingRoutes.listOpenShifts, (context, { query }) =>
      listOpenShifts(context, query),
    ),
    handleRoute(availabilityRoutes.listAvailability, (context, { query }) =>
      listAvailability(context, query),
    ),
    handleRoute(availabilityRoutes.getAvailability, (context, { params }) =>
      getAvailability(context, params.id),
    ),
    handleRoute(availabilityRoutes.setAvailability, (context, { params, body }) =>
      setAvailability(context, params.id, body.blocks),
    ),
    handleRoute(availabilityRoutes.getShiftPattern, getShiftPattern),
    ...shiftActionRouteHandlers,
    ...thresholdRouteHandlers,
  ],
  scheduledJobs: [
    {
      name: 'detect_missed_visits',
      schedule: '* * * * *',
      matchDueAgencies: () => hasUndetectedMissedVisits,
      run: (scope) => runAgencyTransaction(scope, detectMissedVisits),
    },
  ],
};
