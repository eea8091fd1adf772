import { createQueueLogger } from '@hearthline/server/infrastructure/jobs/queue-logger';
import { createJobScope, createTaskList } from '@hearthline/server/infrastructure/jobs/runner';
import { createLogger } from '@hearthline/server/infrastructure/logger';
import { SERVER_MODULES } from '@hearthline/server/modules/registry';
import { runOnce } from 'graphile-worker';
import { getTestServer } from '../support/test-server';

/** Runs every queued job that is due, including those that these jobs enqueue. */
export async function runDueJobs() {
  const { dependencies } = getTestServer();
  await runOnce({
    connectionString: dependencies.pool.options.connectionString,
    taskList: createTaskList(
      dependencies,
      SERVER_MODULES.flatMap((module) => module.jobs ?? []),
    ),
    logger: createQueueLogger(createLogger('silent')),
    noHandleSignals: true,
    useNodeTime: true,
  });
}

export async function runScheduledJob(agency, jobName) {
  const job = SERVER_MODULES.flatMap((module) => module.scheduledJobs ?? []).find(
    ({ name }) => name === jobName,
  );
  await job.run(createJobScope(getTestServer().dependencies, agency, jobName));
}
