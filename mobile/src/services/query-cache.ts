import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { millisecondsInDay } from 'date-fns/constants';
import Constants from 'expo-constants';
import { useAccounts } from '../store/accounts';
import { accountKey } from './account-storage';
import { packCache } from './pack-cache';
import { isRefusal } from './refusal';

export const KEPT_FOR_MS = 7 * millisecondsInDay;
const FRESH_FOR_MS = 30_000;

/** Spread into a query's options to keep its data on the device, for showing offline. */
export const KEPT_OFFLINE = { meta: { keptOffline: true }, gcTime: KEPT_FOR_MS };

export const queryCacheKey = (userId: string): string => accountKey(userId, 'queries');

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: FRESH_FOR_MS, retry: (failures, error) => failures < 2 && !isRefusal(error) },
      // A change made offline fails at once with a message, instead of going out unseen later.
      mutations: { networkMode: 'always' },
    },
  });
}

export function persistenceFor(userId: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    // Writes are throttled, and a late one must not bring back the cache of an account that was switched away from.
    setItem: async (key: string, value: string) => {
      if (useAccounts.getState().activeId === userId) await AsyncStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: queryCacheKey(userId), serialize: packCache }),
    maxAge: KEPT_FOR_MS,
    // Replies stored by another release may lack what this one's screens read.
    buster: Constants.expoConfig?.version,
    // Otherwise what is restored but not shown within five minutes would be dropped.
    hydrateOptions: { defaultOptions: { queries: { gcTime: KEPT_FOR_MS } } },
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.keptOffline === true && state.data !== undefined && !isRefusal(state.error),
    },
  };
}
