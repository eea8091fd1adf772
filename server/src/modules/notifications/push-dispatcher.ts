import { setTimeout as delay } from 'node:timers/promises';
import type { PushPriority } from '@hearthline/contracts/notifications/schemas';
import { sql } from 'kysely';
import type { Dependencies } from '../../infrastructure/dependencies';
import type { JobRunner } from '../../infrastructure/jobs/supervised-runner';
import type { Push } from '../../infrastructure/push-sender';

// push_deliveries is a queue that, like the job queue, is read across agencies. One job per push
// would cost more than the chat message that causes it.

const POLL_INTERVAL_MS = 250;
const ERROR_DELAY_MS = 1000;
// With this many in flight, only urgent pushes are claimed: a longer queue at the gateway would time out.
const MAX_CLAIMED_COUNT = 200;
const MAX_ATTEMPT_COUNT = 8;
// Doubles with each attempt. It exceeds the gateway's timeout, so two attempts never overlap.
const FIRST_RETRY_DELAY_SECONDS = 15;

interface Delivery extends Push {
  agencyId: string;
  attemptCount: number;
  hasAccess: boolean;
}

/** Moves `next_attempt_at` before sending, so a killed process's deliveries become due again. */
export async function claimDueDeliveries(
  { database }: Dependencies,
  minPriority: PushPriority = 'normal',
): Promise<Delivery[]> {
  const now = new Date();
  const { rows } = await sql<Delivery>`
    with due as materialized (
      select ctid from push_deliveries where next_attempt_at <= ${now} and priority >= ${minPriority}
      order by priority desc, next_attempt_at limit ${sql.lit(MAX_CLAIMED_COUNT)}
      for update skip locked
    ), claimed as (
      update push_deliveries set
        attempt_count = attempt_count + 1,
        next_attempt_at = ${now}::timestamptz
          + make_interval(secs => ${FIRST_RETRY_DELAY_SECONDS} * 2 ^ attempt_count)
      where ctid = any(array(select ctid from due))
      returning agency_id, id, user_id, title, body, priority, path, thread_id, attempt_count
    )
    select claimed.*,
      (
        select active and not suspended from users join agencies on agencies.id = users.agency_id
        where users.id = claimed.user_id
      ) as has_access,
      to_json(array(
        select json_build_object('token', token, 'platform', platform) from push_tokens
        where agency_id = claimed.agency_id and user_id = claimed.user_id
      )) as tokens
    from claimed
  `.execute(database);
  return rows;
}

/** Resolves to false when the delivery is to be attempted again. */
async function attemptDelivery(
  { database, pushSender, logger }: Dependencies,
  { agencyId, attemptCount, hasAccess, ...push }: Delivery,
): Promise<boolean> {
  if (!hasAccess) return true;
  const { deadTokens, error } = await pushSender.send(push);
  for (const token of deadTokens) {
    await database
      .deleteFrom('pushTokens')
      .where((expression) => expression.and({ agencyId, token }))
      .execute();
  }
  if (error) logger.warn({ err: error, attemptCount }, 'push failed');
  return !error || attemptCount >= MAX_ATTEMPT_COUNT;
}

export async function sendDeliveries(
  dependencies: Dependencies,
  deliveries: Delivery[],
): Promise<void> {
  const outcomes = await Promise.all(
    deliveries.map((delivery) => attemptDelivery(dependencies, delivery)),
  );
  const finishedDeliveries = deliveries.filter((_delivery, index) => outcomes[index]);
  if (finishedDeliveries.length === 0) return;
  await sql`
    delete from push_deliveries where (agency_id, id) in (
      select * from unnest(
        ${finishedDeliveries.map(({ agencyId }) => agencyId)}::uuid[],
        ${finishedDeliveries.map(({ id }) => id)}::uuid[]
      )
    )
  `.execute(dependencies.database);
}

export function startPushDispatcher(dependencies: Dependencies): JobRunner {
  const runningSends = new Set<Promise<void>>();
  let inFlightCount = 0;
  let isStopping = false;

  function logError(error: unknown): void {
    dependencies.logger.warn({ err: error }, 'push dispatch failed');
  }

  /** Does not wait for the gateway, so that polling continues while it is slow. */
  function startSend(deliveries: Delivery[]): void {
    inFlightCount += deliveries.length;
    const send: Promise<void> = sendDeliveries(dependencies, deliveries)
      .catch(logError)
      .finally(() => {
        inFlightCount -= deliveries.length;
        runningSends.delete(send);
      });
    runningSends.add(send);
  }

  async function pollDeliveries(): Promise<void> {
    while (!isStopping) {
      try {
        const minPriority = inFlightCount < MAX_CLAIMED_COUNT ? 'normal' : 'high';
        const deliveries = await claimDueDeliveries(dependencies, minPriority);
        startSend(deliveries);
        if (deliveries.length < MAX_CLAIMED_COUNT) await delay(POLL_INTERVAL_MS);
      } catch (error) {
        logError(error);
        await delay(ERROR_DELAY_MS);
      }
    }
  }

  const polling = pollDeliveries();
  return {
    async stop(): Promise<void> {
      isStopping = true;
      await polling;
      await Promise.all(runningSends);
    },
  };
}
