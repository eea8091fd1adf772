import { apiKeyRoutes } from '@hearthline/contracts/auth/api-keys';
import { authRoutes } from '@hearthline/contracts/auth/routes';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import {
  handlePublicRoute,
  handleRoute,
  handleRouteWithoutTransaction,
} from '../../infrastructure/http/route-handlers';
import type { ServerModule } from '../../infrastructure/server-module';
import { accountRouteHandlers } from './account/route-handlers';
import { toCurrentAccount } from './accounts';
import { createApiKey, listApiKeys, revokeApiKey } from './api-keys';
import { answerChallenge, resendCode } from './challenges';
import { logIn } from './login';
import { setPasswordWithToken } from './password-setup';
import { deleteExpiredSessions } from './sessions';

export const authModule: ServerModule = {
  routeHandlers: [
    ...accountRouteHandlers,
    handlePublicRoute(authRoutes.setPassword, (dependencies, { body }) =>
      setPasswordWithToken(dependencies, body),
    ),
    handlePublicRoute(authRoutes.logIn, (dependencies, { body, request }) =>
      logIn(dependencies, body, request.ip),
    ),
    handlePublicRoute(authRoutes.resendCode, async (dependencies, { body }) => {
      await resendCode(dependencies, body.challengeId);
      return {};
    }),
    handlePublicRoute(authRoutes.enrollSecondFactor, (dependencies, { body, request }) =>
      answerChallenge(dependencies, body, { isEnrollment: true, ipAddress: request.ip }),
    ),
    handlePublicRoute(authRoutes.verifySecondFactor, (dependencies, { body, request }) =>
      answerChallenge(dependencies, body, { isEnrollment: false, ipAddress: request.ip }),
    ),
    handleRouteWithoutTransaction(authRoutes.getAccount, toCurrentAccount),
    handleRoute(apiKeyRoutes.listApiKeys, async (context) => ({
      items: await listApiKeys(context),
      nextCursor: null,
    })),
    handleRoute(apiKeyRoutes.createApiKey, (context, { body }) => createApiKey(context, body.name)),
    handleRoute(apiKeyRoutes.revokeApiKey, async (context, { params }) => {
      await revokeApiKey(context, params.id);
      return {};
    }),
  ],
  scheduledJobs: [
    {
      name: 'delete_expired_sessions',
      schedule: '17 * * * *',
      run: (scope) => runAgencyTransaction(scope, deleteExpiredSessions),
    },
  ],
};
