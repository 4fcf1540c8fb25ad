import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function OfferApplicationsScreen(): ReactElement {
  return <Screen title="OfferApplications">{null}</Screen>;
}
