import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function VerificationQueueScreen(): ReactElement {
  return <Screen title="VerificationQueue">{null}</Screen>;
}
