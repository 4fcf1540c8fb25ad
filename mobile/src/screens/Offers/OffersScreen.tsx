import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function OffersScreen(): ReactElement {
  return <Screen title="Offers">{null}</Screen>;
}
