import type { ClubMatch, ClubMatchList, FirstStepList, ShareLink } from '@cantera/domain/sharing/replies';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountKey } from './account-storage';
import { api } from './api';

export const fetchShareLink = (): Promise<ShareLink> => api.get('/me/share');

export const makeShareLink = (): Promise<ShareLink> => api.post('/me/share');

export const revokeShareLink = (): Promise<void> => api.delete('/me/share');

export const fetchFirstSteps = (): Promise<FirstStepList> => api.get('/me/first-steps');

const namesakeKey = (userId: string, clubId: string): string => accountKey(userId, `namesake.${clubId}`);

/** Remembers on this device that a club only shares its name with the owner's. */
export const dismissClubMatch = (userId: string, clubId: string): Promise<void> =>
  AsyncStorage.setItem(namesakeKey(userId, clubId), 'dismissed');

export async function fetchClubMatches(userId: string): Promise<ClubMatch[]> {
  const [{ items }, keys] = await Promise.all([
    api.get<ClubMatchList>('/me/club-matches'),
    AsyncStorage.getAllKeys(),
  ]);
  return items.filter(({ club }) => !keys.includes(namesakeKey(userId, club.id)));
}
