import { defineRoute } from '../routes';
import { homeSchema } from './schemas';

export const homeRoutes = {
  getHome: defineRoute({
    method: 'GET',
    path: '/home',
    summary: "Get today's figures and the items that need attention",
    permission: 'account.use',
    resources: [
      'account',
      'shifts',
      'directory',
      'users',
      'conversations',
      'credentials',
      'obligations',
      'notes',
      'clinicalAlerts',
      'notifications',
    ],
    response: homeSchema,
  }),
};
