import type { Notification } from '@cantera/domain/notifications/replies';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountKey } from './account-storage';
import { fetchNotifications } from './notifications';

let lastCheck: Promise<unknown> = Promise.resolve();

async function check(userId: string): Promise<Notification[]> {
  const key = accountKey(userId, 'newest-notification');
  const [{ items }, seenId] = await Promise.all([fetchNotifications(), AsyncStorage.getItem(key)]);
  const newestId = items[0]?.id ?? '0';
  if (seenId === null || newestId > seenId) await AsyncStorage.setItem(key, newestId);
  return seenId === null ? [] : items.filter(({ id, read }) => id > seenId && !read).reverse();
}

/**
 * The active account's unread notifications since the last check on this device, oldest first. The socket and the
 * background task both ask here, one at a time, so each is given once. After a failure the next check finds the same.
 */
export function takeNewNotifications(userId: string): Promise<Notification[]> {
  const taken = lastCheck.then(() => check(userId));
  lastCheck = taken.catch(() => undefined);
  return taken;
}
