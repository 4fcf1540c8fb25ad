import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInDay } from 'date-fns/constants';

const KEY = 'cantera.awaited-link';

let path: string | undefined;

/** The path of a link that was opened before signing in. It is stored, since signing up can outlast a reload. */
export const awaitedLink = {
  path: (): string | undefined => path,

  hold(opened: string): void {
    path = opened;
    void AsyncStorage.setItem(KEY, JSON.stringify({ path, lapsesAt: Date.now() + millisecondsInDay }));
  },

  drop(): void {
    path = undefined;
    void AsyncStorage.removeItem(KEY);
  },

  async restore(): Promise<void> {
    const stored = JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null') as {
      path: string;
      lapsesAt: number;
    } | null;
    if (stored && stored.lapsesAt > Date.now()) path ??= stored.path;
  },
};
