import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function OfferEditorScreen(): ReactElement {
  return <Screen title="OfferEditor">{null}</Screen>;
}
