import { countDaysBetween, getInstantDate } from '@hearthline/contracts/calendar';
import { formatCount, formatDate, formatTime } from '@hearthline/contracts/format';
import { summarizeMessage } from '@hearthline/contracts/messaging/rules';
import type {
  Conversation,
  Member,
  MessageReceipts,
} from '@hearthline/contracts/messaging/schemas';
import { ROLE_LABELS } from '@hearthline/contracts/permissions';

const MAX_LISTED_NAME_COUNT = 3;

function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}

/** "9:38 AM", "Yesterday", "Wed", "Jan 4", or "Dec 4, 2026" in another year. */
export function formatActivityTime(instant: string, today: string): string {
  const ageInDays = countDaysBetween(getInstantDate(instant), today);
  if (ageInDays <= 0) return formatTime(instant);
  if (ageInDays === 1) return 'Yesterday';
  if (ageInDays < 7) return formatDate(instant, 'weekday');
  return formatDate(instant, instant.startsWith(today.slice(0, 4)) ? 'monthDay' : 'monthDayYear');
}

export function describeLastMessage(
  { type, lastMessage }: Conversation,
  currentUserId: string,
): string {
  if (!lastMessage) return 'No messages yet';
  const summary = summarizeMessage(lastMessage);
  if (lastMessage.senderId === currentUserId) return `You: ${summary}`;
  return type === 'group' ? `${getFirstName(lastMessage.senderName)}: ${summary}` : summary;
}

export function describeMember({ role, active }: Member): string {
  return active ? ROLE_LABELS[role] : 'Deactivated';
}

export function describeReadCount(readCount: number, recipientCount: number): string {
  if (readCount === 0) return 'Sent';
  if (recipientCount === 1) return 'Read';
  return readCount === recipientCount ? 'Read by all' : `Read by ${readCount}`;
}

export function describeStatReceipts({ recipients }: MessageReceipts): string {
  const unreadNames = recipients
    .filter(({ hasRead }) => !hasRead)
    .map(({ displayName }) => getFirstName(displayName));
  if (unreadNames.length > MAX_LISTED_NAME_COUNT) {
    return `Not read by ${formatCount(unreadNames.length, 'person', 'people')}`;
  }
  if (unreadNames.length > 0) return `Not read by ${unreadNames.join(', ')}`;
  return describeReadCount(recipients.length, recipients.length);
}
