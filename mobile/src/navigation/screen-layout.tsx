import type { ReactElement } from 'react';
import { FaultBoundary } from '../components/layout/FaultBoundary';

export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return <FaultBoundary>{children}</FaultBoundary>;
}
