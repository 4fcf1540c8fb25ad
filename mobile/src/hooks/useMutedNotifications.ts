import type { NotificationType } from '@cantera/domain/notifications/types';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchMe } from '../services/profiles';
import { useErrorToast } from './useErrorMessage';
import { useChangeProfile, useMe } from './useMe';

type Flip = (muted: NotificationType[]) => NotificationType[];

/** A tap shows at once. Saves go one at a time, and after the last the switches show what the server holds. */
export function useMutedNotifications(): [NotificationType[], (type: NotificationType, on: boolean) => void] {
  const saved = useMe().mutedNotifications;
  const changeProfile = useChangeProfile();
  const [unsaved, setUnsaved] = useState<NotificationType[]>();
  const { mutate } = useMutation({
    scope: { id: 'muted-notifications' },
    // The server takes the whole list, and another device may have changed it since this screen opened.
    mutationFn: async (flip: Flip) =>
      changeProfile({ mutedNotifications: flip((await fetchMe()).mutedNotifications) }),
    onError: useErrorToast(),
  });
  const muted = unsaved ?? saved;
  const toggle = (type: NotificationType, on: boolean): void => {
    const flip: Flip = (types) => [...types.filter((other) => other !== type), ...(on ? [] : [type])];
    setUnsaved(flip(muted));
    mutate(flip, { onSettled: () => setUnsaved(undefined) });
  };
  return [muted, toggle];
}
