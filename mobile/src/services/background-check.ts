import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { deviceLanguage, setLocale } from '../i18n/setup';
import { useAccounts } from '../store/accounts';
import { usePreferences } from '../store/preferences';
import { localPush } from './local-push';
import { takeNewNotifications } from './new-notifications';
import { notificationText } from './notification-text';
import { fetchMe } from './profiles';

const TASK = 'check-notifications';
/** The least that the systems accept. They choose the real moments, and iOS may wait for hours. */
const EVERY_MINUTES = 15;

async function raiseNewNotifications(): Promise<void> {
  // The system may have started the app for this alone, with no screen and nothing read from storage yet.
  for (const { persist } of [useAccounts, usePreferences])
    if (!persist.hasHydrated()) await persist.rehydrate();
  const { activeId } = useAccounts.getState();
  if (!activeId) return unregisterTaskAsync(TASK);
  const { country } = await fetchMe();
  setLocale(usePreferences.getState().language ?? deviceLanguage(), country);
  for (const notification of await takeNewNotifications(activeId))
    await localPush.raise(notification, notificationText(notification), activeId);
}

// The library needs this to run as the bundle loads, which is why `index.ts` imports this file.
defineTask(TASK, () =>
  raiseNewNotifications().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ),
);

/** Lasts across restarts. Closing the app must not undo it, so the task ends itself once no account is active. */
export const scheduleBackgroundCheck = (): Promise<void> =>
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
