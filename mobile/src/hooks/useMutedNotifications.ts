import type { NotificationType } from '@cantera/domain/notifications/types';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useErrorToast } from './useErrorMessage';
import { useChangeProfile, useMe } from './useMe';

/** A tap shows at once. Saves go one at a time, and after the last the switches show what the server holds. */
export function useMutedNotifications(): [NotificationType[], (type: NotificationType, on: boolean) => void] {
  const saved = useMe().mutedNotifications;
  const changeProfile = useChangeProfile();
  const [unsaved, setUnsaved] = useState<NotificationType[]>();
  const { mutate } = useMutation({
    scope: { id: 'muted-notifications' },
    mutationFn: (mutedNotifications: NotificationType[]) => changeProfile({ mutedNotifications }),
    onError: useErrorToast(),
  });
  const muted = unsaved ?? saved;
  const toggle = (type: NotificationType, on: boolean): void => {
    const next = on ? muted.filter((other) => other !== type) : [...muted, type];
    setUnsaved(next);
    mutate(next, { onSettled: () => setUnsaved(undefined) });
  };
  return [muted, toggle];
}
