import { createQueueLogger } from '@hearthline/server/infrastructure/jobs/queue-logger';
import {
  createJobScope,
  createTaskList,
  listDueAgencies,
} from '@hearthline/server/infrastructure/jobs/runner';
import { createLogger } from '@hearthline/server/infrastructure/logger';
import {
  claimDueDeliveries,
  sendDeliveries,
} from '@hearthline/server/modules/notifications/push-dispatcher';
import { SERVER_MODULES } from '@hearthline/server/modules/registry';
import { runOnce } from 'graphile-worker';
import { getTestServer } from '../support/test-server';

export async function sendDuePushes() {
  const { dependencies } = getTestServer();
  for (;;) {
    const deliveries = await claimDueDeliveries(dependencies);
    if (deliveries.length === 0) return;
    await sendDeliveries(dependencies, deliveries);
  }
}

/** Runs every queued job that is due, including those that these jobs enqueue, then sends due pushes. */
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
  await sendDuePushes();
}

/** One tick of the job for `agency`, which is skipped, as in production, unless it is due. */
export async function runScheduledJob(agency, jobName) {
  const job = SERVER_MODULES.flatMap((module) => module.scheduledJobs ?? []).find(
    ({ name }) => name === jobName,
  );
  const { dependencies } = getTestServer();
  const dueAgencies = await listDueAgencies(dependencies, job);
  if (dueAgencies.some(({ id }) => id === agency.id)) {
    await job.run(createJobScope(dependencies, agency, jobName));
  }
}
