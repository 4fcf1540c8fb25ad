import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';

export default function ChatsScreen(): ReactElement {
  return <Screen title="Chats">{null}</Screen>;
}
