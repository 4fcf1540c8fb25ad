import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Whether the user can see this screen: none covers it, and the app is not in the background. */
export function useInFront(): boolean {
  const appInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && appInFront;
}
