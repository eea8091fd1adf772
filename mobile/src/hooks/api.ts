import { binaryResponseSchema, type Page } from '@hearthline/contracts/fields';
import type {
  RouteDefinition,
  RouteInput,
  RouteResponse,
  UntypedRouteInput,
} from '@hearthline/contracts/routes';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useRef } from 'react';
import { useFeedback } from '../context/feedback';
import { useSession } from '../context/session';
import { invalidateResources } from '../services/query-invalidation';

interface QueryOptions {
  enabled?: boolean;
  refetchInterval?: number;
  staleTime?: number;
  /** Shows the previous input's data until the new data arrives, as while typing a search. */
  keepsPreviousData?: boolean;
}

/**
 * Shows the cached response at once, also offline. Refetches when one of the route's resources
 * changes, while its screen is in front.
 */
export function useApiQuery<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  { keepsPreviousData, ...options }: QueryOptions = {},
): UseQueryResult<RouteResponse<Route>> {
  const { apiClient } = useSession();
  return useQuery<RouteResponse<Route>>({
    queryKey: [route.path, input],
    queryFn: () => apiClient.sendRequest(route, input),
    meta: { resources: route.resources, isPersisted: route.response !== binaryResponseSchema },
    subscribed: useIsFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    ...options,
  });
}

export type ListQuery<Item> = UseInfiniteQueryResult<Item[]>;
type ListItem<Route extends RouteDefinition> =
  RouteResponse<Route> extends Page<infer Item> ? Item : never;

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** `useApiQuery` for a paged route. `data` holds the items of all loaded pages. */
export function useApiList<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  { keepsPreviousData, ...options }: QueryOptions = {},
): ListQuery<ListItem<Route>> {
  const { apiClient } = useSession();
  return useInfiniteQuery({
    queryKey: [route.path, input, 'pages'],
    async queryFn({ pageParam: cursor }) {
      const query = { ...(input as UntypedRouteInput).query, cursor: cursor ?? undefined };
      return (await apiClient.sendRequest(route, { ...input, query })) as Page<ListItem<Route>>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    meta: { resources: route.resources, isPersisted: true },
    subscribed: useIsFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    ...options,
  });
}

interface MutationOptions<Response, Input> {
  successMessage?: string | ((response: Response) => string);
  onSuccess?(response: Response, input: Input): unknown;
  /** Replaces the error snackbar. */
  onError?(error: Error): void;
}

export interface ApiMutation<Input> {
  /** Ignored while an earlier call is pending. */
  submit(input: Input): void;
  isPending: boolean;
  error: Error | null;
}

/** Stays pending until the visible queries that the route changes have been refetched. */
export function useApiMutation<Route extends RouteDefinition>(
  route: Route,
  {
    successMessage,
    onSuccess,
    onError,
  }: MutationOptions<RouteResponse<Route>, RouteInput<Route>> = {},
): ApiMutation<RouteInput<Route>> {
  const { apiClient } = useSession();
  const { showSuccess, showError } = useFeedback();
  const queryClient = useQueryClient();
  // State updates too late to stop a second tap in the same frame.
  const isSubmitting = useRef(false);

  const { mutate, isPending, error } = useMutation<RouteResponse<Route>, Error, RouteInput<Route>>({
    mutationFn: (input) => apiClient.sendRequest(route, input),
    async onSuccess(response, input) {
      await invalidateResources(queryClient, route.resources);
      if (successMessage)
        showSuccess(typeof successMessage === 'string' ? successMessage : successMessage(response));
      await onSuccess?.(response, input);
    },
    onError: onError ?? (({ message }) => showError(message)),
    onSettled() {
      isSubmitting.current = false;
    },
  });

  function submit(input: RouteInput<Route>): void {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    mutate(input);
  }
  return { submit, isPending, error };
}
