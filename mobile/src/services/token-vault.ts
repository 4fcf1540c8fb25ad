import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

export const tokenVault = {
  read: getItemAsync,
  // A token may be renewed while the phone is locked, and must not reach another phone in a backup.
  write: (key: string, token: string): Promise<void> =>
    setItemAsync(key, token, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  erase: deleteItemAsync,
};
