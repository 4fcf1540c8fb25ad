import type { ReactElement } from 'react';

/** Opens the conversation with an account, starting it if need be. */
export function MessageButton(_props: { userId: string }): ReactElement | null {
  return null;
}
