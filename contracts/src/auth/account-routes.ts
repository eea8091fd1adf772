import { z } from 'zod';
import { createPageSchema, emptyResponseSchema, idParamsSchema } from '../fields';
import { defineRoute } from '../routes';
import {
  deviceRegistrationSchema,
  deviceSchema,
  deviceSecretSchema,
  passwordChangeSchema,
  quickSignInGrantSchema,
} from './account-schemas';
import { sessionSchema } from './schemas';

export const accountRoutes = {
  changePassword: defineRoute({
    method: 'POST',
    path: '/auth/password',
    summary: 'Change the password, sign out the other devices and revoke quick sign-in',
    permission: 'account.use',
    resources: ['account'],
    body: passwordChangeSchema,
    response: emptyResponseSchema,
  }),
  registerDevice: defineRoute({
    method: 'POST',
    path: '/auth/devices',
    summary: 'Link the current session to its phone',
    permission: 'account.use',
    resources: ['account'],
    body: deviceRegistrationSchema,
    response: emptyResponseSchema,
  }),
  listDevices: defineRoute({
    method: 'GET',
    path: '/auth/devices',
    summary: 'List the devices on which the caller has not signed out',
    permission: 'account.use',
    resources: ['account'],
    response: createPageSchema(deviceSchema),
  }),
  revokeDevice: defineRoute({
    method: 'DELETE',
    path: '/auth/devices/:id',
    summary: "End a device's sessions, quick sign-in and pushes",
    permission: 'account.use',
    resources: ['account'],
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
  logOutDevice: defineRoute({
    method: 'POST',
    path: '/auth/devices/logout',
    summary: 'Finish a sign-out that happened offline, also after its session has expired',
    permission: 'public',
    resources: [],
    body: deviceRegistrationSchema.pick({ deviceToken: true }),
    response: emptyResponseSchema,
  }),
  enableQuickSignIn: defineRoute({
    method: 'POST',
    path: '/auth/quick-sign-in',
    summary: "Create this phone's quick sign-in secret, after a full sign-in",
    permission: 'account.use',
    resources: ['account'],
    body: deviceRegistrationSchema,
    response: quickSignInGrantSchema,
  }),
  disableQuickSignIn: defineRoute({
    method: 'DELETE',
    path: '/auth/quick-sign-in',
    summary: "Revoke this phone's quick sign-in secret",
    permission: 'account.use',
    resources: ['account'],
    response: emptyResponseSchema,
  }),
  logInWithSecret: defineRoute({
    method: 'POST',
    path: '/auth/quick-sign-in/login',
    summary: 'Start a session with a quick sign-in secret',
    permission: 'public',
    resources: [],
    body: z.object({ secret: deviceSecretSchema }),
    response: sessionSchema,
  }),
};
