import type { OwnProfile } from '@cantera/domain/profiles/replies';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { ACCOUNTS_KEY } from './storage-keys';

export const MAX_SAVED_ACCOUNTS = 5;

/** Its refresh token is kept apart, in secure storage. */
export interface SavedAccount {
  userId: string;
  username: string;
  /** Enough to list it and to fill in its sign-in, once it has loaded. */
  details?: Pick<OwnProfile, 'email' | 'displayName' | 'accountType' | 'verified' | 'thumbnailUrl'>;
  /** The server has ended its session, so it must sign in again. */
  expired?: boolean;
}

interface Accounts {
  saved: SavedAccount[];
  /** Null shows the sign-in screens, whether or not accounts are saved. */
  activeId: string | null;
  /** The expired account that the sign-in screens open on. */
  returningId?: string;
}

/** Change it through `services/session`, which keeps tokens and caches in step. */
export const useAccounts = create<Accounts>()(
  persist((): Accounts => ({ saved: [], activeId: null }), {
    name: ACCOUNTS_KEY,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ saved, activeId }) => ({ saved, activeId }),
  }),
);

export const isFull = ({ saved }: Accounts): boolean => saved.length >= MAX_SAVED_ACCOUNTS;
