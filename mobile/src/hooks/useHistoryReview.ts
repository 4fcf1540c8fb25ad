import type { ClubAnswer, Confirmation } from '@cantera/domain/history/enums';
import type {
  ClubMember,
  ConfirmationRequest,
  HistoryAlert,
  HistoryEntry,
} from '@cantera/domain/history/replies';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useReviewTexts } from '../i18n/history-review';
import {
  answerRequest,
  closeAlert,
  fetchAlerts,
  fetchMembers,
  fetchRequests,
} from '../services/history-review';
import { queryKeys } from '../services/query-keys';
import { flashMessage } from '../store/overlays';
import { refreshQueries } from './refresh-queries';
import { useErrorToast } from './useErrorMessage';
import { changeListed, usePages, type Pages } from './usePages';

const without = (id: string) => (items: { id: string }[]) => items.filter((item) => item.id !== id);

export const useRequests = (confirmation: Confirmation): Pages<ConfirmationRequest> =>
  usePages(queryKeys.confirmationQueue(confirmation), (cursor) => fetchRequests(confirmation, cursor), {
    staleTime: 0,
  });

export const useMembers = (clubId: string): Pages<ClubMember> =>
  usePages(queryKeys.clubMembers(clubId), (cursor) => fetchMembers(clubId, cursor));

export const useAlerts = (): Pages<HistoryAlert> =>
  usePages(queryKeys.historyAlerts, fetchAlerts, { staleTime: 0 });

export function useAnswer(
  request: ConfirmationRequest,
): UseMutationResult<HistoryEntry, unknown, ClubAnswer> {
  const t = useReviewTexts();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (answer: ClubAnswer) => answerRequest(request, answer),
    onSuccess: (_, answer) => {
      changeListed(queries, queryKeys.confirmationQueues, without(request.id));
      flashMessage({ message: t(`answered-${answer === 'pending' ? 'none' : answer}`) });
    },
    onError: useErrorToast(),
    onSettled: () => refreshQueries(queries, queryKeys.history, queryKeys.profile(request.owner.username)),
  });
}

export function useCloseAlert(alert: HistoryAlert): UseMutationResult<void, unknown, void> {
  const t = useReviewTexts();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: () => closeAlert(alert),
    onSuccess: () => {
      changeListed(queries, queryKeys.historyAlerts, without(alert.id));
      flashMessage({ message: t('alertClosed') });
    },
    onError: useErrorToast(),
    onSettled: () => refreshQueries(queries, queryKeys.historyAlerts),
  });
}
