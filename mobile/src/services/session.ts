import type { SessionReply } from '@cantera/domain/accounts/replies';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { CanceledError } from 'axios';
import { useAccounts } from '../store/accounts';
import { AccountClient, refreshTokenKey } from './account-client';
import { eraseAccountStorage } from './account-storage';
import { visitorHttp } from './http';
import { queryCacheKey } from './query-cache';
import { tokenVault } from './token-vault';

let client: AccountClient | undefined;

const clientFor = (userId: string, accessToken?: string): AccountClient =>
  new AccountClient(userId, () => expire(userId), accessToken);

export function activeClient(): AccountClient {
  const { activeId } = useAccounts.getState();
  if (!activeId) throw new CanceledError();
  return (client ??= clientFor(activeId));
}

/** Null leaves every account signed in, and shows the sign-in screens so that another can be added. */
export function switchAccount(userId: string | null, accessToken?: string): void {
  const previousId = useAccounts.getState().activeId;
  client?.close();
  client = userId ? clientFor(userId, accessToken) : undefined;
  useAccounts.setState({ activeId: userId });
  if (previousId && previousId !== userId) void AsyncStorage.removeItem(queryCacheKey(previousId));
}

export async function beginSession({ user, accessToken, refreshToken }: SessionReply): Promise<void> {
  await tokenVault.write(refreshTokenKey(user.id), refreshToken);
  useAccounts.setState(({ saved }) => ({
    saved: [
      ...saved.filter(({ userId }) => userId !== user.id),
      { userId: user.id, username: user.username },
    ],
  }));
  switchAccount(user.id, accessToken);
}

/** Removes the account and all that it stored from this device, with or without a connection. */
export async function signOut(userId: string): Promise<void> {
  const refreshToken = await tokenVault.read(refreshTokenKey(userId));
  useAccounts.setState(({ saved }) => ({ saved: saved.filter((account) => account.userId !== userId) }));
  if (useAccounts.getState().activeId === userId) switchAccount(null);
  await Promise.all([tokenVault.erase(refreshTokenKey(userId)), eraseAccountStorage(userId)]);
  // If the server cannot be told, the session lapses there, and no one holds its token meanwhile.
  if (refreshToken) await visitorHttp.post('/auth/logout', { refreshToken }).catch(() => undefined);
}

function expire(userId: string): void {
  useAccounts.setState(({ saved }) => ({
    saved: saved.map((account) => (account.userId === userId ? { ...account, expired: true } : account)),
  }));
  if (useAccounts.getState().activeId === userId) switchAccount(null);
}
