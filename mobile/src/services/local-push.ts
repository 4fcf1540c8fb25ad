import type { Notification } from '@cantera/domain/notifications/replies';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { sourceOf } from './notification-text';
import type { LocalPushGateway } from './push-gateway';

const CHANNEL = 'activity';

let registered: string | undefined;

async function isAllowed(): Promise<boolean> {
  // Android 13 asks for permission only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Cantera',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const current = await Notifications.getPermissionsAsync();
  // Android 13 reports "denied" before it has ever asked, so the status cannot decide.
  if (current.granted || !current.canAskAgain) return current.granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

export const localPush: LocalPushGateway = {
  register(token) {
    registered = token;
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: Platform.OS === 'android',
        shouldSetBadge: false,
      }),
    });
    return isAllowed();
  },

  unregister() {
    registered = undefined;
    return Notifications.dismissAllNotificationsAsync();
  },

  onReceive(handler) {
    const receive = (response: Notifications.NotificationResponse | null): void => {
      const data = response?.notification.request.content.data;
      if (!registered || data?.token !== registered) return;
      Notifications.clearLastNotificationResponse();
      handler(JSON.parse(data.notification as string) as Notification);
    };
    // The tap that started the app came before any listener.
    receive(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(receive);
    return () => subscription.remove();
  },

  async raise(notification, text, token = registered) {
    // Asked each time, since the user can change it in the system's settings.
    if (!token || !(await Notifications.getPermissionsAsync()).granted) return;
    await Notifications.scheduleNotificationAsync({
      // A conversation's notification replaces its last one.
      identifier: notification.type === 'message' ? notification.targetId : notification.id,
      content: {
        title: sourceOf(notification) ?? notification.actor.displayName,
        body: text,
        // iOS keeps the data as a property list, which has no null.
        data: { token, notification: JSON.stringify(notification) },
      },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },
};
