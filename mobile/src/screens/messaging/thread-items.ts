import { countMinutesBetween, getInstantDate } from '@hearthline/contracts/calendar';
import type { Message } from '@hearthline/contracts/messaging/schemas';
import type { OutboxEntry } from '../../services/outbox/outbox-storage';

const MAX_CLUSTER_GAP_MINUTES = 5;

/**
 * A cluster is one sender's consecutive messages. Its header and footer are items of their own,
 * so a message's row does not depend on its neighbors and a new message re-renders no other.
 */
export type SentItemType =
  'dayDivider' | 'unreadMarker' | 'clusterHeader' | 'message' | 'clusterFooter';

export type ThreadItem = { key: string } & (
  { type: SentItemType; message: Message } | { type: 'unsent'; entry: OutboxEntry }
);

function isSameDay(first: Message, second: Message): boolean {
  return getInstantDate(first.sentAt) === getInstantDate(second.sentAt);
}

/** Newest first, for an inverted list. */
export function buildThreadItems(
  thread: Message[],
  unsentEntries: OutboxEntry[],
  firstUnreadId: string | undefined,
): ThreadItem[] {
  const isSameCluster = (earlier?: Message, later?: Message): boolean =>
    earlier !== undefined &&
    later !== undefined &&
    earlier.senderId === later.senderId &&
    !earlier.stat &&
    !later.stat &&
    later.id !== firstUnreadId &&
    isSameDay(earlier, later) &&
    countMinutesBetween(earlier.sentAt, later.sentAt) <= MAX_CLUSTER_GAP_MINUTES;

  const sentItems = thread.flatMap((message, index): ThreadItem[] => {
    const previous = thread[index - 1];
    const types = [
      !(previous && isSameDay(previous, message)) && 'dayDivider',
      message.id === firstUnreadId && 'unreadMarker',
      !isSameCluster(previous, message) && 'clusterHeader',
      'message',
      !isSameCluster(message, thread[index + 1]) && 'clusterFooter',
    ] as const;
    return types
      .filter((type) => type !== false)
      .map((type) => ({ key: `${type} ${message.id}`, type, message }));
  });

  // `message:new` can arrive before the acknowledgement removes the entry.
  const sentIds = new Set(thread.map(({ clientMessageId }) => clientMessageId));
  const unsentItems = unsentEntries
    .filter(({ clientMessageId }) => !sentIds.has(clientMessageId))
    .map((entry): ThreadItem => ({ key: entry.clientMessageId, type: 'unsent', entry }));
  return [...sentItems, ...unsentItems].reverse();
}
