import type { Conversation } from '@cantera/domain/chat/replies';
import type { Page } from '@cantera/domain/common/replies';
import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchConversation, fetchConversations, startConversation } from '../services/conversations';
import { KEPT_OFFLINE } from '../services/query-cache';
import { queryKeys } from '../services/query-keys';
import { useErrorToast } from './useErrorMessage';
import { usePages, type Pages } from './usePages';
import { useShownQuery } from './useShownQuery';

export const useConversations = (): Pages<Conversation> =>
  usePages(queryKeys.chatList, fetchConversations, KEPT_OFFLINE);

/** Starts from the list's copy, so that a thread opens at once, and offline. */
export function useConversation(id: string): UseQueryResult<Conversation> {
  const queries = useQueryClient();
  return useShownQuery({
    queryKey: queryKeys.conversation(id),
    queryFn: () => fetchConversation(id),
    initialData: () =>
      queries
        .getQueryData<InfiniteData<Page<Conversation>>>(queryKeys.chatList)
        ?.pages.flatMap(({ items }) => items)
        .find((listed) => listed.id === id),
    ...KEPT_OFFLINE,
  });
}

export function useStartConversation(): UseMutationResult<Conversation, unknown, string> {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: startConversation,
    onSuccess: (conversation) => {
      queries.setQueryData(queryKeys.conversation(conversation.id), conversation);
      void queries.invalidateQueries({ queryKey: queryKeys.chatList });
    },
    onError: useErrorToast(),
  });
}
