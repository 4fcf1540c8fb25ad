import type { Message, ReadReceipt } from '@cantera/domain/chat/replies';
import type { Page } from '@cantera/domain/common/replies';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../services/query-keys';
import { refreshQueries } from './refresh-queries';
import { changeListed } from './usePages';

export type Thread = InfiniteData<Page<Message>>;

/** Copies of a message can arrive in any order: the latest edit wins, and a read one stays read. */
function merge(known: Message, arrived: Message): Message {
  const latest = (arrived.editedAt ?? '') > (known.editedAt ?? '') ? arrived : known;
  return { ...latest, readAt: known.readAt ?? arrived.readAt };
}

/** A page in flight would overwrite a change made since it was asked for, so it is asked for again. */
function restartFetch(queries: QueryClient, queryKey: string[]): void {
  if (queries.isFetching({ queryKey }))
    void queries.cancelQueries({ queryKey }).then(() => refreshQueries(queries, queryKey));
}

/** Takes a new or edited message, from the socket or from a reply. */
export function storeMessage(queries: QueryClient, message: Message): void {
  const key = queryKeys.thread(message.conversationId);
  restartFetch(queries, key);
  refreshQueries(queries, queryKeys.chatList);
  const thread = queries.getQueryData<Thread>(key);
  const [newest, ...older] = thread?.pages ?? [];
  if (!thread || !newest) return;
  const ahead = message.sequence - (newest.items[0]?.sequence ?? 0);
  if (ahead > 0) {
    queries.setQueryData<Thread>(key, {
      ...thread,
      pages: [{ ...newest, items: [message, ...newest.items] }, ...older],
    });
    // Messages were missed in between.
    if (ahead > 1) refreshQueries(queries, key);
  } else {
    changeListed<Message>(queries, key, (items) =>
      items.map((known) => (known.id === message.id ? merge(known, message) : known)),
    );
  }
}

export function storeReceipt(
  queries: QueryClient,
  { conversationId, readerId, upToSequence, readAt }: ReadReceipt,
): void {
  const key = queryKeys.thread(conversationId);
  restartFetch(queries, key);
  refreshQueries(queries, queryKeys.chatList, queryKeys.unread);
  const isCovered = ({ senderId, sequence }: Message): boolean =>
    senderId !== readerId && sequence <= upToSequence;
  changeListed<Message>(queries, key, (items) =>
    items.map((message) => (isCovered(message) ? { ...message, readAt: message.readAt ?? readAt } : message)),
  );
}
