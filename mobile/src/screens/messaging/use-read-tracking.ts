import type { ConversationDetail, Message } from '@hearthline/contracts/messaging/schemas';
import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useAccount } from '../../context/account';
import { useSocket } from '../../context/socket';
import { emitRead } from '../../services/messaging/socket-requests';
import { useIsConnected } from './use-is-connected';

function useIsOnScreen(): boolean {
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && isAppActive;
}

/**
 * Marks received messages read while the conversation is on screen. Returns the id of the first
 * message that was unread when it opened.
 */
export function useReadTracking(
  { id: conversationId, members }: ConversationDetail,
  thread: Message[],
  isSynced: boolean,
): string | undefined {
  const { user } = useAccount();
  const socket = useSocket();
  const isConnected = useIsConnected();
  const isOnScreen = useIsOnScreen();
  const receivedMessages = thread.filter(({ senderId }) => senderId !== user.id);
  const lastReceivedNumber = receivedMessages.at(-1)?.sequenceNumber ?? 0;
  const readNumber = members.find(({ id }) => id === user.id)?.readSequenceNumber ?? 0;

  const shouldMarkRead = isSynced && isConnected && isOnScreen && readNumber < lastReceivedNumber;
  useEffect(() => {
    // A failure needs no notice: the next message or reconnection marks the thread read again.
    if (shouldMarkRead) {
      emitRead(socket, { conversationId, sequenceNumber: lastReceivedNumber }).catch(
        () => undefined,
      );
    }
  }, [shouldMarkRead, socket, conversationId, lastReceivedNumber]);

  const [initialReadNumber] = useState(readNumber);
  const [initialLastNumber, setInitialLastNumber] = useState<number>();
  if (isSynced && initialLastNumber === undefined) setInitialLastNumber(lastReceivedNumber);
  const hadUnreadMessages = initialReadNumber < (initialLastNumber ?? lastReceivedNumber);
  const isFirstUnreadLoaded = (thread[0]?.sequenceNumber ?? 1) <= initialReadNumber + 1;
  if (!hadUnreadMessages || !isFirstUnreadLoaded) return undefined;
  return receivedMessages.find(({ sequenceNumber }) => sequenceNumber > initialReadNumber)?.id;
}
