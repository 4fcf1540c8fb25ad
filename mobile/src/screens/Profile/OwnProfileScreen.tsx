import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function OwnProfileScreen(): ReactElement {
  return <Screen title="OwnProfile">{null}</Screen>;
}
