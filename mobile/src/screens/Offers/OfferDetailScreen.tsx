import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function OfferDetailScreen(): ReactElement {
  return <Screen title="OfferDetail">{null}</Screen>;
}
