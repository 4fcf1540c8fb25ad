import type { Page } from '@cantera/domain/common/replies';
import type { Card } from '@cantera/domain/profiles/replies';
import type { WatchInput } from '@cantera/domain/watchlist/inputs';
import { api } from './api';
import { offerPath } from './offers';

export const fetchWatchlist = (cursor?: string): Promise<Page<Card>> => api.get('/me/watchlist', { cursor });

export const putWatch = (userId: string, input: WatchInput): Promise<Card> =>
  api.put(`/me/watchlist/${userId}`, input);

export const deleteWatch = (userId: string): Promise<void> => api.delete(`/me/watchlist/${userId}`);

export const sendInvitation = (offerId: string, userId: string): Promise<void> =>
  api.create(`${offerPath(offerId)}/invitations`, { userId });
