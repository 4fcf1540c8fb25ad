import type { Point } from '@cantera/domain/geography/distance';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const GIVE_UP_MS = 12_000;

/** Null when permission is denied or no position can be had. Only `ask` may show the system's prompt. */
export async function findDevice(permission: 'ask' | 'ifGranted'): Promise<Point | null> {
  try {
    const { granted } = await (permission === 'ask'
      ? requestForegroundPermissionsAsync()
      : getForegroundPermissionsAsync());
    if (!granted) return null;
    const giveUp = new Promise<null>((resolve) => setTimeout(resolve, GIVE_UP_MS, null));
    // With location switched off, Android would otherwise ask to turn it on at every search.
    const options = { accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: permission === 'ask' };
    const position = await Promise.race([getCurrentPositionAsync(options), giveUp]);
    return position && { lat: position.coords.latitude, lng: position.coords.longitude };
  } catch {
    return null;
  }
}
