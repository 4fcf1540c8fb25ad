import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function ProfileScreen(): ReactElement {
  return <Screen title="Profile">{null}</Screen>;
}
