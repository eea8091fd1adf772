import { accountRoutes } from '@hearthline/contracts/auth/account-routes';
import { authRoutes } from '@hearthline/contracts/auth/routes';
import {
  handlePublicRoute,
  handleRoute,
  handleRouteWithoutTransaction,
  type RouteHandler,
} from '../../../infrastructure/http/route-handlers';
import { changePassword } from './change-password';
import { listDevices, registerDevice } from './devices';
import { disableQuickSignIn, enableQuickSignIn, logInWithSecret } from './quick-sign-in';
import { logOut, logOutDevice, revokeDevice } from './sign-out';

export const accountRouteHandlers: RouteHandler[] = [
  handleRouteWithoutTransaction(authRoutes.logOut, async (scope) => {
    await logOut(scope);
    return {};
  }),
  handleRouteWithoutTransaction(accountRoutes.changePassword, async (scope, { body }) => {
    await changePassword(scope, body);
    return {};
  }),
  handleRoute(accountRoutes.registerDevice, async (context, { body }) => {
    await registerDevice(context, body);
    return {};
  }),
  handleRoute(accountRoutes.listDevices, async (context) => ({
    items: await listDevices(context),
    nextCursor: null,
  })),
  handleRouteWithoutTransaction(accountRoutes.revokeDevice, async (scope, { params }) => {
    await revokeDevice(scope, params.id);
    return {};
  }),
  handlePublicRoute(accountRoutes.logOutDevice, async (dependencies, { body }) => {
    await logOutDevice(dependencies, body.deviceToken);
    return {};
  }),
  handleRoute(accountRoutes.enableQuickSignIn, (context, { body }) =>
    enableQuickSignIn(context, body),
  ),
  handleRoute(accountRoutes.disableQuickSignIn, async (context) => {
    await disableQuickSignIn(context);
    return {};
  }),
  handlePublicRoute(accountRoutes.logInWithSecret, (dependencies, { body }) =>
    logInWithSecret(dependencies, body.secret),
  ),
];
