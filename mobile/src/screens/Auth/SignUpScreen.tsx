import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function SignUpScreen(): ReactElement {
  return <Screen title="SignUp">{null}</Screen>;
}
