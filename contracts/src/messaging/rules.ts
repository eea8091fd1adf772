import type { Member, Message } from './schemas';

/** One line that stands for a message in a list. */
export function summarizeMessage({ body, attachmentMime, attachmentName }: Message): string {
  if (body) return body.replace(/\s+/g, ' ');
  return attachmentMime?.startsWith('image/') ? 'Photo' : (attachmentName ?? '');
}

/** Those who were members when the message was sent, without its sender. */
export function listRecipients(members: Member[], message: Message): Member[] {
  return members.filter(
    ({ id, joinedSequenceNumber }) =>
      id !== message.senderId && joinedSequenceNumber < message.sequenceNumber,
  );
}

export function getConversationPath(conversationId: string): string {
  return `/conversations/${conversationId}`;
}
