import type { ProfileChanges } from '@cantera/domain/profiles/inputs';
import type { OpenedProfile, OwnProfile } from '@cantera/domain/profiles/replies';
import { api } from './api';

export const fetchMe = (): Promise<OwnProfile> => api.get('/me');

export const changeProfile = (changes: ProfileChanges): Promise<OwnProfile> => api.patch('/me', changes);

/** Records a view and may spend an open, so it is never prefetched. */
export const openProfile = (username: string): Promise<OpenedProfile> =>
  api.get(`/profiles/${encodeURIComponent(username)}`);
