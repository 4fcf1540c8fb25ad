import type { Card } from '@cantera/domain/profiles/replies';
import type { ReactElement } from 'react';

/** The summary of a career on a card. */
export function CareerLine(_props: { card: Card }): ReactElement | null {
  return null;
}
