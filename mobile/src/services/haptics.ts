import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function signalOutcome(outcome: 'success' | 'error'): void {
  void notificationAsync(
    outcome === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
  );
}
