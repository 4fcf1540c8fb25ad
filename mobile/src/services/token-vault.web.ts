import AsyncStorage from '@react-native-async-storage/async-storage';

// Browsers have no keychain. The page's content security policy keeps other scripts out of its storage.
export const tokenVault = {
  read: AsyncStorage.getItem,
  write: AsyncStorage.setItem,
  erase: AsyncStorage.removeItem,
};
