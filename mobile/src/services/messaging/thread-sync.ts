import { MAX_PAGE_SIZE } from '@hearthline/contracts/fields';
import type { Message, MessageListQuery } from '@hearthline/contracts/messaging/schemas';

// A thread is the loaded part of a conversation: its latest messages, oldest first.

/** A longer gap is not fetched at once; the messages before it load again by scrolling. */
const MAX_FETCHED_GAP_LENGTH = 1000;

export type FetchMessages = (query: Partial<MessageListQuery>) => Promise<Message[]>;

interface Gap {
  afterSequenceNumber: number;
  beforeSequenceNumber: number;
}

/** Keeps the objects of `thread`, and the array if nothing is new, so that no row re-renders. */
export function mergeMessages(thread: Message[], messages: Message[]): Message[] {
  const knownNumbers = new Set(thread.map(({ sequenceNumber }) => sequenceNumber));
  const newMessages = messages.filter(({ sequenceNumber }) => !knownNumbers.has(sequenceNumber));
  if (newMessages.length === 0) return thread;
  return [...thread, ...newMessages].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

export function findGap(thread: Message[]): Gap | undefined {
  for (const [index, { sequenceNumber }] of thread.entries()) {
    const nextNumber = thread[index + 1]?.sequenceNumber;
    if (nextNumber !== undefined && nextNumber > sequenceNumber + 1) {
      return { afterSequenceNumber: sequenceNumber, beforeSequenceNumber: nextNumber };
    }
  }
  return undefined;
}

/**
 * Fetches the latest messages and every gap before them. The cache is read again after each
 * request, because the socket adds messages to it meanwhile.
 */
export async function syncThread(
  fetchMessages: FetchMessages,
  getCachedThread: () => Message[],
): Promise<Message[]> {
  let fetchedMessages = await fetchMessages({});
  let firstSequenceNumber = 1;
  for (;;) {
    const thread = mergeMessages(getCachedThread(), fetchedMessages).filter(
      ({ sequenceNumber }) => sequenceNumber >= firstSequenceNumber,
    );
    const gap = findGap(thread);
    if (!gap) return thread;

    const isShortGap = gap.beforeSequenceNumber - gap.afterSequenceNumber <= MAX_FETCHED_GAP_LENGTH;
    const gapMessages = isShortGap ? await fetchMessages({ ...gap, limit: MAX_PAGE_SIZE }) : [];
    if (gapMessages.length === 0) firstSequenceNumber = gap.beforeSequenceNumber;
    fetchedMessages = mergeMessages(fetchedMessages, gapMessages);
  }
}
