import type { LinkingOptions } from '@react-navigation/native';
import { SERVER_ORIGIN } from '../services/server-address';
import { onDemand, type Route } from './route-table';
import { VISITOR_ROUTES } from './routes/auth';
import { CHAT_ROUTES } from './routes/chat';
import { HISTORY_ROUTES } from './routes/history';
import { OFFER_ROUTES } from './routes/offers';
import { POST_ROUTES } from './routes/posts';
import { PROFILE_ROUTES } from './routes/profile';
import { SEARCH_ROUTES } from './routes/search';
import { SETTINGS_ROUTES } from './routes/settings';
import { TABS } from './routes/tabs';
import { TabNavigator } from './TabNavigator';
import type { RootParams } from './types';

export type Stage = 'visitor' | 'onboarding' | 'member';

const Legal = onDemand('legal/:page', () => import('../screens/Legal/LegalScreen'));

/** The screens of each stage, its home first. A member's lie over the tabs, so that each has one URL from any tab. */
export const STAGES: Record<Stage, Record<string, Route>> = {
  visitor: { ...VISITOR_ROUTES, Legal },
  onboarding: {
    Onboarding: onDemand('onboarding', () => import('../screens/Onboarding/OnboardingScreen')),
    DeleteAccount: SETTINGS_ROUTES.DeleteAccount,
  },
  member: {
    Tabs: { path: '', screen: TabNavigator },
    ...CHAT_ROUTES,
    ...HISTORY_ROUTES,
    ...OFFER_ROUTES,
    ...POST_ROUTES,
    ...PROFILE_ROUTES,
    ...SEARCH_ROUTES,
    ...SETTINGS_ROUTES,
    Legal,
  },
};

const pathsOf = (routes: Record<string, Route>): Record<string, string> =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

function linkingOf(stage: Stage): LinkingOptions<RootParams> {
  const screens = {
    ...pathsOf(STAGES[stage]),
    ...(stage === 'member' && { Tabs: { screens: pathsOf(TABS) } }),
  };
  // The home screen goes under a linked one, so that Back has somewhere to go.
  const initialRouteName = Object.keys(screens)[0] as keyof RootParams;
  return { prefixes: ['cantera://', SERVER_ORIGIN], config: { initialRouteName, screens } };
}

const linkings: Partial<Record<Stage, LinkingOptions<RootParams>>> = {};

/** Always the same object, since React Navigation compiles the paths of each new one. */
export const linkingFor = (stage: Stage): LinkingOptions<RootParams> =>
  (linkings[stage] ??= linkingOf(stage));
