import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Screen } from '../components/layout/Screen';
import { Skeleton } from '../components/ui/Skeleton';

export interface Route {
  /** Its URL and deep link. */
  path: string;
  screen: ComponentType<never>;
  /** Downloads its code. */
  load?: () => Promise<unknown>;
}

export type RouteTable<Params> = Record<keyof Params, Route>;

/**
 * A screen whose code the web downloads when it is first opened. React's `lazy` would do, but Suspense keeps
 * its skeleton up for 300 ms, even over code that is there already.
 */
export function onDemand(path: string, importCode: () => Promise<{ default: ComponentType<never> }>): Route {
  let known: { Code?: ComponentType; error?: unknown } = {};
  const load = async (): Promise<typeof known> =>
    (known = { Code: (await importCode()).default as ComponentType });

  function OnDemand(props: object): ReactElement {
    const [{ Code, error }, setLoaded] = useState(known);
    useEffect(() => {
      if (!Code) load().then(setLoaded, (error: unknown) => setLoaded({ error }));
    }, [Code]);
    if (error) throw error;
    return Code ? (
      <Code {...props} />
    ) : (
      <Screen title={null}>
        <Skeleton />
      </Screen>
    );
  }
  return { path, load, screen: OnDemand };
}
