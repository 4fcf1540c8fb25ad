import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { oweRead, sendOwedReads, type Read } from '../services/owed-reads';
import { queryKeys } from '../services/query-keys';
import { refreshQueries } from './refresh-queries';
import { storeReceipt } from './thread-cache';
import { useInFront } from './useInFront';
import { useMe } from './useMe';

export const settleReads = (queries: QueryClient, userId: string): Promise<void> =>
  sendOwedReads(userId, (receipt) => {
    if (!receipt) return refreshQueries(queries, queryKeys.unread);
    storeReceipt(queries, receipt);
    // The text is final now, and an edit may have landed just before the read.
    refreshQueries(queries, queryKeys.thread(receipt.conversationId));
  });

/** Tells the server what is on screen, once the screen is in front. Offline, it is told on reconnecting. */
export function useMarkSeen(read: Read | undefined): void {
  const queries = useQueryClient();
  const { id } = useMe();
  const seen = useInFront() && read && JSON.stringify(read);
  useEffect(() => {
    if (!seen) return;
    // A full disk leaves it unread.
    oweRead(id, JSON.parse(seen) as Read)
      .then(() => settleReads(queries, id))
      .catch(() => undefined);
  }, [queries, id, seen]);
}
