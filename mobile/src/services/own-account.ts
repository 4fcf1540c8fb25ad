import type { PasswordInput, PasswordChange, SignInInput } from '@cantera/domain/accounts/inputs';
import { useAccounts } from '../store/accounts';
import { api } from './api';
import { visitorHttp } from './http';
import { signOut } from './session';

export const changePassword = (change: PasswordChange): Promise<void> => api.put('/me/password', change);

export async function deleteAccount(userId: string, input: PasswordInput): Promise<void> {
  await api.delete('/me', { data: input });
  await signOut(userId);
}

export async function deleteSuspendedAccount(credentials: SignInInput): Promise<void> {
  await visitorHttp.post('/auth/delete', credentials);
  const saved = useAccounts.getState().saved.find(({ details }) => details?.email === credentials.email);
  if (saved) await signOut(saved.userId);
}
