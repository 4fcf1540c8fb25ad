import type { ReactElement } from 'react';

export function NotificationBell(): ReactElement | null {
  return null;
}
