import { getConversationPath } from '@hearthline/contracts/messaging/rules';
import { addMinutes } from 'date-fns';
import { sql } from 'kysely';
import type { AgencyContext, AgencyScope } from '../../infrastructure/context';
import { runAgencyTransaction } from '../../infrastructure/database/transactions';
import type { Mail } from '../../infrastructure/mail';

export const STAT_EMAIL_DELAY_MINUTES = 5;

const RETRY_DELAY_MINUTES = 2;
const MAX_ATTEMPT_COUNT = 10;
const MAX_CONCURRENT_EMAIL_COUNT = 5;

interface DueEmail {
  messageId: string;
  conversationId: string;
  userId: string;
  email: string;
  senderName: string;
}

/** A claim schedules the next attempt, so a failure or a crash while sending loses no email. */
async function claimDueEmails({ database, now }: AgencyContext): Promise<DueEmail[]> {
  const { rows } = await sql<DueEmail>`
    with due as (
      select message_id, user_id, recipients.email, senders.display_name as sender_name
      from stat_receipts
      join users recipients on recipients.id = user_id
      join messages on messages.id = message_id
      join users senders on senders.id = sender_id
      where next_email_at <= ${now} and recipients.active
      limit ${MAX_CONCURRENT_EMAIL_COUNT}
      for update of stat_receipts skip locked
    )
    update stat_receipts set
      email_attempt_count = email_attempt_count + 1,
      next_email_at = case when email_attempt_count + 1 < ${MAX_ATTEMPT_COUNT}
        then ${addMinutes(now, RETRY_DELAY_MINUTES)}::timestamptz end
    from due
    where stat_receipts.message_id = due.message_id and stat_receipts.user_id = due.user_id
    returning due.*, conversation_id
  `.execute(database);
  return rows;
}

/** Has neither the message's text nor the group's name: either can name a client. */
function createStatMail({ email, senderName, conversationId }: DueEmail): Mail {
  return {
    to: email,
    subject: 'You have an unread STAT message',
    text: [
      `${senderName} sent you a STAT message in Hearthline, and it is still unread.`,
      `Open this link on your phone, then tap Mark read:\nhearthline:/${getConversationPath(conversationId)}`,
    ].join('\n\n'),
  };
}

async function sendStatEmail(scope: AgencyScope, dueEmail: DueEmail): Promise<void> {
  await scope.dependencies.mailer.sendMail(createStatMail(dueEmail));
  await runAgencyTransaction(scope, ({ database }) =>
    database
      .updateTable('statReceipts')
      .set({ nextEmailAt: null })
      .where('messageId', '=', dueEmail.messageId)
      .where('userId', '=', dueEmail.userId)
      .execute(),
  );
}

export async function sendDueStatEmails(scope: AgencyScope): Promise<void> {
  let dueEmails: DueEmail[];
  do {
    dueEmails = await runAgencyTransaction(scope, claimDueEmails);
    // The mailer logs a failure, and the claim has scheduled its retry.
    await Promise.allSettled(dueEmails.map((dueEmail) => sendStatEmail(scope, dueEmail)));
  } while (dueEmails.length === MAX_CONCURRENT_EMAIL_COUNT);
}
