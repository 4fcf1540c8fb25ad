import type { ClosingInput } from '@cantera/domain/applications/inputs';
import type { Page } from '@cantera/domain/common/replies';
import type { OfferPreview } from '@cantera/domain/matching/replies';
import type { ClubOffersQuery, OfferInput } from '@cantera/domain/offers/inputs';
import type { ClubOffersPage, Offer, OfferCard } from '@cantera/domain/offers/replies';
import type { Filters } from '@cantera/domain/search/editing';
import { api } from './api';

export const offerPath = (id: string): string => `/offers/${encodeURIComponent(id)}`;

export const fetchOffers = (query: Filters & { cursor?: string }): Promise<Page<OfferCard>> =>
  api.get('/offers', query);

export const fetchClubOffers = (query: ClubOffersQuery): Promise<ClubOffersPage> =>
  api.get('/me/offers', query);

export const fetchOfferPreview = (id: string): Promise<OfferPreview> => api.get(`${offerPath(id)}/card`);

/** Spends one of a free account's monthly opens. */
export const openOffer = (id: string): Promise<Offer> => api.get(offerPath(id));

export const createOffer = (input: OfferInput, draftId: string): Promise<Offer> =>
  api.create<Offer>('/offers', input, { id: draftId, amend: ({ id }) => changeOffer(id, input) });

export const changeOffer = (id: string, changes: Partial<OfferInput>): Promise<Offer> =>
  api.patch(offerPath(id), changes);

export const publishOffer = (id: string): Promise<Offer> => api.post(`${offerPath(id)}/publish`);

export const closeOffer = (id: string, input: ClosingInput): Promise<Offer> =>
  api.post(`${offerPath(id)}/close`, input);

export const deleteOffer = (id: string): Promise<void> => api.delete(offerPath(id));
