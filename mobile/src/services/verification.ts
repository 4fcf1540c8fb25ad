import type { Page } from '@cantera/domain/common/replies';
import type { ReasonInput } from '@cantera/domain/moderation/inputs';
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

export const revokeBadge = (userId: string, input: ReasonInput): Promise<void> =>
  api.post(`/staff/badges/${userId}/revoke`, input);

/** Gives a `data:` address, since a browser's image element cannot send the moderator's token. */
export async function fetchPrivateImage(path: string): Promise<string> {
  const { data } = await activeClient().http.get<Blob>(onServer(path), { responseType: 'blob' });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error ?? new Error('Unreadable image'));
    reader.readAsDataURL(data);
  });
}
