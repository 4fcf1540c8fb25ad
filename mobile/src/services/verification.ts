import type { Page } from '@cantera/domain/common/replies';
import type { VerificationDecision, VerificationInput } from '@cantera/domain/verification/inputs';
import type {
  OwnVerification,
  QueuedVerification,
  VerificationRequest,
} from '@cantera/domain/verification/replies';
import { api } from './api';
import { onServer } from './server-address';
import { activeClient } from './session';

export const fetchOwnVerification = (): Promise<OwnVerification> => api.get('/me/verification');

export const requestVerification = (input: VerificationInput): Promise<VerificationRequest> =>
  api.create('/me/verification', input);

export const fetchVerificationQueue = (cursor?: string): Promise<Page<QueuedVerification>> =>
  api.get('/staff/verifications', { cursor });

export const decideVerification = (id: string, decision: VerificationDecision): Promise<QueuedVerification> =>
  api.patch(`/staff/verifications/${id}`, decision);

/** Gives a `data:` address, since a browser's image element cannot send the moderator's token. */
export async function fetchDocument(docUrl: string): Promise<string> {
  const { data } = await activeClient().http.get<Blob>(onServer(docUrl), { responseType: 'blob' });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error ?? new Error('Unreadable document'));
    reader.readAsDataURL(data);
  });
}
