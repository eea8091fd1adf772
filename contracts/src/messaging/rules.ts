import type { Member, Message, MessageReceipts } from './schemas';

const MAX_SUMMARY_LENGTH = 200;

/** One line that stands for a message in a list. */
export function summarizeMessage({ body, attachmentMime, attachmentName }: Message): string {
  if (body) return [...body.replace(/\s+/g, ' ')].slice(0, MAX_SUMMARY_LENGTH).join('');
  return attachmentMime?.startsWith('image/') ? 'Photo' : (attachmentName ?? '');
}

/** The receipts of an ordinary message, for those who were members when it was sent. */
export function buildReceipts(
  { senderId, sequenceNumber }: Message,
  members: Member[],
): MessageReceipts {
  const recipients = members
    .filter(
      ({ id, joinedSequenceNumber }) => id !== senderId && joinedSequenceNumber < sequenceNumber,
    )
    .map((member) => ({
      ...member,
      hasRead: member.readSequenceNumber >= sequenceNumber,
      readAt: null,
    }));
  return { recipients, isRepeating: false };
}

export function getConversationPath(conversationId: string): string {
  return `/conversations/${conversationId}`;
}
