import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function BlockedAccountsScreen(): ReactElement {
  return <Screen title="BlockedAccounts">{null}</Screen>;
}
