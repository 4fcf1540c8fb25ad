import AsyncStorage from '@react-native-async-storage/async-storage';

/** The key of something stored on the device for one account. It is erased when that account signs out. */
export const accountKey = (userId: string, name: string): string => `cantera.${userId}.${name}`;

export async function eraseAccountStorage(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys.filter((key) => key.startsWith(accountKey(userId, ''))).map((key) => AsyncStorage.removeItem(key)),
  );
}
