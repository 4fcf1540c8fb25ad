import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function SubscriptionScreen(): ReactElement {
  return <Screen title="Subscription">{null}</Screen>;
}
