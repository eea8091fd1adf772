import { defineRoute } from '../routes';
import { exceptionThresholdsSchema } from './schemas';

export const agencyRoutes = {
  getExceptionThresholds: defineRoute({
    method: 'GET',
    path: '/agency/exception-thresholds',
    summary: 'Get the limits past which a shift has an exception',
    permission: 'agency.manage',
    resources: ['agency'],
    response: exceptionThresholdsSchema,
  }),
  updateExceptionThresholds: defineRoute({
    method: 'PATCH',
    path: '/agency/exception-thresholds',
    summary: 'Change thresholds, and apply them to every shift that is not processed',
    permission: 'agency.manage',
    resources: ['agency', 'shifts'],
    body: exceptionThresholdsSchema.partial(),
    response: exceptionThresholdsSchema,
  }),
};
