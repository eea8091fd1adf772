import { Logger as QueueLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** graphile-worker's log lines include error messages, so only the error itself is passed on. */
export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger((scope) => (level: string, _message, metadata) => {
    if (level !== 'error') return;
    logger.error({ job: scope.taskIdentifier, err: metadata?.error }, 'job queue error');
  });
}
