import { z } from 'zod';
import { emptyResponseSchema, idSchema } from '../fields';
import { defineRoute } from '../routes';
import {
  currentAccountSchema,
  challengeAnswerSchema,
  challengeSchema,
  loginBodySchema,
  sessionSchema,
  setupBodySchema,
} from './schemas';

export const authRoutes = {
  setPassword: defineRoute({
    method: 'POST',
    path: '/auth/setup',
    summary: 'Set a password with the token from an invitation or reset email',
    permission: 'public',
    resources: [],
    body: setupBodySchema,
    response: z.object({ email: z.string() }),
  }),
  logIn: defineRoute({
    method: 'POST',
    path: '/auth/login',
    summary: 'Check a password and email a sign-in code',
    permission: 'public',
    resources: [],
    body: loginBodySchema,
    response: challengeSchema,
  }),
  resendCode: defineRoute({
    method: 'POST',
    path: '/auth/mfa/resend',
    summary: 'Email a new code for a challenge',
    permission: 'public',
    resources: [],
    body: z.object({ challengeId: idSchema }),
    response: emptyResponseSchema,
  }),
  enrollSecondFactor: defineRoute({
    method: 'POST',
    path: '/auth/mfa/enroll',
    summary: 'Enroll the mailbox as second factor and start a session',
    permission: 'public',
    resources: [],
    body: challengeAnswerSchema,
    response: sessionSchema,
  }),
  verifySecondFactor: defineRoute({
    method: 'POST',
    path: '/auth/mfa/verify',
    summary: 'Verify the code of an enrolled user and start a session',
    permission: 'public',
    resources: [],
    body: challengeAnswerSchema,
    response: sessionSchema,
  }),
  getAccount: defineRoute({
    method: 'GET',
    path: '/auth/me',
    summary: 'Get the current user and agency; also serves as the session heartbeat',
    permission: 'account.use',
    resources: ['account', 'users', 'agency'],
    response: currentAccountSchema,
  }),
  logOut: defineRoute({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the current session',
    permission: 'account.use',
    resources: [],
    response: emptyResponseSchema,
  }),
};
