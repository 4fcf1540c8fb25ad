import type { EditEvent } from '@cantera/domain/chat/inputs';
import type { Message } from '@cantera/domain/chat/replies';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { editMessage, fetchMessages } from '../services/messages';
import { outboxOf, type QueuedMessage } from '../services/outbox';
import { KEPT_OFFLINE } from '../services/query-cache';
import { queryKeys } from '../services/query-keys';
import { storeMessage, type Thread } from './thread-cache';
import { useMarkSeen } from './useMarkSeen';
import { useMe } from './useMe';
import { usePages, type Pages } from './usePages';
import { useSeenMessages } from './useSeenMessages';

interface OpenThread {
  query: Pages<Message>;
  /** Both newest first. */
  messages: Message[];
  queued: QueuedMessage[];
}

/** A conversation's messages, sent and queued. Those received are marked read once the newest is in view. */
export function useThread(conversationId: string, isAtNewest: boolean): OpenThread {
  const me = useMe();
  const queries = useQueryClient();
  const query = usePages(
    queryKeys.thread(conversationId),
    (cursor) => fetchMessages(conversationId, cursor),
    KEPT_OFFLINE,
  );
  const loaded = useMemo(() => query.data?.pages.flatMap(({ items }) => items) ?? [], [query.data]);
  const messages = useSeenMessages(conversationId, loaded);
  const queue = useStore(outboxOf(me.id).queue);
  const unread = messages.find(({ senderId, readAt }) => senderId !== me.id && !readAt);
  useMarkSeen(unread && isAtNewest ? { conversationId, upToSequence: unread.sequence } : undefined);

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
