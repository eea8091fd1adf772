import { getFileId } from '@hearthline/contracts/files/routes';
import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { StatementContext, UserPrincipal } from '../../infrastructure/context';
import { buildInsertForEach } from '../../infrastructure/database/expressions';
import type { Messages } from '../../infrastructure/database/schema.generated';
import {
  createStatementTemplate,
  type PlaceholderGroups,
} from '../../infrastructure/database/statement-templates';
import type { PushContent } from '../../infrastructure/push-sender';
import { buildAuditInsert, toAuditRow, type AuditRow } from '../audit/service';
import { joinValidSessions } from '../auth/sessions';
import { buildPushInsert } from '../notifications/push-deliveries';
import {
  buildEventContent,
  buildMessageNotification,
  createMessageEventValues,
  type AssignedFields,
  type MessageDraft,
  type MessageEventValues,
} from './message-event';
import { createPushContent } from './pushes';

type StoreValues = {
  message: Record<Exclude<keyof Messages, 'agencyId' | 'sequenceNumber'>, unknown>;
  push: Required<PushContent>;
  audit: AuditRow;
  event: MessageEventValues;
  session: { id: string; seenAfter: string | null };
};

function buildStoreStatement({
  message,
  push,
  audit,
  event,
  session,
}: PlaceholderGroups<StoreValues>): RawBuilder<AssignedFields> {
  const { conversationId, senderId, sentAt } = message;
  const messageValues = { ...message, sequenceNumber: sql`last_sequence_number + 1` };
  const eventContent = buildEventContent({
    encryptedDraft: sql`${event.encryptedDraft}::text`,
    sequenceNumber: sql`sequence_number`,
    sentAt: sql`sent_at`,
    memberIds: sql`array(select user_id from members)`,
    sessionIds: sql`array(select id from member_sessions)`,
  });
  // `offset 0` keeps one index lookup per member; a join would scan all of the agency's sessions.
  // `recipients` includes deactivated members, whose pushes the dispatcher drops.
  return sql`
    with members as (
      select user_id from conversation_members where conversation_id = ${conversationId}
    ), member_sessions as (
      select user_sessions.* from members, lateral (
        select sessions.id, sessions.last_seen_at from ${joinValidSessions(sentAt)}
        where sessions.user_id = members.user_id offset 0
      ) user_sessions
    ), inserted as (
      ${buildInsertForEach('messages', messageValues, sql`conversations`)}
      where id = ${conversationId}
        and exists (select from members where user_id = ${senderId})
        and (${session.seenAfter}::timestamptz is null or exists (
          select from member_sessions where id = ${session.id} and last_seen_at > ${session.seenAfter}
        ))
      on conflict (agency_id, client_message_id, sender_id) do nothing
      returning id, sequence_number, sent_at, ${eventContent} as event_content
    ), updated_conversation as (
      update conversations set last_sequence_number = sequence_number, last_activity_at = sent_at
      from inserted where conversations.id = ${conversationId}
    ), updated_sender as (
      update conversation_members set sent_since_read_count = sent_since_read_count + 1
      from inserted where conversation_id = ${conversationId} and user_id = ${senderId}
    ), recipients as (
      select user_id from inserted, members where user_id <> ${senderId}
    ), pushes as (
      ${buildPushInsert(push, sentAt, sql`recipients`)}
    ), audit_event as (
      ${buildAuditInsert(audit, sql`inserted`)}
    )
    select sequence_number as "sequenceNumber", sent_at as "sentAt",
      ${buildMessageNotification(sql`id`, sql`event_content`, event.signingKey)}
    from inserted`;
}

const compileStoreTemplate = createStatementTemplate(buildStoreStatement);

/**
 * One statement for the message, the conversation's counters, the pushes, the audit event and the
 * socket event. The conversation must be locked before it starts.
 *
 * It returns no row and changes nothing if the sender is not a member, has used this
 * `clientMessageId` before or, with `sessionSeenAfter`, has no valid session seen since then.
 */
export function compileStoreStatement(
  context: StatementContext<UserPrincipal>,
  draft: MessageDraft,
  sessionSeenAfter?: Date,
): CompiledQuery<AssignedFields> {
  const { id, conversationId, stat, attachmentUrl } = draft;
  return compileStoreTemplate({
    message: {
      id,
      conversationId,
      senderId: draft.senderId,
      clientMessageId: draft.clientMessageId,
      body: context.cipher.encryptText(draft.body),
      stat,
      attachmentFileId: attachmentUrl && getFileId(attachmentUrl),
      sentAt: context.now.toISOString(),
    },
    push: createPushContent(draft),
    audit: toAuditRow(context, {
      action: 'send',
      entity: 'message',
      entityId: id,
      details: { conversationId, stat },
    }),
    event: createMessageEventValues(context.cipher, draft),
    session: { id: context.sessionId, seenAfter: sessionSeenAfter?.toISOString() ?? null },
  });
}
