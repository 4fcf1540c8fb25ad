import type { LocalPushGateway } from './push-gateway';

/** expo-notifications has no web version, so the web behaves as a phone with permission denied. */
export const localPush: LocalPushGateway = {
  register: () => Promise.resolve(false),
  unregister: () => Promise.resolve(),
  onReceive: () => () => undefined,
  raise: () => Promise.resolve(),
};
