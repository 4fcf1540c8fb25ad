import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function ClubOffersScreen(): ReactElement {
  return <Screen title="ClubOffers">{null}</Screen>;
}
