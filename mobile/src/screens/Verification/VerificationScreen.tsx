import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function VerificationScreen(): ReactElement {
  return <Screen title="Verification">{null}</Screen>;
}
