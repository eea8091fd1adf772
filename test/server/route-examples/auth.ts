import { subMinutes } from 'date-fns';
import { createUser, updateRow } from '../../factories/agencies';
import { createAgencyApiKey, createChallengeAnswer, createSetupToken } from '../../factories/auth';
import { TEST_PASSWORD } from '../../support/test-password';

export const examples = {
  'GET /api-keys': async ({ agency }) => {
    await createAgencyApiKey(agency);
    return {};
  },
  'POST /api-keys': () => ({ body: { name: 'Scheduling system' } }),
  'DELETE /api-keys/:id': async ({ agency }) => ({
    params: { id: (await createAgencyApiKey(agency)).id },
  }),
  'POST /auth/setup': async ({ agency, staffClient }) => ({
    body: { token: await createSetupToken(agency, staffClient.user), password: TEST_PASSWORD },
  }),
  'POST /auth/login': ({ staffClient }) => ({
    body: { email: staffClient.user.email, password: TEST_PASSWORD },
  }),
  'POST /auth/mfa/resend': async ({ staffClient }) => {
    const { challengeId } = await createChallengeAnswer(staffClient.user);
    await updateRow('signInChallenges', challengeId, { sentAt: subMinutes(new Date(), 1) });
    return { body: { challengeId } };
  },
  'POST /auth/mfa/enroll': async ({ agency }) => ({
    body: await createChallengeAnswer(await createUser(agency, { mfaEnrolled: false })),
  }),
  'POST /auth/mfa/verify': async ({ staffClient }) => ({
    body: await createChallengeAnswer(staffClient.user),
  }),
};

export const unauditedRoutes = {
  'POST /auth/login': 'A sign-in is audited when it fails or when its second factor succeeds',
  'POST /auth/mfa/resend': 'Replaces only the code of a pending sign-in',
};
