import { z } from 'zod';
import { binaryResponseSchema } from '../fields';
import { defineRoute } from '../routes';
import {
  budgetResultSchema,
  copyBudgetBodySchema,
  pnlQuerySchema,
  pnlSchema,
  setBudgetBodySchema,
  statementOptionsSchema,
  statementSummarySchema,
} from './pnl-schemas';
import {
  dateRangeSchema,
  periodTypeSchema,
  projectionSchema,
  revenueBreakdownSchema,
  revenueTrendSchema,
} from './revenue-schemas';

export const financeRoutes = {
  getRevenue: defineRoute({
    method: 'GET',
    path: '/revenue',
    summary: 'Get the revenue of the last 8 weeks or 12 months',
    permission: 'revenue.read',
    resources: ['revenue', 'shifts'],
    query: z.object({ period: periodTypeSchema.default('week') }),
    response: revenueTrendSchema,
  }),
  getRevenueBreakdown: defineRoute({
    method: 'GET',
    path: '/revenue/breakdown',
    summary: 'Get the revenue of a date range by source, client and day',
    permission: 'revenue.read',
    resources: ['revenue', 'shifts', 'directory'],
    query: dateRangeSchema,
    response: revenueBreakdownSchema,
  }),
  deleteRevenueEntries: defineRoute({
    method: 'DELETE',
    path: '/revenue/entries',
    summary: 'Delete the imported revenue of a date range, so that its shifts count again',
    permission: 'pnl.manage',
    resources: ['revenue'],
    query: dateRangeSchema,
    response: z.object({ deletedCount: z.number() }),
  }),
  getProjection: defineRoute({
    method: 'GET',
    path: '/projection',
    summary: 'Get the scheduled billing and fill rate of the 28 days from today',
    permission: 'revenue.read',
    resources: ['shifts'],
    response: projectionSchema,
  }),
  getPnl: defineRoute({
    method: 'GET',
    path: '/pnl',
    summary: 'Get actuals, budgets and variance for a range of months',
    permission: 'pnl.manage',
    resources: ['pnl'],
    query: pnlQuerySchema,
    response: pnlSchema,
  }),
  exportPnl: defineRoute({
    method: 'POST',
    path: '/pnl/export',
    summary: 'Export the variance of a range of months as CSV',
    permission: 'pnl.manage',
    resources: [],
    body: pnlQuerySchema,
    response: binaryResponseSchema,
  }),
  setBudget: defineRoute({
    method: 'PUT',
    path: '/budgets',
    summary: 'Set the budget of one category, which may be new',
    permission: 'pnl.manage',
    resources: ['pnl'],
    body: setBudgetBodySchema,
    response: budgetResultSchema,
  }),
  copyBudget: defineRoute({
    method: 'POST',
    path: '/budgets/copy',
    summary: 'Set budgets to actuals changed by a percentage',
    permission: 'pnl.manage',
    resources: ['pnl'],
    body: copyBudgetBodySchema,
    response: budgetResultSchema,
  }),
};

const STATEMENT_UPLOAD = {
  method: 'POST',
  permission: 'pnl.manage',
  multipartFields: statementOptionsSchema,
  response: statementSummarySchema,
} as const;

/** By `StatementKind`. */
export const statementRoutes = {
  pnl: {
    previewFile: defineRoute({
      ...STATEMENT_UPLOAD,
      path: '/imports/pnl/preview',
      summary: 'Report what an import of a P&L would do, and change nothing',
      resources: [],
    }),
    importFile: defineRoute({
      ...STATEMENT_UPLOAD,
      path: '/imports/pnl',
      summary: 'Replace the actuals of the months in a P&L file',
      resources: ['pnl', 'imports'],
    }),
  },
  budget: {
    previewFile: defineRoute({
      ...STATEMENT_UPLOAD,
      path: '/imports/budget/preview',
      summary: 'Report what an import of a budget would do, and change nothing',
      resources: [],
    }),
    importFile: defineRoute({
      ...STATEMENT_UPLOAD,
      path: '/imports/budget',
      summary: 'Set the budgets that a file lists',
      resources: ['pnl', 'imports'],
    }),
  },
};
