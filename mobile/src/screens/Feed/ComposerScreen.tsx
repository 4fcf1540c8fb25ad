import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function ComposerScreen(): ReactElement {
  return <Screen title="Composer">{null}</Screen>;
}
