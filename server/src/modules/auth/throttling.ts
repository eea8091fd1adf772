import type { Dependencies } from '../../infrastructure/dependencies';
import {
  releaseAttempt,
  reserveAttempt,
  resetAttempts,
  type RateLimit,
} from '../../infrastructure/rate-limits';

const ACCOUNT_LIMIT: RateLimit = { name: 'sign_in_account', maxAttempts: 10, windowSeconds: 900 };
const ADDRESS_LIMIT: RateLimit = { name: 'sign_in_address', maxAttempts: 100, windowSeconds: 900 };

/** A sign-in counts as failed from its start, so concurrent attempts cannot exceed the limits. */
export async function reserveSignInAttempt(
  dependencies: Dependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  await reserveAttempt(dependencies, ADDRESS_LIMIT, ipAddress);
  await reserveAttempt(dependencies, ACCOUNT_LIMIT, email);
}

export function resetAccountAttempts(dependencies: Dependencies, email: string): Promise<void> {
  return resetAttempts(dependencies, ACCOUNT_LIMIT, email);
}

/** Called after the second factor, so a known password does not allow unlimited code guesses. */
export async function releaseSignInAttempt(
  dependencies: Dependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  await releaseAttempt(dependencies, ADDRESS_LIMIT, ipAddress);
  await resetAccountAttempts(dependencies, email);
}
