import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function HistoryEditorScreen(): ReactElement {
  return <Screen title="HistoryEditor">{null}</Screen>;
}
