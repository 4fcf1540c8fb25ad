import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function AccountSwitcherScreen(): ReactElement {
  return <Screen title="AccountSwitcher">{null}</Screen>;
}
