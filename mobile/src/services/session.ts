import type { SignInInput, SignUpInput } from '@cantera/domain/accounts/inputs';
import type { SessionReply } from '@cantera/domain/accounts/replies';
import type { OwnProfile } from '@cantera/domain/profiles/replies';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { CanceledError } from 'axios';
import { isFull, useAccounts, type SavedAccount } from '../store/accounts';
import { flashMessage, useOverlays } from '../store/overlays';
import { LAST_SCREEN_KEY } from '../store/storage-keys';
import { AccountClient, refreshTokenKey } from './account-client';
import { eraseAccountStorage } from './account-storage';
import { visitorHttp } from './http';
import { queryCacheKey } from './query-cache';
import { tokenVault } from './token-vault';

let client: AccountClient | undefined;

const clientFor = (userId: string, accessToken?: string): AccountClient =>
  new AccountClient(userId, () => expire(userId), accessToken);

export const savedAccount = (userId: string | null): SavedAccount | undefined =>
  useAccounts.getState().saved.find((account) => account.userId === userId);

function changeSaved(userId: string, changes: Partial<SavedAccount>): void {
  useAccounts.setState(({ saved }) => ({
    saved: saved.map((account) => (account.userId === userId ? { ...account, ...changes } : account)),
  }));
}

export function activeClient(): AccountClient {
  const { activeId } = useAccounts.getState();
  if (!activeId) throw new CanceledError();
  return (client ??= clientFor(activeId));
}

/** Asks for the saved account's access token while the first screen is drawn. A failure is met again by its first call. */
export function resumeSession(): void {
  useAccounts.persist.onFinishHydration(({ activeId }) => {
    if (activeId)
      void activeClient()
        .accessToken()
        .catch(() => undefined);
  });
}

/**
 * Null leaves every account signed in, and shows the sign-in screens so that another can be added.
 * An expired account leads to its own sign-in.
 */
export function switchAccount(userId: string | null, accessToken?: string): void {
  const previousId = useAccounts.getState().activeId;
  const returningId = userId && savedAccount(userId)?.expired ? userId : undefined;
  const activeId = returningId ? null : userId;
  client?.close();
  client = activeId ? clientFor(activeId, accessToken) : undefined;
  useAccounts.setState({ activeId, returningId });
  if (!previousId || previousId === activeId) return;
  void AsyncStorage.multiRemove([queryCacheKey(previousId), LAST_SCREEN_KEY]);
  withdrawPrompts();
}

/** An open question or an Undo belongs to the account that was left, and must not act as the next. */
function withdrawPrompts(): void {
  const { question, toast } = useOverlays.getState();
  question?.answer(false);
  if (toast?.action) flashMessage(null);
}

export async function beginSession({ user, accessToken, refreshToken }: SessionReply): Promise<void> {
  const known = savedAccount(user.id);
  if (!known && isFull(useAccounts.getState())) {
    await endOnServer(refreshToken);
    throw new RangeError('The device holds as many accounts as it can');
  }
  await tokenVault.write(refreshTokenKey(user.id), refreshToken);
  const account = { userId: user.id, username: user.username };
  if (known) changeSaved(user.id, { ...account, expired: false });
  else useAccounts.setState(({ saved }) => ({ saved: [...saved, account] }));
  switchAccount(user.id, accessToken);
}

export async function signIn(input: SignInInput): Promise<void> {
  await beginSession((await visitorHttp.post<SessionReply>('/auth/login', input)).data);
}

export async function signUp(input: SignUpInput): Promise<void> {
  await beginSession((await visitorHttp.post<SessionReply>('/auth/signup', input)).data);
}

export function describeAccount({
  id,
  email,
  displayName,
  accountType,
  verified,
  thumbnailUrl,
}: OwnProfile): void {
  changeSaved(id, { details: { email, displayName, accountType, verified, thumbnailUrl } });
}

/** Removes the account and all that it stored from this device, with or without a connection. */
export async function signOut(userId: string): Promise<void> {
  // A keychain that cannot be read must not keep anyone signed in.
  const refreshToken = await tokenVault.read(refreshTokenKey(userId)).catch(() => null);
  useAccounts.setState(({ saved }) => ({ saved: saved.filter((account) => account.userId !== userId) }));
  if (useAccounts.getState().activeId === userId) switchAccount(null);
  await Promise.all([tokenVault.erase(refreshTokenKey(userId)), eraseAccountStorage(userId)]);
  if (refreshToken) await endOnServer(refreshToken);
}

/** If the server cannot be told, the session lapses there, and no one holds its token meanwhile. */
async function endOnServer(refreshToken: string): Promise<void> {
  await visitorHttp.post('/auth/logout', { refreshToken }).catch(() => undefined);
}

function expire(userId: string): void {
  changeSaved(userId, { expired: true });
  if (useAccounts.getState().activeId === userId) switchAccount(userId);
}
