import { setTimeout as delay } from 'node:timers/promises';
import type { Challenge, LoginBody } from '@hearthline/contracts/auth/schemas';
import { sql } from 'kysely';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import type { Dependencies } from '../../infrastructure/dependencies';
import { RequestError, UnauthenticatedError } from '../../infrastructure/errors';
import { createAccountScope, findAccountRecord, type AccountRecord } from './accounts';
import { startChallenge } from './challenges';
import { auditFailedSignIn } from './failed-sign-ins';
import { verifyPassword } from './passwords';
import { reserveSignInAttempt } from './throttling';

// Only a known email has an audit event to write. A fixed delay in parallel hides that write's time.
const FAILURE_DELAY_MS = 100;

async function recordFailedSignIn(
  dependencies: Dependencies,
  record: AccountRecord | undefined,
): Promise<void> {
  const account = record?.account;
  if (!account) return;
  await runAgencyTransaction(createAccountScope(dependencies, account), (context) =>
    auditFailedSignIn(context, account.user.id),
  );
}

export async function logIn(
  dependencies: Dependencies,
  { email, password }: LoginBody,
  ipAddress: string,
): Promise<Challenge> {
  await reserveSignInAttempt(dependencies, email, ipAddress);

  const record = await findAccountRecord(dependencies, sql`users.email = ${email}`);
  const isPasswordCorrect = await verifyPassword(password, record?.passwordHash);
  if (!isPasswordCorrect || !record?.active) {
    await Promise.all([recordFailedSignIn(dependencies, record), delay(FAILURE_DELAY_MS)]);
    throw new UnauthenticatedError('sign_in_failed', 'Sign-in failed');
  }
  if (!record.account || record.suspended) {
    await recordFailedSignIn(dependencies, record);
    throw new RequestError(403, 'no_agency', 'No access; contact the provider');
  }

  return startChallenge(dependencies, record.account);
}
