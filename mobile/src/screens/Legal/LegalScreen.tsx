import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function LegalScreen(): ReactElement {
  return <Screen title="Legal">{null}</Screen>;
}
