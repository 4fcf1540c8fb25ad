import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_PORT = 3000;

function findServer(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  // In development the server runs on the computer that serves the bundle.
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:${DEVELOPMENT_PORT}`;
}

export const SERVER_ORIGIN = findServer();

/** Replies give media and upload targets as paths. */
export const onServer = (path: string): string => SERVER_ORIGIN + path;
