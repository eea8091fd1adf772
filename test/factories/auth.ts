import { runAgencyTransaction } from '@hearthline/server/infrastructure/database/transactions';
import { createAccountScope, findActiveAccount } from '@hearthline/server/modules/auth/accounts';
import { createApiKey } from '@hearthline/server/modules/auth/api-keys';
import { issueSetupToken } from '@hearthline/server/modules/auth/password-setup';
import { startSession } from '@hearthline/server/modules/auth/sessions';
import { sql } from 'kysely';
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

/** What a completed sign-in returns. */
export async function createSession(user) {
  const { dependencies } = getTestServer();
  const account = await findActiveAccount(dependencies, sql`users.id = ${user.id}`);
  return runAgencyTransaction(createAccountScope(dependencies, account), (context) =>
    startSession(context, account),
  );
}

export function createAgencyApiKey(agency, name = 'Scheduling system') {
  return runInAgency(agency, (context) => createApiKey(context, name));
}
