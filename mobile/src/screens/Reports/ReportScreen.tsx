import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function ReportScreen(): ReactElement {
  return <Screen title="Report">{null}</Screen>;
}
