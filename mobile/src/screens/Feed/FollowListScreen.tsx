import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function FollowListScreen(): ReactElement {
  return <Screen title="FollowList">{null}</Screen>;
}
