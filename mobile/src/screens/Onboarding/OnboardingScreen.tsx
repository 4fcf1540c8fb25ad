import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function OnboardingScreen(): ReactElement {
  return <Screen title="Onboarding">{null}</Screen>;
}
