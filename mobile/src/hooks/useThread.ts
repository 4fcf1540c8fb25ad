import type { EditEvent } from '@cantera/domain/chat/inputs';
import type { Message } from '@cantera/domain/chat/replies';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { editMessage, fetchMessages, markMessagesRead } from '../services/messages';
import { outboxOf, type QueuedMessage } from '../services/outbox';
import { KEPT_OFFLINE } from '../services/query-cache';
import { queryKeys } from '../services/query-keys';
import { refreshQueries } from './refresh-queries';
import { storeMessage, storeReceipt, type Thread } from './thread-cache';
import { useInFront } from './useInFront';
import { useMe } from './useMe';
import { useOnline } from './useOnline';
import { usePages, type Pages } from './usePages';

interface OpenThread {
  query: Pages<Message>;
  /** Both newest first. */
  messages: Message[];
  queued: QueuedMessage[];
}

function useMarkRead(conversationId: string, upToSequence: number | undefined): void {
  const queries = useQueryClient();
  const inFront = useInFront();
  const online = useOnline();
  const { mutate } = useMutation({
    mutationFn: markMessagesRead,
    retry: 2,
    onSuccess: (receipt) => {
      storeReceipt(queries, receipt);
      // The text is final now, and an edit may have landed just before the read.
      refreshQueries(queries, queryKeys.thread(conversationId));
    },
  });
  useEffect(() => {
    if (inFront && online && upToSequence) mutate({ conversationId, upToSequence });
  }, [inFront, online, conversationId, upToSequence, mutate]);
}

/** A conversation's messages, sent and queued. Those received are marked read while the screen is in front. */
export function useThread(conversationId: string): OpenThread {
  const me = useMe();
  const queries = useQueryClient();
  const query = usePages(
    queryKeys.thread(conversationId),
    (cursor) => fetchMessages(conversationId, cursor),
    {
      ...KEPT_OFFLINE,
      staleTime: 0,
    },
  );
  const messages = useMemo(() => query.data?.pages.flatMap(({ items }) => items) ?? [], [query.data]);
  const queue = useStore(outboxOf(me.id).queue);
  useMarkRead(
    conversationId,
    messages.find(({ senderId, readAt }) => senderId !== me.id && !readAt)?.sequence,
  );

  // Opening the thread again then costs one page, however far back it was read.
  useEffect(
    () => () =>
      void queries.setQueryData<Thread>(
        queryKeys.thread(conversationId),
        (thread) => thread && { pages: thread.pages.slice(0, 1), pageParams: thread.pageParams.slice(0, 1) },
      ),
    [queries, conversationId],
  );

  const isWaiting = (queued: QueuedMessage): boolean =>
    queued.conversationId === conversationId &&
    !messages.some(({ clientId }) => clientId === queued.clientId);
  return { query, messages, queued: queue.filter(isWaiting).reverse() };
}

export function useEditMessage(): UseMutationResult<Message, Error, EditEvent> {
  const queries = useQueryClient();
  return useMutation({ mutationFn: editMessage, onSuccess: (message) => storeMessage(queries, message) });
}
