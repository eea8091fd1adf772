import { randomUUID } from 'node:crypto';
import { runAgencyTransaction } from '@hearthline/server/infrastructure/database/transactions';
import {
  createConversation,
  removeMember,
} from '@hearthline/server/modules/messaging/conversations';
import { queryMessages } from '@hearthline/server/modules/messaging/message-queries';
import { markRead } from '@hearthline/server/modules/messaging/receipts';
import { sendMessage } from '@hearthline/server/modules/messaging/send-message';
import { sql } from 'kysely';
import { createAgencyScope, runInAgency } from './agencies';

export function runAsMember(agency, user, callback) {
  return runAgencyTransaction(
    { ...createAgencyScope(agency), user, actor: { type: 'user', user }, sessionId: randomUUID() },
    callback,
  );
}

export function createDirectConversation(agency, user, otherUser) {
  return runAsMember(agency, user, (context) =>
    createConversation(context, { type: 'direct', memberIds: [otherUser.id] }),
  );
}

export function createGroupConversation(agency, users, name = 'Clinical On-Call') {
  const memberIds = users.map(({ id }) => id);
  return runAsMember(agency, users[0], (context) =>
    createConversation(context, { type: 'group', name, memberIds }),
  );
}

export function createMessage(agency, conversation, sender, overrides = {}) {
  const request = { ...buildSendRequest(conversation), ...overrides };
  return runAsMember(agency, sender, (context) => sendMessage(context, request));
}

/** Their bodies are "Message 1", "Message 2" and so on. */
export function createNumberedMessages(agency, conversation, sender, messageCount) {
  return runAsMember(agency, sender, async (context) => {
    for (const body of listNumberedBodies(messageCount)) {
      await sendMessage(context, buildSendRequest(conversation, { body }));
    }
  });
}

export function listNumberedBodies(messageCount) {
  return Array.from({ length: messageCount }, (_value, index) => `Message ${index + 1}`);
}

export function buildSendRequest(conversation, overrides = {}) {
  return {
    conversationId: conversation.id,
    clientMessageId: randomUUID(),
    body: 'Mrs. Vance fell at home.',
    stat: false,
    ...overrides,
  };
}

export function markMessageRead(agency, { id, conversationId, sequenceNumber }, user) {
  return runAsMember(agency, user, (context) =>
    markRead(context, { conversationId, sequenceNumber, statMessageId: id }),
  );
}

export function leaveGroupConversation(agency, conversation, user) {
  return runAsMember(agency, user, (context) => removeMember(context, conversation.id, user.id));
}

/** Oldest first. */
export function listStoredMessages(agency, conversation) {
  return runInAgency(agency, (context) =>
    queryMessages(
      context,
      sql`where conversation_id = ${conversation.id} order by sequence_number`,
    ),
  );
}
