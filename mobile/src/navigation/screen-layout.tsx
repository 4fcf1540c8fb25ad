import { Suspense, type ReactElement } from 'react';
import { FaultBoundary } from '../components/layout/FaultBoundary';
import { Screen } from '../components/layout/Screen';
import { Skeleton } from '../components/ui/Skeleton';

const LOADING_SCREEN = (
  <Screen title={null}>
    <Skeleton />
  </Screen>
);

export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <FaultBoundary>
      <Suspense fallback={LOADING_SCREEN}>{children}</Suspense>
    </FaultBoundary>
  );
}
