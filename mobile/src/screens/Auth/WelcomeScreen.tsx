import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function WelcomeScreen(): ReactElement {
  return <Screen title="Welcome">{null}</Screen>;
}
