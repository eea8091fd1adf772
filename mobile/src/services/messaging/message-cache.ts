import { homeRoutes } from '@hearthline/contracts/home/routes';
import {
  CONVERSATION_NEW_EVENT,
  MESSAGE_NEW_EVENT,
  MESSAGE_READ_EVENT,
  type ReadReceipt,
} from '@hearthline/contracts/messaging/events';
import { messagingRoutes } from '@hearthline/contracts/messaging/routes';
import type { ConversationDetail, Message } from '@hearthline/contracts/messaging/schemas';
import type { RouteDefinition } from '@hearthline/contracts/routes';
import type { QueryClient, QueryKey, QueryObserverOptions } from '@tanstack/react-query';
import type { Socket } from 'socket.io-client';
import { refetchAfterEvent } from '../query-invalidation';
import { findGap, mergeMessages, syncThread, type FetchMessages } from './thread-sync';

const { listConversations, getConversationCounts, getConversation, listMessages, getReceipts } =
  messagingRoutes;

/** The key under which `useApiQuery` caches a route that takes only an id. */
function getQueryKey(route: RouteDefinition, id: string): QueryKey {
  return [route.path, { params: { id } }];
}

function refetchUnreadCounts(queryClient: QueryClient): void {
  for (const { path } of [listConversations, getConversationCounts, homeRoutes.getHome]) {
    refetchAfterEvent(queryClient, { queryKey: [path] });
  }
}

export function getThreadQueryOptions(
  queryClient: QueryClient,
  conversationId: string,
  fetchMessages: FetchMessages,
): QueryObserverOptions<Message[]> {
  const queryKey = getQueryKey(listMessages, conversationId);
  return {
    queryKey,
    queryFn: () => syncThread(fetchMessages, () => queryClient.getQueryData(queryKey) ?? []),
    meta: { resources: listMessages.resources, isPersisted: true },
    staleTime: 0,
    // It compares by index, so it would copy every message when older ones are prepended.
    structuralSharing: false,
  };
}

/** Does nothing for a conversation that has not been opened. */
export function addToThread(
  queryClient: QueryClient,
  conversationId: string,
  messages: Message[],
): void {
  const queryKey = getQueryKey(listMessages, conversationId);
  const state = queryClient.getQueryState<Message[]>(queryKey);
  if (!state) return;
  const thread = mergeMessages(state.data ?? [], messages);
  queryClient.setQueryData(queryKey, thread);
  if (!state.data || findGap(thread)) refetchAfterEvent(queryClient, { queryKey });
}

function applyNewMessage(queryClient: QueryClient, message: Message): void {
  addToThread(queryClient, message.conversationId, [message]);
  refetchUnreadCounts(queryClient);
  if (message.stat)
    refetchAfterEvent(queryClient, {
      queryKey: getQueryKey(getConversation, message.conversationId),
    });
}

function updateReadPosition(
  conversation: ConversationDetail,
  receipt: ReadReceipt,
): ConversationDetail {
  return {
    ...conversation,
    members: conversation.members.map((member) =>
      member.id === receipt.userId && member.readSequenceNumber < receipt.sequenceNumber
        ? { ...member, readSequenceNumber: receipt.sequenceNumber }
        : member,
    ),
  };
}

function applyReadReceipt(
  queryClient: QueryClient,
  receipt: ReadReceipt,
  currentUserId: string,
): void {
  const queryKey = getQueryKey(getConversation, receipt.conversationId);
  const state = queryClient.getQueryState<ConversationDetail>(queryKey);
  const isOwnReceipt = receipt.userId === currentUserId;
  const hasUnpinned = isOwnReceipt && receipt.statMessageId !== undefined;
  // Writing to the cache marks a query as fresh, so only a current one is updated without a request.
  if (state?.data && state.fetchStatus === 'idle' && !state.isInvalidated && !hasUnpinned) {
    queryClient.setQueryData(queryKey, updateReadPosition(state.data, receipt));
  } else {
    refetchAfterEvent(queryClient, { queryKey });
  }
  if (receipt.statMessageId)
    refetchAfterEvent(queryClient, { queryKey: getQueryKey(getReceipts, receipt.statMessageId) });
  if (isOwnReceipt) refetchUnreadCounts(queryClient);
}

/** Keeps the query cache current from chat events, until the returned function is called. */
export function subscribeToChatEvents(
  socket: Socket,
  queryClient: QueryClient,
  currentUserId: string,
): () => void {
  const listeners = Object.entries({
    [MESSAGE_NEW_EVENT]: (message: Message) => applyNewMessage(queryClient, message),
    [MESSAGE_READ_EVENT]: (receipt: ReadReceipt) =>
      applyReadReceipt(queryClient, receipt, currentUserId),
    [CONVERSATION_NEW_EVENT]: () => refetchUnreadCounts(queryClient),
  });
  for (const [eventName, listener] of listeners) socket.on(eventName, listener);
  return () => {
    for (const [eventName, listener] of listeners) socket.off(eventName, listener);
  };
}
