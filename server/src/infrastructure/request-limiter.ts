import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Principal } from './context';
import { RequestError } from './errors';

const DEFAULT_MAX_REQUESTS_PER_MINUTE = 3000;

export class TooManyRequestsError extends RequestError {
  constructor(readonly retryAfterSeconds: number) {
    super(429, 'too_many_requests', 'Too many requests. Try again in a minute.');
  }
}

export interface RequestLimiter {
  /** `caller` is a network address when nobody is authenticated. Rejects with 429 past the limit. */
  countRequest(caller: Principal | string): Promise<void>;
}

/** An agency's API keys share one count. */
function getCallerKey(caller: Principal | string): string {
  if (typeof caller === 'string') return caller;
  return caller.actor.type === 'user' ? caller.actor.user.id : caller.agency.id;
}

/** Counts in this process's memory: a shared count would add a database write to every request. */
export function createRequestLimiter(
  maxRequestsPerMinute = DEFAULT_MAX_REQUESTS_PER_MINUTE,
): RequestLimiter {
  const limiter = new RateLimiterMemory({ points: maxRequestsPerMinute, duration: 60 });
  return {
    async countRequest(caller): Promise<void> {
      await limiter.consume(getCallerKey(caller)).catch(({ msBeforeNext }: RateLimiterRes) => {
        throw new TooManyRequestsError(Math.ceil(msBeforeNext / 1000));
      });
    },
  };
}
