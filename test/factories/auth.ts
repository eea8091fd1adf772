import { issueSetupToken } from '@hearthline/server/modules/auth/password-setup';
import { createApiClient } from '../support/api-client';
import { TEST_PASSWORD } from '../support/test-password';
import { getTestServer } from '../support/test-server';
import { findLatestMail, runInAgency } from './agencies';

/** Passes the password step, and returns the body that answers its challenge. */
export async function createChallengeAnswer({ email }) {
  const { body } = await createApiClient(getTestServer().url).post('/auth/login', {
    email,
    password: TEST_PASSWORD,
  });
  return { challengeId: body.challengeId, code: findLatestMail(email).signInCode };
}

export function createSetupToken(agency, user) {
  return runInAgency(agency, (context) => issueSetupToken(context, user.id));
}
