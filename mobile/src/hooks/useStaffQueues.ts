import type { QueuedReport, ReportStatus, Suspension } from '@cantera/domain/moderation/replies';
import type { QueuedVerification } from '@cantera/domain/verification/replies';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchReports, fetchSuspensions } from '../services/moderation';
import { queryKeys } from '../services/query-keys';
import { fetchDocument, fetchVerificationQueue } from '../services/verification';
import { flashMessage } from '../store/overlays';
import { useErrorToast } from './useErrorMessage';
import { usePages, type Pages } from './usePages';
import { useRereadInView } from './useRereadInView';

export const useVerificationQueue = (): Pages<QueuedVerification> =>
  useRereadInView(usePages(queryKeys.verificationQueue, fetchVerificationQueue));

export const useReportQueue = (status: ReportStatus): Pages<QueuedReport> =>
  useRereadInView(usePages(queryKeys.reportQueue(status), (cursor) => fetchReports(status, cursor)));

export const useSuspensions = (): Pages<Suspension> =>
  useRereadInView(usePages(queryKeys.suspensions, fetchSuspensions));

/** The document stays in memory only while it is shown. */
export const useDocument = (docUrl: string): UseQueryResult<string> =>
  useQuery({
    queryKey: queryKeys.idDocument(docUrl),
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
    onSuccess: (message) => flashMessage({ message, tone: 'success' }),
    onError: useErrorToast(),
    onSettled: () => void queries.invalidateQueries({ queryKey: queryKeys.staffQueues }),
  });
}
