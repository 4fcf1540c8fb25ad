import type { Page } from '@cantera/domain/common/replies';
import type { Card, RestrictedCard } from '@cantera/domain/profiles/replies';
import { api } from './api';

export type FollowList = 'followers' | 'following';

export const setFollowing = (userId: string, following: boolean): Promise<void> =>
  api[following ? 'put' : 'delete'](`/follows/${userId}`);

export const fetchFollows = (userId: string, list: FollowList, cursor?: string): Promise<Page<Card>> =>
  api.get(`/accounts/${encodeURIComponent(userId)}/${encodeURIComponent(list)}`, { cursor });

export const setBlocked = (userId: string, blocked: boolean): Promise<void> =>
  api[blocked ? 'put' : 'delete'](`/blocks/${userId}`);

export const fetchBlocked = (cursor?: string): Promise<Page<Card | RestrictedCard>> =>
  api.get('/blocks', { cursor });
