import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function ProfileEditScreen(): ReactElement {
  return <Screen title="ProfileEdit">{null}</Screen>;
}
