import { addMinutes, max as getLatestDate } from 'date-fns';
import { sql } from 'kysely';
import type { AgencyContext, AgencyScope } from '../../infrastructure/context';
import { matchAnyId } from '../../infrastructure/database/expressions';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import { enqueueJob, type Job } from '../../infrastructure/jobs/jobs';
import type { Push, PushContent } from '../../infrastructure/push-sender';

const MAX_ATTEMPT_COUNT = 8;
// Doubles with each attempt. It exceeds the gateway's timeout, so two attempts never overlap.
const FIRST_RETRY_DELAY_SECONDS = 15;
// Lets every module's reminder job finish, so that their pushes to one user merge.
const REMINDER_DELAY_MINUTES = 1;
const URGENT_JOB_PRIORITY = -10;

const MERGED_REMINDER_CONTENT = {
  title: 'Today’s reminders',
  body: 'Several items need your attention.',
  path: '/notifications',
};

export type AddressedPush = Omit<Push, 'id'>;

interface Delivery extends Push {
  attemptCount: number;
  nextAttemptAt: string;
}

/** Moves `nextAttemptAt` before sending, so a killed process's deliveries become due again. */
function claimDeliveries(
  { database, now }: AgencyContext,
  deliveryIds: string[],
): Promise<(Delivery & { isUserActive: boolean })[]> {
  return database
    .updateTable('pushDeliveries')
    .from('users')
    .set({
      attemptCount: sql`attempt_count + 1`,
      nextAttemptAt: sql`${now}::timestamptz
        + make_interval(secs => ${FIRST_RETRY_DELAY_SECONDS} * 2 ^ attempt_count)`,
    })
    .whereRef('users.id', '=', 'pushDeliveries.userId')
    .where(matchAnyId('pushDeliveries.id', deliveryIds))
    .where('nextAttemptAt', '<=', now.toISOString())
    .returningAll('pushDeliveries')
    .returning('users.active as isUserActive')
    .execute();
}

export async function sendDeliveries(scope: AgencyScope, deliveryIds: string[]): Promise<void> {
  const { pushSender, logger } = scope.dependencies;
  const deliveries = await runAgencyTransaction(scope, (context) =>
    claimDeliveries(context, deliveryIds),
  );

  const retries = new Set<Delivery>();
  await Promise.all(
    deliveries.map(async (delivery) => {
      try {
        if (delivery.isUserActive) await pushSender.send(scope, delivery);
      } catch (error) {
        logger.warn({ err: error, attemptCount: delivery.attemptCount }, 'push failed');
        if (delivery.attemptCount < MAX_ATTEMPT_COUNT) retries.add(delivery);
      }
    }),
  );

  const finishedIds = deliveries.filter((delivery) => !retries.has(delivery)).map(({ id }) => id);
  await runAgencyTransaction(scope, async (context) => {
    await context.database
      .deleteFrom('pushDeliveries')
      .where(matchAnyId('id', finishedIds))
      .execute();
    await scheduleDeliveries(context, [...retries]);
  });
}

/** The delivery rows count the attempts, so the job itself runs once. */
export const sendPushesJob: Job<string[]> = {
  name: 'send_pushes',
  runner: 'default',
  maxAttempts: 1,
  run: sendDeliveries,
};

async function scheduleDeliveries(context: AgencyContext, deliveries: Delivery[]): Promise<void> {
  if (deliveries.length === 0) return;
  const deliveryIds = deliveries.map(({ id }) => id);
  await enqueueJob(context, sendPushesJob, deliveryIds, {
    runAt: getLatestDate(deliveries.map(({ nextAttemptAt }) => nextAttemptAt)),
    priority: deliveries.some(({ priority }) => priority === 'high') ? URGENT_JOB_PRIORITY : 0,
  });
}

/** A reminder push merges with the one that is already waiting for its user. */
export async function enqueuePushes(
  context: AgencyContext,
  pushes: AddressedPush[],
  { isReminder = false } = {},
): Promise<void> {
  if (pushes.length === 0) return;
  const nextAttemptAt = addMinutes(context.now, isReminder ? REMINDER_DELAY_MINUTES : 0);
  const deliveries = await context.database
    .insertInto('pushDeliveries')
    .values(pushes.map((push) => ({ ...push, isReminder, nextAttemptAt })))
    .onConflict((conflict) =>
      conflict
        .columns(['agencyId', 'userId'])
        .where(sql<boolean>`is_reminder`)
        .doUpdateSet(MERGED_REMINDER_CONTENT),
    )
    .returningAll()
    .execute();
  await scheduleDeliveries(context, deliveries);
}

/** Pushes to each of `userIds` after commit, and stores no notification. */
export function enqueuePush(
  context: AgencyContext,
  userIds: readonly string[],
  content: PushContent,
): Promise<void> {
  return enqueuePushes(
    context,
    userIds.map((userId) => ({ userId, ...content })),
  );
}

/** graphile-worker keeps a killed process's jobs locked for 4 hours. */
export async function enqueueOverdueDeliveries(context: AgencyContext): Promise<void> {
  const deliveries = await context.database
    .selectFrom('pushDeliveries')
    .selectAll()
    .where('nextAttemptAt', '<', context.now.toISOString())
    .execute();
  await scheduleDeliveries(context, deliveries);
}
