import { messagingRoutes } from '@hearthline/contracts/messaging/routes';
import type { Message } from '@hearthline/contracts/messaging/schemas';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSession } from '../../context/session';
import { addToThread, getThreadQueryOptions } from '../../services/messaging/message-cache';
import type { FetchMessages } from '../../services/messaging/thread-sync';

export type OlderMessagesLoader = UseMutationResult<Message[], Error, void>;

interface ThreadSource {
  threadQuery: UseQueryResult<Message[]>;
  olderMessagesLoader: OlderMessagesLoader;
}

export function useThread(conversationId: string): ThreadSource {
  const { apiClient } = useSession();
  const queryClient = useQueryClient();
  const fetchMessages: FetchMessages = async (query) => {
    const input = { params: { id: conversationId }, query };
    return (await apiClient.sendRequest(messagingRoutes.listMessages, input)).items;
  };

  const threadQuery = useQuery({
    ...getThreadQueryOptions(queryClient, conversationId, fetchMessages),
    subscribed: useIsFocused(),
  });
  const olderMessagesLoader = useMutation({
    mutationFn: () =>
      fetchMessages({ beforeSequenceNumber: threadQuery.data?.[0]?.sequenceNumber }),
    onSuccess: (messages) => addToThread(queryClient, conversationId, messages),
  });
  return { threadQuery, olderMessagesLoader };
}
