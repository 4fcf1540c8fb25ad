import type { QueuedReport, ReportStatus, Suspension } from '@cantera/domain/moderation/replies';
import type { QueuedVerification } from '@cantera/domain/verification/replies';
import { useFocusEffect } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { fetchReports, fetchSuspensions } from '../services/moderation';
import { fetchDocument, fetchVerificationQueue } from '../services/verification';
import { showToast } from '../store/overlays';
import { useErrorToast } from './useErrorMessage';
import { usePages, type Pages } from './usePages';

const QUEUES = ['staff-queue'];

/** Other moderators work on the same queues, so each is read again whenever it comes into view. */
function useFresh<Item>(query: Pages<Item>): Pages<Item> {
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}

export const useVerificationQueue = (): Pages<QueuedVerification> =>
  useFresh(usePages([...QUEUES, 'verifications'], fetchVerificationQueue));

export const useReportQueue = (status: ReportStatus): Pages<QueuedReport> =>
  useFresh(usePages([...QUEUES, 'reports', status], (cursor) => fetchReports(status, cursor)));

export const useSuspensions = (): Pages<Suspension> =>
  useFresh(usePages([...QUEUES, 'suspensions'], fetchSuspensions));

/** The document stays in memory only while it is shown. */
export const useDocument = (docUrl: string): UseQueryResult<string> =>
  useQuery({
    queryKey: ['id-document', docUrl],
    queryFn: () => fetchDocument(docUrl),
    staleTime: Infinity,
    gcTime: 0,
  });

/** `decide` gives the message to show. A refusal reloads the queues too, since a colleague may have been first. */
export function useDecision<Choice = void>(
  decide: (choice: Choice) => Promise<string>,
): UseMutationResult<string, unknown, Choice> {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: decide,
    onSuccess: (message) => showToast({ message, tone: 'success' }),
    onError: useErrorToast(),
    onSettled: () => void queries.invalidateQueries({ queryKey: QUEUES }),
  });
}
