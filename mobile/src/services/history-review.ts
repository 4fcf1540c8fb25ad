import type { Page } from '@cantera/domain/common/replies';
import type { ClubAnswer, Confirmation } from '@cantera/domain/history/enums';
import type {
  ClubMember,
  ConfirmationRequest,
  HistoryAlert,
  HistoryEntry,
} from '@cantera/domain/history/replies';
import { api } from './api';

export const fetchRequests = (
  confirmation: Confirmation,
  cursor?: string,
): Promise<Page<ConfirmationRequest>> => api.get('/me/confirmations', { confirmation, cursor });

export const answerRequest = (
  { id, version }: HistoryEntry,
  confirmation: ClubAnswer,
): Promise<HistoryEntry> => api.patch(`/confirmations/${id}`, { confirmation, version });

export const fetchMembers = (clubId: string, cursor?: string): Promise<Page<ClubMember>> =>
  api.get(`/clubs/${clubId}/members`, { cursor });

export const fetchAlerts = (cursor?: string): Promise<Page<HistoryAlert>> =>
  api.get('/staff/history-alerts', { cursor });

export const closeAlert = ({ id, version }: HistoryAlert): Promise<void> =>
  api.post(`/staff/history-alerts/${id}/close`, { version });
