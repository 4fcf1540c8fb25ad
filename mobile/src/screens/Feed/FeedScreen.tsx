import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function FeedScreen(): ReactElement {
  return <Screen title="Feed">{null}</Screen>;
}
