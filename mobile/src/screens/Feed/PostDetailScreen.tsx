import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function PostDetailScreen(): ReactElement {
  return <Screen title="PostDetail">{null}</Screen>;
}
