import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function NotificationsScreen(): ReactElement {
  return <Screen title="Notifications">{null}</Screen>;
}
