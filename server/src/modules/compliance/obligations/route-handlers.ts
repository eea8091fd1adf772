import { obligationRoutes } from '@hearthline/contracts/compliance/obligation-routes';
import { handleRoute } from '../../../infrastructure/http/route-handlers';
import { completeObligation, updateEvidence } from './completion';
import { createObligation, updateObligation, voidObligation } from './editing';
import { listEligibleOwners } from './owners';
import { getObligation, getObligationCounts, listObligations } from './queries';

export const obligationRouteHandlers = [
  handleRoute(obligationRoutes.listObligations, (context, { query }) =>
    listObligations(context, query),
  ),
  handleRoute(obligationRoutes.getObligationCounts, getObligationCounts),
  handleRoute(obligationRoutes.listObligationOwners, async (context) => ({
    items: await listEligibleOwners(context),
    nextCursor: null,
  })),
  handleRoute(obligationRoutes.getObligation, (context, { params }) =>
    getObligation(context, params.id),
  ),
  handleRoute(obligationRoutes.createObligation, (context, { body }) =>
    createObligation(context, body),
  ),
  handleRoute(obligationRoutes.updateObligation, (context, { params, body }) =>
    updateObligation(context, params.id, body),
  ),
  handleRoute(obligationRoutes.completeObligation, (context, { params, body }) =>
    completeObligation(context, params.id, body),
  ),
  handleRoute(obligationRoutes.updateEvidence, (context, { params, body }) =>
    updateEvidence(context, params.id, body),
  ),
  handleRoute(obligationRoutes.voidObligation, (context, { params, body }) =>
    voidObligation(context, params.id, body.reason),
  ),
];
