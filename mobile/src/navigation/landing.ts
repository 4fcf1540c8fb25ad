import { getStateFromPath, type InitialState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useAccounts } from '../store/accounts';
import { linkingFor, STAGES, type Stage } from './stages';

let launched = false;
/** Where a link that was opened while signed out leads. */
let awaitingSignIn: InitialState | undefined;

function stateOfLink(url: string, stage: Stage): InitialState | undefined {
  const { prefixes, config } = linkingFor(stage);
  const prefix = prefixes.find((start) => url.startsWith(start));
  return prefix ? getStateFromPath(url.slice(prefix.length).replace(/#.*/, ''), config) : undefined;
}

function holdLink(url: string | null): void {
  if (url && !stateOfLink(url, 'visitor')) awaitingSignIn = stateOfLink(url, 'member');
}

function landingOf(stage: Stage): InitialState | undefined {
  const home = { name: Object.keys(STAGES[stage])[0] as string };
  const { returningId } = useAccounts.getState();
  if (stage === 'visitor' && returningId)
    return { routes: [home, { name: 'SignIn', params: { userId: returningId } }] };
  if (!launched) return undefined;
  return (stage === 'member' && awaitingSignIn) || { routes: [home] };
}

/**
 * The screens that a stage opens on. Only at launch is that left to the URL: later the URL is the last
 * account's screen, or a phone's stale launch link.
 */
export function useLanding(stage: Stage): InitialState | undefined {
  const [landing] = useState(() => landingOf(stage));
  useEffect(() => {
    const atLaunch = !launched;
    launched = true;
    awaitingSignIn = undefined;
    if (stage !== 'visitor') return undefined;
    if (atLaunch) void Linking.getInitialURL().then(holdLink);
    const links = Linking.addEventListener('url', ({ url }) => holdLink(url));
    return () => links.remove();
  }, [stage]);
  return landing;
}
