import { agencyRoutes } from '@hearthline/contracts/agencies/routes';
import type { AgencyContext } from '../../infrastructure/context';
import { handleRoute, type RouteHandler } from '../../infrastructure/http/route-handlers';
import { saveExceptionThresholds } from '../agencies/exception-thresholds';
import { refreshExceptions } from './exception-detection';
import { lockAgencyShifts } from './shift-lock';

async function listUnprocessedDates(context: AgencyContext): Promise<string[]> {
  const rows = await context.database
    .selectFrom('shifts')
    .select('startDate')
    .distinct()
    .where('status', 'in', ['filled', 'in_progress', 'completed'])
    .execute();
  return rows.map((row) => row.startDate);
}

export const thresholdRouteHandlers: RouteHandler[] = [
  handleRoute(agencyRoutes.updateExceptionThresholds, async (context, { body }) => {
    await lockAgencyShifts(context);
    const thresholds = await saveExceptionThresholds(context, body);
    await refreshExceptions(context, await listUnprocessedDates(context));
    return thresholds;
  }),
];
