import type { EntryOwner } from '@cantera/domain/history/entry-rules';
import type { DeletedEntry, HistoryEntry, HistoryList, StatList } from '@cantera/domain/history/replies';
import { isSpellAsPlayer } from '@cantera/domain/history/stat-rules';
import { inTimelineOrder } from '@cantera/domain/history/timeline';
import { queryOptions, useQueryClient } from '@tanstack/react-query';
import { fetchDeleted, fetchHistory, fetchStats } from '../services/history';
import { KEPT_OFFLINE } from '../services/query-cache';
import { queryKeys } from '../services/query-keys';
import { deviceDate } from '../utils/plain-date';
import { refreshQueries } from './refresh-queries';
import { useMe } from './useMe';
import { usePages, type Pages } from './usePages';

export const historyQuery = queryOptions({
  queryKey: queryKeys.historyEntries,
  queryFn: fetchHistory,
  ...KEPT_OFFLINE,
});

export const statsQuery = queryOptions({
  queryKey: queryKeys.stats,
  queryFn: fetchStats,
  ...KEPT_OFFLINE,
});

/** They all come on one page. */
export const useDeletedEntries = (): Pages<DeletedEntry> =>
  usePages(queryKeys.deletedEntries, async () => ({ ...(await fetchDeleted()), nextCursor: null }));

export function useEntryOwner(): EntryOwner {
  const { accountType, sport } = useMe();
  return { accountType, sport, today: deviceDate() };
}

/** A professional is offered a player's metrics only once they have a spell as a player. */
export function useTakesStats(entries: HistoryEntry[]): boolean {
  const { accountType } = useMe();
  return accountType === 'player' || entries.some((entry) => isSpellAsPlayer(entry, accountType));
}

interface HistoryCache {
  refresh: () => void;
  put: (entry: HistoryEntry) => void;
  remove: (entry: HistoryEntry) => void;
  putAll: (list: HistoryList) => void;
  putStats: (list: StatList) => void;
}

/** Shows what the server has just accepted, then reloads the history and the own profile. */
export function useHistoryCache(): HistoryCache {
  const queries = useQueryClient();
  const { username } = useMe();
  const refresh = (): void => {
    refreshQueries(queries, queryKeys.history, queryKeys.profile(username));
    // A new spell starts from this list, so it is reloaded even when no screen shows it.
    void queries.refetchQueries({ queryKey: historyQuery.queryKey, type: 'inactive' });
  };
  const change = (changed: (items: HistoryEntry[]) => HistoryEntry[]): void => {
    queries.setQueryData(
      historyQuery.queryKey,
      (list) => list && { items: inTimelineOrder(changed(list.items)) },
    );
    refresh();
  };
  return {
    refresh,
    put: (entry) =>
      change((items) =>
        items.some(({ id }) => id === entry.id)
          ? items.map((item) => (item.id === entry.id ? entry : item))
          : [...items, entry],
      ),
    remove: (entry) => change((items) => items.filter(({ id }) => id !== entry.id)),
    putAll: (list) => change(() => list.items),
    putStats: (list) => {
      queries.setQueryData(statsQuery.queryKey, list);
      refresh();
    },
  };
}
