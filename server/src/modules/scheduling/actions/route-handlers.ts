import { shiftActionRoutes as routes } from '@hearthline/contracts/scheduling/action-routes';
import { handleRoute, type RouteHandler } from '../../../infrastructure/http/route-handlers';
import { processReadyShifts } from '../processing';
import { getQueueCounts, listQueuedShifts } from '../shift-queue';
import { assignShift, unassignShift } from './assignment';
import { reopenShift, setShiftAmount } from './billing';
import { cancelShift, restoreShift } from './cancellation';
import { listCandidates } from './candidates';
import { completeShifts, correctClockTimes } from './clock-times';
import { createShift } from './create-shift';

export const shiftActionRouteHandlers: RouteHandler[] = [
  handleRoute(routes.createShift, (context, { body }) => createShift(context, body)),
  handleRoute(routes.listCandidates, (context, { params, query }) =>
    listCandidates(context, params.id, query),
  ),
  handleRoute(routes.assignShift, (context, { params, body }) =>
    assignShift(context, params.id, body),
  ),
  handleRoute(routes.unassignShift, (context, { params }) => unassignShift(context, params.id)),
  handleRoute(routes.cancelShift, (context, { params, body }) =>
    cancelShift(context, params.id, body),
  ),
  handleRoute(routes.restoreShift, (context, { params }) => restoreShift(context, params.id)),
  handleRoute(routes.correctClockTimes, (context, { params, body }) =>
    correctClockTimes(context, params.id, body),
  ),
  handleRoute(routes.setShiftAmount, (context, { params, body }) =>
    setShiftAmount(context, params.id, body),
  ),
  handleRoute(routes.reopenShift, (context, { params, body }) =>
    reopenShift(context, params.id, body.reason),
  ),
  handleRoute(routes.completeShifts, (context, { body }) => completeShifts(context, body.shiftIds)),
  handleRoute(routes.processReadyShifts, processReadyShifts),
  handleRoute(routes.listQueuedShifts, (context, { query }) => listQueuedShifts(context, query)),
  handleRoute(routes.getQueueCounts, getQueueCounts),
];
