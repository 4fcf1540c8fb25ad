import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function MyApplicationsScreen(): ReactElement {
  return <Screen title="MyApplications">{null}</Screen>;
}
