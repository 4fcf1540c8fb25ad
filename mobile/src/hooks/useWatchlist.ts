import type { ReceivedApplication } from '@cantera/domain/applications/replies';
import type { Card } from '@cantera/domain/profiles/replies';
import type { WatchInput } from '@cantera/domain/watchlist/inputs';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../services/query-keys';
import { deleteWatch, fetchWatchlist, putWatch } from '../services/watchlist';
import { refreshQueries } from './refresh-queries';
import { changeListed, usePages, type Pages } from './usePages';

export const useWatchlist = (): Pages<Card> => usePages(queryKeys.watchlist, fetchWatchlist);

/** Changes the cards in place: reading a search again could move its rows, and reading a profile records a view. */
function showWatch(
  queries: QueryClient,
  person: Card,
  { watched, note }: Pick<Card, 'watched' | 'note'>,
): void {
  const marked = (card: Card): Card => (card.id === person.id ? { ...card, watched, note } : card);
  for (const key of [queryKeys.searchLists, queryKeys.watchlist])
    changeListed<Card>(queries, key, (cards) => cards.map(marked));
  changeListed<ReceivedApplication>(queries, queryKeys.receivedLists, (items) =>
    items.map((item) => ({ ...item, applicant: marked(item.applicant) })),
  );
  queries.setQueryData<Card>(queryKeys.profile(person.username), (profile) => profile && marked(profile));
  refreshQueries(queries, queryKeys.watchlist);
}

interface Watching {
  watch: (input?: WatchInput) => Promise<void>;
  stop: () => Promise<void>;
}

export function useWatching(person: Card): Watching {
  const queries = useQueryClient();
  return {
    watch: async (input = {}) => showWatch(queries, person, await putWatch(person.id, input)),
    stop: async () => {
      await deleteWatch(person.id);
      showWatch(queries, person, {});
    },
  };
}
