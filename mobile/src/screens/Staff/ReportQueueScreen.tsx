import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function ReportQueueScreen(): ReactElement {
  return <Screen title="ReportQueue">{null}</Screen>;
}
