import { userRoutes } from '@hearthline/contracts/users/routes';
import {
  handlePublicRoute,
  handleRoute,
  handleRouteWithoutTransaction,
} from '../../infrastructure/http/route-handlers';
import type { ServerModule } from '../../infrastructure/server-module';
import { inviteUser, resendInvitation, revokeInvitation } from './invitations';
import { cancelPasswordReset, requestPasswordReset, sendPasswordReset } from './password-resets';
import { countUsers, getUserDetail, listUsers } from './queries';
import { updateUser } from './service';

export const usersModule: ServerModule = {
  routeHandlers: [
    handleRoute(userRoutes.listUsers, (context, { query }) => listUsers(context, query)),
    handleRoute(userRoutes.countUsers, countUsers),
    handleRoute(userRoutes.getUser, (context, { params }) => getUserDetail(context, params.id)),
    handleRouteWithoutTransaction(userRoutes.inviteUser, (scope, { body }) =>
      inviteUser(scope, body),
    ),
    handleRoute(userRoutes.updateUser, (context, { params, body }) =>
      updateUser(context, params.id, body),
    ),
    handleRouteWithoutTransaction(userRoutes.resendInvitation, (scope, { params }) =>
      resendInvitation(scope, params.id),
    ),
    handleRoute(userRoutes.revokeInvitation, async (context, { params }) => {
      await revokeInvitation(context, params.id);
      return {};
    }),
    handlePublicRoute(userRoutes.requestPasswordReset, async (dependencies, { body, request }) => {
      await requestPasswordReset(dependencies, body.email, request.ip);
      return {};
    }),
    handleRouteWithoutTransaction(userRoutes.sendPasswordReset, (scope, { params }) =>
      sendPasswordReset(scope, params.id),
    ),
    handleRoute(userRoutes.cancelPasswordReset, (context, { params }) =>
      cancelPasswordReset(context, params.id),
    ),
  ],
};
