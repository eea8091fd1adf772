import { addMinutes } from 'date-fns';
import { sql, type RawBuilder } from 'kysely';
import type { AgencyContext } from '../../infrastructure/context';
import { buildInsertForEach } from '../../infrastructure/database/expressions';
import type { Placeholders } from '../../infrastructure/database/statement-templates';
import type { PushContent } from '../../infrastructure/push-sender';

// Lets every module's reminder job finish, so that their pushes to one user merge.
const REMINDER_DELAY_MINUTES = 1;

const MERGED_REMINDER_CONTENT = {
  title: 'Today’s reminders',
  body: 'Several items need your attention.',
  path: '/notifications',
};

export interface AddressedPush extends PushContent {
  userId: string;
}

/** A reminder push merges with the one that is already waiting for its user. */
export function enqueuePushes(
  context: AgencyContext,
  pushes: AddressedPush[],
  { isReminder = false } = {},
): void {
  if (pushes.length === 0) return;
  const nextAttemptAt = addMinutes(context.now, isReminder ? REMINDER_DELAY_MINUTES : 0);
  context.queueStatement(
    context.database
      .insertInto('pushDeliveries')
      .values(pushes.map((push) => ({ ...push, isReminder, nextAttemptAt })))
      .onConflict((conflict) =>
        conflict
          .columns(['agencyId', 'userId'])
          .where(sql<boolean>`is_reminder`)
          .doUpdateSet(MERGED_REMINDER_CONTENT),
      )
      .compile(),
  );
}

/** Pushes to each of `userIds` after commit, and stores no notification. */
export function enqueuePush(
  context: AgencyContext,
  userIds: readonly string[],
  content: PushContent,
): void {
  enqueuePushes(
    context,
    userIds.map((userId) => ({ userId, ...content })),
  );
}

/** `enqueuePush` for a WITH clause: pushes to each `user_id` of `recipients`. */
export function buildPushInsert(
  content: Placeholders<PushContent>,
  now: RawBuilder<unknown>,
  recipients: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const values = { ...content, userId: sql`user_id`, nextAttemptAt: now };
  return buildInsertForEach('pushDeliveries', values, recipients);
}
