import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function HistoryAlertsScreen(): ReactElement {
  return <Screen title="HistoryAlerts">{null}</Screen>;
}
