import type { Notification } from '@cantera/domain/notifications/replies';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { use, useEffect, useEffectEvent } from 'react';
import type { ChatParams } from '../navigation/routes/chat';
import { scheduleBackgroundCheck } from '../services/background-check';
import { localPush } from '../services/local-push';
import { useNotificationText, useOpenNotification } from './useNotifications';

/** The in-app list works alone, so a failure of the system's notifications is not worth showing. */
const ignore = (): void => undefined;

/** Registers the account for the system's notifications, and gives the function that raises one. */
export function useLocalPush(userId: string): (notification: Notification) => void {
  const navigator = use(NavigationContainerRefContext);
  const textOf = useNotificationText();
  const open = useEffectEvent(useOpenNotification());

  useEffect(() => {
    localPush
      .register(userId)
      .then((allowed) => (allowed ? scheduleBackgroundCheck() : undefined))
      .catch(ignore);
    const stopReceiving = localPush.onReceive((notification) => open(notification));
    return () => {
      stopReceiving();
      localPush.unregister().catch(ignore);
    };
  }, [userId]);

  return (notification) => {
    const route = focusManager.isFocused() ? navigator?.getCurrentRoute() : undefined;
    const openThreadId = (route?.params as ChatParams['Thread'] | undefined)?.conversationId;
    if (route?.name === 'Notifications' || openThreadId === notification.targetId) return;
    localPush.raise(notification, textOf(notification)).catch(ignore);
  };
}
