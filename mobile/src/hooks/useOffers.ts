import type { OfferPreview } from '@cantera/domain/matching/replies';
import type { ClubOffer, ClubOffersPage, Offer, OfferCard } from '@cantera/domain/offers/replies';
import type { OfferShelf } from '@cantera/domain/offers/statuses';
import type { OfferFilters } from '@cantera/domain/search/filters';
import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { fetchClubOffers, fetchOfferPreview, fetchOffers, openOffer } from '../services/offers';
import { KEPT_OFFLINE } from '../services/query-cache';
import { queryKeys } from '../services/query-keys';
import { replyOf } from '../services/refusal';
import { meQuery } from './useMe';
import { changeListed, usePages, type Pages } from './usePages';
import { useShownQuery } from './useShownQuery';

export function useOffers(query: OfferFilters): Pages<OfferCard> {
  return usePages(queryKeys.offerList(query), (cursor) => fetchOffers({ ...query, cursor }), KEPT_OFFLINE);
}

export function useClubOffers(status: OfferShelf | undefined): Pages<ClubOffer, ClubOffersPage> {
  return usePages(queryKeys.clubShelf(status), (cursor) => fetchClubOffers({ status, cursor }), KEPT_OFFLINE);
}

export const useOfferPreview = (id: string): UseQueryResult<OfferPreview> =>
  useShownQuery({ queryKey: queryKeys.offerPreview(id), queryFn: () => fetchOfferPreview(id) });

/** Reading an offer can spend an open, so it is fetched only when the user opens its screen. */
export function useOffer(id: string): UseQueryResult<Offer> {
  const queries = useQueryClient();
  const [openedAt] = useState(Date.now);
  const query = useQuery({
    queryKey: queryKeys.offer(id),
    queryFn: async () => {
      const offer = await openOffer(id);
      if (offer.fit && !offer.applied) void queries.invalidateQueries(meQuery);
      return offer;
    },
    // `static` ignores focus, reconnection and invalidation. An offer that was applied to is free to read again.
    staleTime: ({ state }) => {
      if (Math.max(state.dataUpdatedAt, state.errorUpdatedAt) < openedAt) return 0;
      return state.data?.application ? Infinity : 'static';
    },
    ...KEPT_OFFLINE,
  });

  const { refetch } = query;
  useFocusEffect(
    useCallback(
      function openAfterUpgrade() {
        if (replyOf(queries.getQueryState(queryKeys.offer(id))?.error)?.statusCode === 402) void refetch();
      },
      [queries, id, refetch],
    ),
  );
  return query;
}

/** Shows a change to an offer on its cards and its screen, without asking the server. */
export function amendOffer(queries: QueryClient, id: string, changes: Partial<Offer>): void {
  changeListed<OfferCard>(queries, queryKeys.offerLists, (cards) =>
    cards.map((card) => (card.id === id ? { ...card, ...changes } : card)),
  );
  for (const key of [queryKeys.offer(id), queryKeys.offerPreview(id)])
    queries.setQueryData<OfferPreview>(key, (offer) => offer && { ...offer, ...changes });
}
