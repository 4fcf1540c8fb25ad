import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

interface OnDemand<Props> {
  Component: ComponentType<Props>;
  /** Downloads the code ahead of need. */
  load: () => Promise<unknown>;
}

/**
 * A component whose code the web downloads when it is first drawn. It throws if that fails. React's `lazy` would do,
 * but Suspense keeps its fallback up for 300 ms, even over code that is there already.
 */
export function loadedOnDemand<Props extends object>(
  importCode: () => Promise<{ default: ComponentType<Props> }>,
  Waiting: ComponentType,
): OnDemand<Props> {
  let known: { Code?: ComponentType<Props>; error?: unknown } = {};
  const load = async (): Promise<typeof known> => (known = { Code: (await importCode()).default });

  function Component(props: Props): ReactElement {
    const [{ Code, error }, setLoaded] = useState(known);
    useEffect(() => {
      if (!Code) load().then(setLoaded, (error: unknown) => setLoaded({ error }));
    }, [Code]);
    if (error) throw error;
    return Code ? <Code {...props} /> : <Waiting />;
  }
  return { Component, load };
}
