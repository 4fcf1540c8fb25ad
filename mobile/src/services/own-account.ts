import type { AccountDeletionInput, PasswordChange } from '@cantera/domain/accounts/inputs';
import { api } from './api';
import { signOut } from './session';

export const changePassword = (change: PasswordChange): Promise<void> => api.put('/me/password', change);

export async function deleteAccount(userId: string, input: AccountDeletionInput): Promise<void> {
  await api.delete('/me', { data: input });
  await signOut(userId);
}
