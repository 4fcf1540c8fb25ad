import type { ClubAnswer, Confirmation } from '@cantera/domain/history/enums';
import type {
  ClubMember,
  ConfirmationRequest,
  HistoryAlert,
  HistoryEntry,
} from '@cantera/domain/history/replies';
import { useQueryClient } from '@tanstack/react-query';
import {
  answerRequest,
  closeAlert,
  fetchAlerts,
  fetchMembers,
  fetchRequests,
} from '../services/history-review';
import { queryKeys } from '../services/query-keys';
import { refreshQueries } from './refresh-queries';
import { usePages, type Pages } from './usePages';

export const useRequests = (confirmation: Confirmation): Pages<ConfirmationRequest> =>
  usePages(queryKeys.confirmationQueue(confirmation), (cursor) => fetchRequests(confirmation, cursor));

export const useMembers = (clubId: string): Pages<ClubMember> =>
  usePages(queryKeys.clubMembers(clubId), (cursor) => fetchMembers(clubId, cursor));

export const useAlerts = (): Pages<HistoryAlert> => usePages(queryKeys.historyAlerts, fetchAlerts);

export function useAnswer(): (entry: HistoryEntry, answer: ClubAnswer) => Promise<HistoryEntry> {
  const queries = useQueryClient();
  return (entry, answer) =>
    answerRequest(entry, answer).finally(() =>
      refreshQueries(queries, queryKeys.history, queryKeys.profiles),
    );
}

export function useCloseAlert(alert: HistoryAlert): () => Promise<void> {
  const queries = useQueryClient();
  return () => closeAlert(alert).finally(() => refreshQueries(queries, queryKeys.historyAlerts));
}
