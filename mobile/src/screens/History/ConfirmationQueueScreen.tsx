import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function ConfirmationQueueScreen(): ReactElement {
  return <Screen title="ConfirmationQueue">{null}</Screen>;
}
