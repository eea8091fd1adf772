import { ConflictError } from './errors';

interface ConcurrencyLimit {
  maxRunningCount: number;
  waitTimeoutMs: number;
  /** The message of the 409 `busy` that a caller gets after `waitTimeoutMs`. */
  busyMessage: string;
}

interface AgencyQueue {
  runningCount: number;
  /** Oldest first. Calling one resumes its caller. */
  waiters: Set<() => void>;
}

/** A semaphore for each agency, so that no agency exhausts a resource that this process shares. */
export class ConcurrencyLimiter {
  private readonly queuesByAgencyId = new Map<string, AgencyQueue>();

  constructor(private readonly limit: ConcurrencyLimit) {}

  async runCallback<Result>(agencyId: string, callback: () => Promise<Result>): Promise<Result> {
    const queue = this.queuesByAgencyId.get(agencyId) ?? { runningCount: 0, waiters: new Set() };
    this.queuesByAgencyId.set(agencyId, queue);

    if (queue.runningCount < this.limit.maxRunningCount) queue.runningCount += 1;
    else await this.waitForPermit(queue);
    try {
      return await callback();
    } finally {
      // The oldest waiter inherits the permit, so a new caller cannot overtake it.
      const [resumeWaiter] = queue.waiters;
      if (resumeWaiter) resumeWaiter();
      else queue.runningCount -= 1;
    }
  }

  private waitForPermit({ waiters }: AgencyQueue): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        waiters.delete(resumeWaiter);
        reject(new ConflictError('busy', this.limit.busyMessage));
      }, this.limit.waitTimeoutMs);

      function resumeWaiter(): void {
        waiters.delete(resumeWaiter);
        clearTimeout(timer);
        resolve();
      }
      waiters.add(resumeWaiter);
    });
  }
}
