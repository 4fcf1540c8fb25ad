import type { ComponentProps, ReactElement } from 'react';
import { Screen } from '../layout/Screen';
import { Loaded } from '../ui/Loaded';

/** Stands in for a form until what it starts from has arrived. */
export function WaitingScreen({
  title,
  query,
}: {
  title: string;
  query: ComponentProps<typeof Loaded>['query'];
}): ReactElement {
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
