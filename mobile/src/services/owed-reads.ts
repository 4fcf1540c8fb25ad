import type { ReadReceipt } from '@cantera/domain/chat/replies';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useAccounts } from '../store/accounts';
import { accountKey } from './account-storage';
import { markMessagesRead } from './messages';
import { markNotificationsRead } from './notifications';
import { replyOf } from './refusal';

/** How far the user has seen a thread, or the notifications. */
export type Read = { conversationId: string; upToSequence: number } | { upToId: string };

const keyOf = (userId: string, name: string): string => accountKey(userId, `read.${name}`);

/** Keeps a read on the device until the server has it, so that what was seen offline does not stay unread. */
export const oweRead = (userId: string, read: Read): Promise<void> =>
  AsyncStorage.setItem(
    keyOf(userId, 'upToId' in read ? 'notifications' : read.conversationId),
    JSON.stringify(read),
  );

/** Those that fail stay owed. `onSent` gets a thread's receipt, or nothing for the notifications. */
export async function sendOwedReads(
  userId: string,
  onSent: (receipt: ReadReceipt | void) => void,
): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyOf(userId, '')));
  for (const [key, stored] of await AsyncStorage.multiGet(keys)) {
    if (!stored || useAccounts.getState().activeId !== userId) continue;
    const read = JSON.parse(stored) as Read;
    try {
      onSent(await ('upToId' in read ? markNotificationsRead(read.upToId) : markMessagesRead(read)));
    } catch (error) {
      if (replyOf(error)?.statusCode !== 404) continue;
    }
    if ((await AsyncStorage.getItem(key)) === stored) await AsyncStorage.removeItem(key);
  }
}
