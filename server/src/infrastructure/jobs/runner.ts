import type { Agency } from '@hearthline/contracts/agencies/schemas';
import { parseCronItems, type RunnerOptions, type Task, type TaskList } from 'graphile-worker';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { AgencyScope } from '../context';
import type { Dependencies } from '../dependencies';
import { deleteExpiredRateLimits } from '../rate-limits';
import { RUNNER_NAMES, type Job, type ScheduledJob } from './jobs';
import { createQueueLogger } from './queue-logger';
import { startSupervisedRunner, type JobRunner } from './supervised-runner';

const WORKERS_PER_RUNNER = 4;
const CONNECTIONS_PER_RUNNER = 2;

export function createJobScope(
  dependencies: Dependencies,
  agency: Agency,
  jobName: string,
): AgencyScope {
  return { dependencies, agency, actor: { type: 'job', name: jobName } };
}

function listActiveAgencies(
  { database }: Dependencies,
  condition: Expression<SqlBool>,
): Promise<Agency[]> {
  return database
    .selectFrom('agencies')
    .select(['id', 'name', 'state', 'timezone'])
    .where('suspended', '=', false)
    .where(sql<SqlBool>`(${condition})`)
    .execute();
}

export function listDueAgencies(dependencies: Dependencies, job: ScheduledJob): Promise<Agency[]> {
  return listActiveAgencies(dependencies, job.matchDueAgencies?.(new Date()) ?? sql`true`);
}

export function createTaskList(dependencies: Dependencies, jobs: Job[]): TaskList {
  const createTask =
    (job: Job): Task =>
    async (envelope) => {
      const { agencyId, payload } = envelope as { agencyId: string; payload: never };
      const [agency] = await listActiveAgencies(dependencies, sql`id = ${agencyId}`);
      if (!agency) return;
      await job
        .run(createJobScope(dependencies, agency, job.name), payload)
        .catch((error: unknown) => {
          dependencies.logger.error({ err: error, job: job.name, agencyId }, 'job failed');
          // The queue stores the message unencrypted, and the original can quote a stored value.
          throw new Error(`Job ${job.name} failed`);
        });
    };
  return Object.fromEntries(jobs.map((job) => [job.name, createTask(job)]));
}

export async function runForAllAgencies(
  dependencies: Dependencies,
  job: ScheduledJob,
): Promise<void> {
  for (const agency of await listDueAgencies(dependencies, job)) {
    try {
      await job.run(createJobScope(dependencies, agency, job.name));
    } catch (error) {
      dependencies.logger.error({ err: error, job: job.name, agencyId: agency.id }, 'job failed');
    }
  }
}

function createCronOptions(
  dependencies: Dependencies,
  scheduledJobs: ScheduledJob[],
): RunnerOptions {
  const entries = [
    ...scheduledJobs.map((job) => ({ ...job, task: () => runForAllAgencies(dependencies, job) })),
    {
      name: 'delete_expired_rate_limits',
      schedule: '7 * * * *',
      task: () => deleteExpiredRateLimits(dependencies),
    },
  ];
  return {
    taskList: Object.fromEntries(entries.map(({ name, task }) => [name, task])),
    parsedCronItems: parseCronItems(
      entries.map(({ name, schedule }) => ({
        task: name,
        match: schedule,
        options: { maxAttempts: 1, jobKey: name },
      })),
    ),
  };
}

export async function startJobRunner(
  dependencies: Dependencies,
  jobs: Job[],
  scheduledJobs: ScheduledJob[],
): Promise<JobRunner> {
  const startRunner = (options: RunnerOptions): Promise<JobRunner> =>
    startSupervisedRunner(
      {
        // A runner opens its own pool: it holds a LISTEN connection and needs pg's default parsers.
        connectionString: dependencies.pool.options.connectionString,
        maxPoolSize: CONNECTIONS_PER_RUNNER,
        concurrency: WORKERS_PER_RUNNER,
        logger: createQueueLogger(dependencies.logger),
        noHandleSignals: true,
        useNodeTime: true,
        // Without batching, a job that ends during a database outage causes an unhandled rejection.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
        parsedCronItems: [],
        ...options,
      },
      dependencies.logger,
    );

  const jobGroups = RUNNER_NAMES.map((name) => jobs.filter((job) => job.runner === name));
  const runners = await Promise.all([
    startRunner(createCronOptions(dependencies, scheduledJobs)),
    ...jobGroups
      .filter((group) => group.length > 0)
      .map((group) => startRunner({ taskList: createTaskList(dependencies, group) })),
  ]);

  return {
    async stop(): Promise<void> {
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}
