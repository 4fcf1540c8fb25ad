import type { Conversation } from '@cantera/domain/chat/replies';
import type { Page } from '@cantera/domain/common/replies';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchConversation, fetchConversations, startConversation } from '../services/conversations';
import { KEPT_OFFLINE } from '../services/query-cache';
import { useErrorToast } from './useErrorMessage';
import { usePages, type Pages } from './usePages';

export const CONVERSATIONS_KEY = ['conversations'];
export const CHAT_LIST_KEY = [...CONVERSATIONS_KEY, 'list'];

const conversationKey = (id: string): string[] => [...CONVERSATIONS_KEY, 'one', id];

export const useConversations = (): Pages<Conversation> =>
  usePages(CHAT_LIST_KEY, fetchConversations, KEPT_OFFLINE);

/** Starts from the list's copy, so that a thread opens at once, and offline. */
export function useConversation(id: string): UseQueryResult<Conversation> {
  const queries = useQueryClient();
  return useQuery({
    queryKey: conversationKey(id),
    queryFn: () => fetchConversation(id),
    initialData: () =>
      queries
        .getQueryData<InfiniteData<Page<Conversation>>>(CHAT_LIST_KEY)
        ?.pages.flatMap(({ items }) => items)
        .find((listed) => listed.id === id),
    staleTime: 0,
    ...KEPT_OFFLINE,
  });
}

export function useStartConversation(): UseMutationResult<Conversation, unknown, string> {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: startConversation,
    onSuccess: (conversation) => {
      queries.setQueryData(conversationKey(conversation.id), conversation);
      void queries.invalidateQueries({ queryKey: CHAT_LIST_KEY });
    },
    onError: useErrorToast(),
  });
}
