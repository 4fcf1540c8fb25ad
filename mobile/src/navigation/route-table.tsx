import type { ComponentType, ReactElement } from 'react';
import { Screen } from '../components/layout/Screen';
import { loadedOnDemand } from '../components/ui/loaded-on-demand';
import { Skeleton } from '../components/ui/Skeleton';

export interface Route {
  /** Its URL and deep link. */
  path: string;
  screen: ComponentType<never>;
  /** Downloads its code. */
  load?: () => Promise<unknown>;
}

export type RouteTable<Params> = Record<keyof Params, Route>;

function Waiting(): ReactElement {
  return (
    <Screen title={null}>
      <Skeleton />
    </Screen>
  );
}

/** A screen whose code the web downloads when it is first opened. */
export function onDemand(path: string, importCode: () => Promise<{ default: ComponentType<never> }>): Route {
  const { Component, load } = loadedOnDemand(importCode, Waiting);
  return { path, load, screen: Component };
}
