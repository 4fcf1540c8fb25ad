import type { PasswordInput, RecoveryInput } from '@cantera/domain/accounts/inputs';
import type { RecoveryCodeReply, SessionReply } from '@cantera/domain/accounts/replies';
import { api } from './api';
import { visitorHttp } from './http';
import { beginSession } from './session';

export const makeRecoveryCode = (input: PasswordInput): Promise<RecoveryCodeReply> =>
  api.post('/me/recovery-code', input);

export async function recoverAccount(input: RecoveryInput): Promise<void> {
  await beginSession((await visitorHttp.post<SessionReply>('/auth/recover', input)).data);
}
