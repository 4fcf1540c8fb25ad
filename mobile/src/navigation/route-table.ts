import { lazy, type ComponentType } from 'react';

export interface Route {
  /** Its URL and deep link. */
  path: string;
  screen: ComponentType<never>;
  /** Downloads its code. */
  load?: () => Promise<unknown>;
}

export type RouteTable<Params> = Record<keyof Params, Route>;

/** A screen whose code the web downloads when it is first opened. */
export function onDemand(path: string, load: () => Promise<{ default: ComponentType<never> }>): Route {
  return { path, load, screen: lazy(load as () => Promise<{ default: ComponentType }>) };
}
