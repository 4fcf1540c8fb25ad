import { useEffect } from 'react';
import { useMe } from '../hooks/useMe';
import { useOnline } from '../hooks/useOnline';
import type { Route } from './route-table';
import { TABS, TABS_BY_ACCOUNT } from './routes/tabs';
import { STAGES } from './stages';

/** Long enough for the first screen to have the network to itself. */
const HEAD_START_MS = 2000;

const { member, visitor } = STAGES;
const FIRST_WANTED = [
  member.Profile,
  member.OfferDetail,
  member.Thread,
  member.PostDetail,
  member.Search,
  member.Notifications,
  member.AccountSwitcher,
  visitor.Welcome,
];

async function loadInTurn(routes: (Route | undefined)[]): Promise<void> {
  for (const route of routes) await route?.load?.();
}

async function preload(tabs: Route[]): Promise<void> {
  await loadInTurn([...tabs, ...FIRST_WANTED]);
  await import('./kit-code');
  await import('./form-code');
  await loadInTurn(Object.values(member));
}

/** Downloads the screens, the tabs and those that work offline first, so that they open at once, and after the connection is lost. */
export function ScreenPreloader(): null {
  const { accountType } = useMe();
  const online = useOnline();
  useEffect(() => {
    if (!online || accountType === 'moderator') return undefined;
    const tabs = TABS_BY_ACCOUNT[accountType].map((name) => TABS[name]);
    // What fails now is tried again on reconnecting.
    const timer = setTimeout(() => void preload(tabs).catch(() => undefined), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [online, accountType]);
  return null;
}
