import type { Message } from '@cantera/domain/chat/replies';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { KEPT_OFFLINE } from '../services/query-cache';
import { queryKeys } from '../services/query-keys';
import { useOnline } from './useOnline';

const MOST_KEPT = 500;

/** Both lists are newest first. What was seen is of use only where it reaches the current messages. */
function withOlder(current: Message[], seen: Message[] = []): Message[] {
  const oldest = current.at(-1)?.sequence ?? Infinity;
  if (current.length > 0 && (seen[0]?.sequence ?? 0) < oldest - 1) return current;
  return [...current, ...seen.filter(({ sequence }) => sequence < oldest)];
}

/** Online, a thread opens with one fresh page. Offline, it also has the older messages that were once on screen. */
export function useSeenMessages(conversationId: string, current: Message[]): Message[] {
  const queries = useQueryClient();
  const online = useOnline();
  const { data: seen } = useQuery<Message[]>({
    queryKey: queryKeys.seenMessages(conversationId),
    queryFn: skipToken,
    ...KEPT_OFFLINE,
  });
  useEffect(() => {
    queries.setQueryData<Message[]>(queryKeys.seenMessages(conversationId), (kept) =>
      withOlder(current, kept).slice(0, MOST_KEPT),
    );
  }, [queries, conversationId, current]);
  return useMemo(() => (online ? current : withOlder(current, seen)), [online, current, seen]);
}
