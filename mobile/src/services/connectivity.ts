import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { onServer } from './server-address';

const PROBE_INTERVAL_MS = 3000;
const HEALTH_URL = onServer('/api/health');

let nextProbe: ReturnType<typeof setTimeout> | undefined;

/** Online means that our server answers. While it does not, it is asked again every few seconds. */
export function reportReachable(reachable: boolean): void {
  clearTimeout(nextProbe);
  onlineManager.setOnline(reachable);
  if (!reachable) nextProbe = setTimeout(probeServer, PROBE_INTERVAL_MS);
}

export function probeServer(): void {
  axios.get(HEALTH_URL, { timeout: 2 * PROBE_INTERVAL_MS }).then(
    () => reportReachable(true),
    () => reportReachable(false),
  );
}

/** For signs of a connection that prove nothing, such as a reply that left the server before the network went. */
export function probeIfOffline(): void {
  if (!onlineManager.isOnline()) probeServer();
}

export function watchConnectivity(): () => void {
  // NetInfo would otherwise poll an outside host.
  NetInfo.configure({ reachabilityUrl: HEALTH_URL, reachabilityShouldRun: () => false });
  const stop = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) reportReachable(false);
    else probeIfOffline();
  });
  return () => {
    stop();
    clearTimeout(nextProbe);
  };
}
