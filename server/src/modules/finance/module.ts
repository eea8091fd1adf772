import { financeRoutes } from '@hearthline/contracts/finance/routes';
import { handleRoute } from '../../infrastructure/http/route-handlers';
import type { ServerModule } from '../../infrastructure/server-module';
import { CSV_CONTENT_TYPE } from '../../infrastructure/spreadsheet/write-csv';
import { copyBudgetFromActuals, setBudget } from './budgets';
import { getProjection } from './projection';
import { getRevenueBreakdown } from './revenue-breakdown';
import { deleteRevenueEntries } from './revenue-entries';
import { getRevenueTrend } from './revenue-trend';
import { getPnl } from './variance';
import { exportVariance } from './variance-export';

export const financeModule: ServerModule = {
  routeHandlers: [
    handleRoute(financeRoutes.getRevenue, (context, { query }) =>
      getRevenueTrend(context, query.period),
    ),
    handleRoute(financeRoutes.getRevenueBreakdown, (context, { query }) =>
      getRevenueBreakdown(context, query),
    ),
    handleRoute(financeRoutes.deleteRevenueEntries, async (context, { query }) => ({
      deletedCount: await deleteRevenueEntries(context, query),
    })),
    handleRoute(financeRoutes.getProjection, getProjection),
    handleRoute(financeRoutes.getPnl, (context, { query }) => getPnl(context, query)),
    handleRoute(financeRoutes.exportPnl, async (context, { body, reply }) => {
      const csv = await exportVariance(context, body);
      void reply.type(CSV_CONTENT_TYPE);
      return csv;
    }),
    handleRoute(financeRoutes.setBudget, (context, { body }) => setBudget(context, body)),
    handleRoute(financeRoutes.copyBudget, (context, { body }) =>
      copyBudgetFromActuals(context, body),
    ),
  ],
};
