import { messagingRoutes } from '@hearthline/contracts/messaging/routes';
import type { ConversationDetail } from '@hearthline/contracts/messaging/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { getVisibleData } from '../../components/shared/QueryBoundary';
import { useApiQuery } from '../../hooks/api';

interface RouteConversation {
  id: string;
  query: UseQueryResult<ConversationDetail>;
  conversation: ConversationDetail | undefined;
}

/** The conversation that the current route names. */
export function useConversation({ enabled = true } = {}): RouteConversation {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(messagingRoutes.getConversation, { params: { id } }, { enabled });
  return { id, query, conversation: getVisibleData(query) };
}
