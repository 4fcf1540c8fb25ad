import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const MAX_SAVED_ACCOUNTS = 5;

/** Its refresh token is kept apart, in secure storage. */
export interface SavedAccount {
  userId: string;
  username: string;
  /** The server has ended its session, so it must sign in again. */
  expired?: boolean;
}

interface Accounts {
  saved: SavedAccount[];
  /** Null shows the sign-in screens, whether or not accounts are saved. */
  activeId: string | null;
}

/** Change it through `services/session`, which keeps tokens and caches in step. */
export const useAccounts = create<Accounts>()(
  persist((): Accounts => ({ saved: [], activeId: null }), {
    name: 'cantera.accounts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
