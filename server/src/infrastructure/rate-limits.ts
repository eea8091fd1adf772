import { formatCount } from '@hearthline/contracts/format';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from './dependencies';
import { hashToken } from './encryption/tokens';
import { RequestError } from './errors';

/** A limit that all server processes count together. */
export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
}

function createLimiter({ pool }: Dependencies, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxAttempts,
    duration: limit.windowSeconds,
  });
}

/** A subject is an email or a network address, so only its hash is stored. */
function hashSubject(subject: string): string {
  return hashToken(subject).toString('hex');
}

/** Counts one attempt atomically, and rejects with 429 once the limit is used up. */
export async function reserveAttempt(
  dependencies: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(dependencies, limit).consume(hashSubject(subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const delay = formatCount(Math.max(1, Math.ceil(error.msBeforeNext / 60_000)), 'minute');
    throw new RequestError(429, 'too_many_attempts', `Too many attempts. Try again in ${delay}.`);
  }
}

export async function releaseAttempt(
  dependencies: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(dependencies, limit).reward(hashSubject(subject));
}

export async function resetAttempts(
  dependencies: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(dependencies, limit).delete(hashSubject(subject));
}

export async function deleteExpiredRateLimits({ database }: Dependencies): Promise<void> {
  await database.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
}
