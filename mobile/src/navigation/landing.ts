import { getStateFromPath, type InitialState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useAccounts } from '../store/accounts';
import { awaitedLink } from './awaited-link';
import { linkingFor, STAGES, type Stage } from './stages';

/** What public pages lead to. Other links are to an account's own things, which a new account does not have. */
const FOR_NEWCOMERS = ['OfferDetail', 'Profile'];

let previousStage: Stage | undefined;

const stateOf = (path: string | undefined, stage: Stage): InitialState | undefined =>
  path ? getStateFromPath(path, linkingFor(stage).config) : undefined;

/** Keeps a link that only a member can follow. */
function holdLink(url: string | null, stage: Stage): void {
  const prefix = linkingFor(stage).prefixes.find((start) => url?.startsWith(start));
  const path = prefix && url?.slice(prefix.length).replace(/^\/|#.*/g, '');
  if (path && !stateOf(path, stage) && stateOf(path, 'member')) awaitedLink.hold(path);
}

function awaitedState(): InitialState | undefined {
  const state = stateOf(awaitedLink.path(), 'member');
  const isForNewcomers = state?.routes.some(({ name }) => FOR_NEWCOMERS.includes(name));
  return previousStage !== 'onboarding' || isForNewcomers ? state : undefined;
}

function landingOf(stage: Stage): InitialState | undefined {
  const home = { name: Object.keys(STAGES[stage])[0] as string };
  const { returningId } = useAccounts.getState();
  if (stage === 'visitor' && returningId)
    return { routes: [home, { name: 'SignIn', params: { userId: returningId } }] };
  if (!previousStage) return undefined;
  return (stage === 'member' && awaitedState()) || { routes: [home] };
}

/**
 * The screens that a stage opens on. Only at launch is that left to the URL: later the URL is the last
 * account's screen, or a phone's stale launch link.
 */
export function useLanding(stage: Stage): InitialState | undefined {
  const [landing] = useState(() => landingOf(stage));
  useEffect(() => {
    const atLaunch = !previousStage;
    previousStage = stage;
    if (stage === 'member') return awaitedLink.drop();
    if (atLaunch) {
      void Linking.getInitialURL()
        .then((url) => holdLink(url, stage))
        .then(awaitedLink.restore);
    }
    const links = Linking.addEventListener('url', ({ url }) => holdLink(url, stage));
    return () => links.remove();
  }, [stage]);
  return landing;
}
