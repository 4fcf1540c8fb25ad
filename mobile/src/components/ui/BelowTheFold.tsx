import { useDeferredValue, type ReactNode } from 'react';

interface Props {
  children: ReactNode;
  /** Draws them at once, as a form must when one of them may be at fault. */
  needed?: boolean;
}

/** Draws its children just after the rest of the screen has shown. */
export function BelowTheFold({ children, needed = false }: Props): ReactNode {
  return (useDeferredValue(true, false) || needed) && children;
}
