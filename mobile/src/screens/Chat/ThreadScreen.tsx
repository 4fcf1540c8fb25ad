import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function ThreadScreen(): ReactElement {
  return <Screen title="Thread">{null}</Screen>;
}
