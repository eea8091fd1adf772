import { agencyRoutes } from '@hearthline/contracts/agencies/routes';
import { handleRoute } from '../../infrastructure/http/route-handlers';
import type { ServerModule } from '../../infrastructure/server-module';
import { getExceptionThresholds } from './exception-thresholds';

export const agenciesModule: ServerModule = {
  // The scheduling module handles `updateExceptionThresholds`, which also writes exceptions.
  routeHandlers: [handleRoute(agencyRoutes.getExceptionThresholds, getExceptionThresholds)],
};
