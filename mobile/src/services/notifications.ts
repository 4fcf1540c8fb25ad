import type { Page } from '@cantera/domain/common/replies';
import type { Notification, ProfileViewCount, Unread } from '@cantera/domain/notifications/replies';
import { api } from './api';

export const fetchNotifications = (cursor?: string): Promise<Page<Notification>> =>
  api.get('/notifications', { cursor });

export const markNotificationsRead = (upToId: string): Promise<void> =>
  api.post('/notifications/read', { upToId });

export const fetchUnread = (): Promise<Unread> => api.get('/me/unread');

export const fetchProfileViews = (): Promise<ProfileViewCount> => api.get('/me/profile-views');
