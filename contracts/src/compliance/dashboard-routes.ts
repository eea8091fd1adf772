import { binaryResponseSchema } from '../fields';
import { defineRoute } from '../routes';
import { binderBodySchema, dashboardSchema } from './dashboard-schemas';

export const dashboardRoutes = {
  getDashboard: defineRoute({
    method: 'GET',
    path: '/compliance',
    summary:
      'Get the compliance scores, overdue and upcoming obligations, and credential readiness',
    permission: 'compliance.manage',
    resources: ['obligations', 'credentials', 'directory'],
    response: dashboardSchema,
  }),
  exportSurveyBinder: defineRoute({
    method: 'POST',
    path: '/survey-binder',
    summary: 'Get the survey binder for a date range as a PDF',
    permission: 'compliance.manage',
    resources: [],
    body: binderBodySchema,
    response: binaryResponseSchema,
  }),
};
