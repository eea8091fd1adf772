import type { ConversationType, Message } from '@hearthline/contracts/messaging/schemas';
import { addMinutes } from 'date-fns';
import { sql } from 'kysely';
import { groupBy } from '../../infrastructure/collections';
import type { AgencyContext, AgencyScope } from '../../infrastructure/context';
import { matchAnyId } from '../../infrastructure/database/expressions';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import { ConflictError } from '../../infrastructure/errors';
import {
  enqueueJob,
  matchDueRows,
  type Job,
  type ScheduledJob,
} from '../../infrastructure/jobs/jobs';
import { publishChange } from '../../infrastructure/realtime/changes';
import { queryMessages } from './message-queries';
import { enqueueMessagePush } from './pushes';
import { sendDueStatEmails, STAT_EMAIL_DELAY_MINUTES } from './stat-emails';

const REPEAT_INTERVAL_MINUTES = 2;
const MAX_REPEAT_COUNTS: Record<ConversationType, number> = { direct: 10, group: 2 };

// The due times in stat_receipts decide what is sent, so either job can run at any time.
export const statReminderJob: Job<Record<string, never>> = {
  name: 'send_stat_reminders',
  runner: 'default',
  maxAttempts: 1,
  run: sendDueReminders,
};

/** Covers a `statReminderJob` that failed, or whose process was killed. */
export const overdueStatReminderJob: ScheduledJob = {
  name: 'send_overdue_stat_reminders',
  schedule: '* * * * *',
  matchDueAgencies: (now) => sql`
    ${matchDueRows('statReceipts', 'nextPushAt', now)}
    or ${matchDueRows('statReceipts', 'nextEmailAt', now)}`,
  run: sendDueReminders,
};

/** Pins it for the other active members, and refuses a message that has none. */
export async function pinStatMessage(
  context: AgencyContext,
  message: Message,
  conversationType: ConversationType,
): Promise<void> {
  const nextPushAt = addMinutes(context.now, REPEAT_INTERVAL_MINUTES);
  const nextEmailAt = addMinutes(context.now, STAT_EMAIL_DELAY_MINUTES);
  const { numAffectedRows } = await sql`
    insert into stat_receipts (
      message_id, conversation_id, user_id, remaining_push_count, next_push_at, next_email_at
    )
    select ${message.id}, conversation_id, user_id, ${MAX_REPEAT_COUNTS[conversationType]},
      ${nextPushAt}, ${nextEmailAt}
    from conversation_members
    where conversation_id = ${message.conversationId} and user_id <> ${message.senderId}
      and (select active from users where id = user_id)
  `.execute(context.database);
  if (!numAffectedRows) {
    throw new ConflictError('no_recipients', 'No one else here has an active account');
  }
  await enqueueJob(context, statReminderJob, {}, { runAt: nextPushAt });
  await enqueueJob(context, statReminderJob, {}, { runAt: nextEmailAt });
}

async function repeatDuePushes(context: AgencyContext): Promise<void> {
  const nextPushAt = addMinutes(context.now, REPEAT_INTERVAL_MINUTES);
  const receipts = await context.database
    .updateTable('statReceipts')
    .set({
      remainingPushCount: sql`remaining_push_count - 1`,
      nextPushAt: sql`case when remaining_push_count > 1 then ${nextPushAt}::timestamptz end`,
    })
    .where('nextPushAt', '<=', context.now.toISOString())
    .returning(['messageId', 'userId'])
    .execute();
  if (receipts.length === 0) return;

  const receiptsByMessageId = groupBy(receipts, ({ messageId }) => messageId);
  const messageIds = [...receiptsByMessageId.keys()];
  const messages = await queryMessages(
    context,
    sql`where ${matchAnyId('messages.id', messageIds)}`,
  );
  for (const message of messages) {
    const userIds = receiptsByMessageId.get(message.id)?.map(({ userId }) => userId) ?? [];
    enqueueMessagePush(context, message, userIds);
    // The sender's receipts show whether this was the last repeat.
    publishChange(context, 'conversations', [message.senderId]);
  }
  await enqueueJob(context, statReminderJob, {}, { runAt: nextPushAt });
}

async function sendDueReminders(scope: AgencyScope): Promise<void> {
  await runAgencyTransaction(scope, repeatDuePushes);
  await sendDueStatEmails(scope);
}
