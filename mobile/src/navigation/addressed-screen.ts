import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import type { Route } from './route-table';
import { TABS } from './routes/tabs';
import { linkingFor, STAGES, type Stage } from './stages';

/** Their content is on the device already, for showing offline. */
const KEPT_SCREENS = ['Feed', 'Offers', 'ClubOffers', 'Chats', 'OwnProfile', 'Profile', 'OfferDetail'];

/** The screen that the web page's address names. */
function addressedIn(stage: Stage): string | undefined {
  const state = getStateFromPath(location.pathname, linkingFor(stage).config);
  return state && findFocusedRoute(state)?.name;
}

export const isOnKeptScreen = (): boolean => KEPT_SCREENS.includes(addressedIn('member') ?? '');

/** Downloads the first screen's code while React starts. A failure shows when that screen asks again. */
export function loadFirstScreen(stage: Stage): void {
  const routes: Record<string, Route> = { ...STAGES[stage], ...TABS };
  const name = addressedIn(stage);
  (name ? routes[name] : Object.values(routes)[0])?.load?.().catch(() => undefined);
}
