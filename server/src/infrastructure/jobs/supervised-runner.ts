import { setTimeout as delay } from 'node:timers/promises';
import { run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Logger } from 'pino';

const RESTART_DELAY_MS = 1000;

export interface JobRunner {
  stop(): Promise<void>;
}

/** graphile-worker stops for good after some database errors, so this starts it again. */
export async function startSupervisedRunner(
  options: RunnerOptions,
  logger: Logger,
): Promise<JobRunner> {
  let isStopping = false;
  let runner: Runner = await run(options);

  /** `stop` rejects when the runner has already stopped. */
  const stopRunner = (): Promise<unknown> => Promise.allSettled([runner.stop()]);

  async function superviseRunner(): Promise<void> {
    for (;;) {
      await Promise.allSettled([runner.promise]);
      if (isStopping) return;
      logger.warn('job runner stopped; restarting');
      await delay(RESTART_DELAY_MS);
      try {
        runner = await run(options);
      } catch (error) {
        logger.warn({ err: error }, 'job runner failed to start');
      }
      if (isStopping) await stopRunner();
    }
  }

  const supervision = superviseRunner();
  return {
    async stop(): Promise<void> {
      isStopping = true;
      await Promise.all([stopRunner(), supervision]);
    },
  };
}
